import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';

import type {PhotoPicker} from '@/shared/services/PhotoPicker';

/**
 * Without the permission, `launchCamera` on iOS shows a black viewfinder and
 * reports no error. Android's camera intent and both systems' photo pickers run
 * outside the app, and need no permission.
 */
async function isCameraBlocked(): Promise<boolean> {
  return (
    Platform.OS === 'ios' &&
    (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED
  );
}

export const photoPicker: PhotoPicker = {
  async pickPhoto({source, maxDimension}) {
    if (source === 'camera' && (await isCameraBlocked())) {
      return {status: 'denied'};
    }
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
    // iOS reports a JPEG as "image/jpg", which is not a registered type.
    const mimeType = type === 'image/jpg' ? 'image/jpeg' : type;
    return {status: 'picked', photo: {uri, fileName, mimeType}};
  },
};
