import {useLayoutStore} from '@/entities/store/model/layoutStore';
import type {Store} from '@/entities/store/model/Store';

/** Returns the store that `recordId` was imported as, or published from. */
export function useLocalCopy(recordId: string): Store | undefined {
  return useLayoutStore(({stores}) =>
    stores.find(store => store.communityId === recordId),
  );
}
