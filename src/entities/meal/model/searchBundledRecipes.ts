import {createLazyGetter} from '@/shared/lib/createLazyGetter';
import {createTextSearch} from '@/shared/lib/createTextSearch';

import recipes from './bundledRecipes.json';

const getSearches = createLazyGetter(() => [
  createTextSearch(recipes, ({title}) => title),
  createTextSearch(recipes, ({title, ingredients}) =>
    [title, ...ingredients].join(' '),
  ),
]);

/**
 * Returns the recipes that match `query` by title, then by ingredient, or its
 * fuzzy matches when there are none. A blank `query` returns every recipe.
 */
export function searchBundledRecipes(
  query: string,
): {title: string; ingredients: string[]}[] {
  const prefixMatches = getSearches().flatMap(search =>
    search.findPrefixMatches(query),
  );
  const matches =
    prefixMatches.length > 0
      ? prefixMatches
      : getSearches().flatMap(search => search.findFuzzyMatches(query));
  return [...new Set(matches)];
}
