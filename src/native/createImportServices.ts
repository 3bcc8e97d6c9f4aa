import type {ImportServices} from '@/shared/services/ImportServices';

import {photoPicker} from './photoPicker';

export function createImportServices(): ImportServices {
  return {photoPicker};
}
