import {createTextSearch} from '@/shared/lib/createTextSearch';

/** Returns prefix matches, then typo matches; all `candidates` for a blank `query`. */
export function filterByName<T extends {name: string}>(
  candidates: T[],
  query: string,
): T[] {
  return createTextSearch(candidates, ({name}) => name)(query);
}
