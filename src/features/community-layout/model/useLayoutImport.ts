import {useLocalCopy} from '@/entities/community-layout/model/useLocalCopy';
import {useListStore} from '@/entities/list/model/listStore';
import {useLayoutStore} from '@/entities/store/model/layoutStore';
import type {Store} from '@/entities/store/model/Store';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {useServices} from '@/shared/services/Services';

interface LayoutImport {
  isImported: boolean;
  isTodayStore: boolean;
  importStore(): void;
  openListInStore(): void;
}

export function useLayoutImport(recordId: string, store: Store): LayoutImport {
  const navigation = useStackNavigation();
  const {clock, haptics} = useServices();
  const localCopy = useLocalCopy(recordId);
  const saveStore = useLayoutStore(state => state.saveStore);
  const todayStoreId = useListStore(state => state.list.storeId);
  const setStoreId = useListStore(state => state.setStoreId);

  return {
    isImported: localCopy !== undefined,
    isTodayStore: localCopy !== undefined && localCopy.id === todayStoreId,
    importStore() {
      saveStore({...store, updatedAt: clock.now().toISOString()});
      setStoreId(todayStoreId ?? store.id);
      haptics.playSuccess();
    },
    openListInStore() {
      setStoreId(localCopy?.id);
      navigation.popTo('Home', {screen: 'List'});
    },
  };
}
