import {useQuery} from '@tanstack/react-query';

import {loadTileset, type Tileset} from './Tileset';

/** Returns `undefined` until the bundled tiles have loaded. */
export function useTileset(): Tileset | undefined {
  return useQuery({
    queryKey: ['tileset'],
    queryFn: loadTileset,
    staleTime: Infinity,
  }).data;
}
