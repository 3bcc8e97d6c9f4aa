import {useState} from 'react';

import {useListStore} from '@/entities/list/model/listStore';
import {useEditorDraftStoreApi} from '@/entities/store/model/editorDraftStore';
import {useLayoutStoreApi} from '@/entities/store/model/layoutStore';
import type {Store} from '@/entities/store/model/Store';
import {useCustomStoreGate} from '@/entities/store/model/useCustomStoreGate';
import {useSaveCustomStore} from '@/entities/store/model/useSaveCustomStore';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {useServices} from '@/shared/services/Services';
import {useShowToast} from '@/shared/ui/Toast';

import {duplicateStore} from './duplicateStore';
import {useDeleteStore} from './useDeleteStore';

type StoreSheet =
  | {name: 'actions' | 'rename'; store: Store}
  | {name: 'confirmDelete'; store: Store; warnings: string[]};

/** What the Stores screen and the store preview can do with a store. */
export interface StoreActions {
  todayStoreId?: string;
  sheet?: StoreSheet;
  openSheet(sheet: StoreSheet): void;
  closeSheet(): void;
  setForToday(store: Store): void;
  editStore(store: Store): void;
  duplicateAndEdit(store: Store): void;
  renameStore(store: Store, name: string): void;
  publishStore(store: Store): void;
  /** Deletes `store`, or asks first if something else depends on it. */
  requestDelete(store: Store): void;
  deleteStore(store: Store): void;
}

export function useStoreActions(): StoreActions {
  const navigation = useStackNavigation();
  const {clock, haptics} = useServices();
  const showToast = useShowToast();
  const layoutStore = useLayoutStoreApi();
  const draftStore = useEditorDraftStoreApi();
  const todayStoreId = useListStore(state => state.list.storeId);
  const setTodayStoreId = useListStore(state => state.setStoreId);
  const runWithinStoreLimit = useCustomStoreGate();
  const saveCustomStore = useSaveCustomStore();
  const {getDeleteWarnings, deleteStore} = useDeleteStore();
  const [sheet, setSheet] = useState<StoreSheet>();

  function openEditor(store: Store): void {
    navigation.navigate('StoreEditor', {storeId: store.id});
  }

  return {
    todayStoreId,
    sheet,
    openSheet: setSheet,
    closeSheet: () => setSheet(undefined),
    setForToday(store) {
      setTodayStoreId(store.id);
      haptics.playLightImpact();
      showToast({message: `Your list now follows ${store.name}`});
    },
    editStore: store => runWithinStoreLimit(() => openEditor(store), store.id),
    duplicateAndEdit(source) {
      runWithinStoreLimit(() => {
        const copy = duplicateStore(source, layoutStore.getState());
        saveCustomStore(copy.store, copy.placements);
        // The editor then returns to the copy's row, not to the source's preview.
        navigation.popTo('Home', {screen: 'Stores'});
        openEditor(copy.store);
      });
    },
    renameStore(store, name) {
      const updatedAt = clock.now().toISOString();
      layoutStore.getState().saveStore({...store, name, updatedAt});
      const {draft, setDraft} = draftStore.getState();
      if (draft?.id === store.id) {
        setDraft({...draft, name});
      }
    },
    publishStore: store =>
      navigation.navigate('CommunityPublish', {storeId: store.id}),
    requestDelete(store) {
      const warnings = getDeleteWarnings(store);
      if (warnings.length > 0) {
        setSheet({name: 'confirmDelete', store, warnings});
      } else {
        deleteStore(store);
      }
    },
    deleteStore,
  };
}
