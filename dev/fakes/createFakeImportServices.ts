import type {ImportServices} from '@/shared/services/ImportServices';

import {
  createFakePhotoPicker,
  type FakePhotoPicker,
} from './createFakePhotoPicker';

export interface FakeImportServices extends ImportServices {
  photoPicker: FakePhotoPicker;
}

export function createFakeImportServices(): FakeImportServices {
  return {photoPicker: createFakePhotoPicker()};
}
