import {bundledRecipeSource} from '@/entities/meal/model/bundledRecipeSource';
import type {ImportServices} from '@/shared/services/ImportServices';

import {createPageFetcher} from './createPageFetcher';
import {photoPicker} from './photoPicker';
import {textRecognizer} from './textRecognizer';

export function createImportServices(): ImportServices {
  return {
    photoPicker,
    textRecognizer,
    recipeSource: bundledRecipeSource,
    pageFetcher: createPageFetcher(),
  };
}
