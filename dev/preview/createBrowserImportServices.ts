import type {ImportServices} from '@/shared/services/ImportServices';

import {createFakeRecipeSource} from '../fakes/createFakeRecipeSource';

/** The preview starts with the recipes that a release has. */
export function createBrowserImportServices(): Partial<ImportServices> {
  const recipeSource = createFakeRecipeSource();
  recipeSource.mode.set('builtIn');
  return {recipeSource};
}
