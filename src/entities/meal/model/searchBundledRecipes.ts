import {createTextSearch} from '@/shared/lib/createTextSearch';

import recipes from './bundledRecipes.json';

export function searchBundledRecipes(
  query: string,
): {title: string; ingredients: string[]}[] {
  return createTextSearch(recipes, ({title}) => title)(query);
}
