import {keepPreviousData, useQuery} from '@tanstack/react-query';

import type {Recipe, RecipeSource} from '@/shared/services/RecipeSource';
import {useServices} from '@/shared/services/Services';

export const RECIPE_SEARCH_TIMEOUT_MS = 6000;

export interface RecipeSearch {
  /** While `isSearching`, the results of the previous query. */
  recipes: Recipe[];
  isBuiltIn: boolean;
  isSearching: boolean;
  isUnavailable: boolean;
  retrySearch(): void;
}

function searchWithTimeout(
  recipeSource: RecipeSource,
  query: string,
): Promise<Recipe[]> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(
          new Error(`Recipe search exceeded ${RECIPE_SEARCH_TIMEOUT_MS} ms.`),
        ),
      RECIPE_SEARCH_TIMEOUT_MS,
    );
    recipeSource
      .search(query)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export function useRecipeSearch(query: string): RecipeSearch {
  const {recipeSource} = useServices();
  // Each response is stored under its own query, so a late one replaces nothing.
  const {data, isFetching, isError, refetch} = useQuery({
    queryKey: ['recipes', query],
    queryFn: () => searchWithTimeout(recipeSource, query),
    placeholderData: keepPreviousData,
  });

  return {
    recipes: data && !isError ? data : [],
    isBuiltIn: recipeSource.isBuiltIn,
    isSearching: isFetching,
    isUnavailable: isError,
    retrySearch: () => refetch(),
  };
}
