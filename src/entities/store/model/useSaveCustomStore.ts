import {useListStoreApi} from '@/entities/list/model/listStore';
import {useServices} from '@/shared/services/Services';

import {useLayoutStore} from './layoutStore';
import type {ItemPlacement, Store} from './Store';

/** Returns a function that saves a custom store, as today's if none is set. */
export function useSaveCustomStore(): (
  store: Store,
  addedPlacements?: ItemPlacement[],
) => void {
  const {clock} = useServices();
  const listStore = useListStoreApi();
  const saveStore = useLayoutStore(state => state.saveStore);

  return function saveCustomStore(store, addedPlacements) {
    const updatedAt = clock.now().toISOString();
    saveStore({...store, kind: 'custom', updatedAt}, addedPlacements);
    const {list, setStoreId} = listStore.getState();
    if (list.storeId === undefined) {
      setStoreId(store.id);
    }
  };
}
