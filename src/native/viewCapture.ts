import {PixelRatio, Platform} from 'react-native';
import {captureRef} from 'react-native-view-shot';

import type {ViewCapture} from '@/shared/services/ViewCapture';

export const viewCapture: ViewCapture = {
  async captureView(view, pixelWidth) {
    // The library takes points on iOS and pixels on Android, and ignores a
    // width that comes without a height.
    const width =
      Platform.OS === 'ios' ? pixelWidth / PixelRatio.get() : pixelWidth;
    const base64 = await captureRef(view, {
      format: 'png',
      result: 'base64',
      width,
      height: Math.round((width * view.offsetHeight) / view.offsetWidth),
    });
    return {base64, mimeType: 'image/png', extension: 'png'};
  },
};
