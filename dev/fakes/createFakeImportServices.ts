import type {ImportServices} from '@/shared/services/ImportServices';

import {
  createFakePageFetcher,
  type FakePageFetcher,
} from './createFakePageFetcher';
import {
  createFakePhotoPicker,
  type FakePhotoPicker,
} from './createFakePhotoPicker';
import {
  createFakeRecipeSource,
  type FakeRecipeSource,
} from './createFakeRecipeSource';
import {
  createFakeTextRecognizer,
  type FakeTextRecognizer,
} from './createFakeTextRecognizer';

export interface FakeImportServices extends ImportServices {
  photoPicker: FakePhotoPicker;
  textRecognizer: FakeTextRecognizer;
  recipeSource: FakeRecipeSource;
  pageFetcher: FakePageFetcher;
}

export function createFakeImportServices(): FakeImportServices {
  return {
    photoPicker: createFakePhotoPicker(),
    textRecognizer: createFakeTextRecognizer(),
    recipeSource: createFakeRecipeSource(),
    pageFetcher: createFakePageFetcher(),
  };
}
