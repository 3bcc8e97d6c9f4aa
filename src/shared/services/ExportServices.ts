import type {Sharing} from './Sharing';

export interface ExportServices {
  sharing: Sharing;
}
