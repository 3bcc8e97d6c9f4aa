import type {RecipeSource} from '@/shared/services/RecipeSource';

import {searchBundledRecipes} from './searchBundledRecipes';

export const bundledRecipeSource: RecipeSource = {
  isBuiltIn: true,
  search: async query => searchBundledRecipes(query),
};
