import type {HostInstance} from 'react-native';

import type {FileContent} from './Sharing';

export interface ViewCapture {
  /**
   * Draws `view` as an image `pixelWidth` wide. `view` must not be collapsable,
   * and iOS draws nothing for one that is too large for a GPU texture.
   */
  captureView(view: HostInstance, pixelWidth: number): Promise<FileContent>;
}
