import {createTextSearch} from '@/shared/lib/createTextSearch';

/**
 * Returns the prefix matches of `query`, or its fuse.js matches when it has
 * none. A blank `query` returns all `candidates`.
 */
export function filterByName<T extends {name: string}>(
  candidates: T[],
  query: string,
): T[] {
  const search = createTextSearch(candidates, ({name}) => name);
  const prefixMatches = search.findPrefixMatches(query);
  return prefixMatches.length > 0
    ? prefixMatches
    : search.findFuzzyMatches(query);
}
