import type {PhotoPicker, PhotoResult} from '@/shared/services/PhotoPicker';

import {createModeControl, type ModeControl} from './ModeControl';

export interface FakePhotoPicker extends PhotoPicker {
  mode: ModeControl<PhotoResult['status']>;
}

export function createFakePhotoPicker(): FakePhotoPicker {
  const mode = createModeControl(['picked', 'cancelled', 'denied', 'failed']);

  return {
    mode,
    async pickPhoto() {
      const status = mode.get();
      return status === 'picked'
        ? {
            status,
            photo: {
              uri: 'sample-photo.jpg',
              fileName: 'sample-photo.jpg',
              mimeType: 'image/jpeg',
            },
          }
        : {status};
    },
  };
}
