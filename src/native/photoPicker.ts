import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

import type {PhotoPicker} from '@/shared/services/PhotoPicker';

export const photoPicker: PhotoPicker = {
  async pickPhoto({source, maxDimension}) {
    const launchPicker =
      source === 'camera' ? launchCamera : launchImageLibrary;
    const {assets, didCancel, errorCode} = await launchPicker({
      mediaType: 'photo',
      maxWidth: maxDimension,
      maxHeight: maxDimension,
      quality: 0.8,
      assetRepresentationMode: 'compatible',
    });
    if (didCancel) {
      return {status: 'cancelled'};
    }
    const {
      uri,
      fileName = 'photo.jpg',
      type = 'image/jpeg',
    } = assets?.[0] ?? {};
    if (!uri) {
      return {status: errorCode === 'permission' ? 'denied' : 'failed'};
    }
    return {status: 'picked', photo: {uri, fileName, mimeType: type}};
  },
};
