import type {PhotoPicker} from './PhotoPicker';

export interface ImportServices {
  photoPicker: PhotoPicker;
}
