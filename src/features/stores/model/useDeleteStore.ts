import {useListStoreApi} from '@/entities/list/model/listStore';
import {useEditorDraftStoreApi} from '@/entities/store/model/editorDraftStore';
import {useLayoutStoreApi} from '@/entities/store/model/layoutStore';
import type {Store} from '@/entities/store/model/Store';
import {useShowToast} from '@/shared/ui/Toast';

interface StoreDeletion {
  /** Lists what the user must confirm before `store` is deleted. */
  getDeleteWarnings(store: Store): string[];
  /** Offers Undo when the deletion needed no confirmation. */
  deleteStore(store: Store): void;
}

export function useDeleteStore(): StoreDeletion {
  const listStore = useListStoreApi();
  const layoutStore = useLayoutStoreApi();
  const draftStore = useEditorDraftStoreApi();
  const showToast = useShowToast();

  const isUsedByList = (store: Store): boolean =>
    listStore.getState().list.storeId === store.id;
  const hasDraft = (store: Store): boolean =>
    draftStore.getState().draft?.id === store.id;

  function getDeleteWarnings(store: Store): string[] {
    return [
      isUsedByList(store) &&
        'Your list uses this store. Its items stay on the list, unassigned until you choose another store.',
      hasDraft(store) && 'Your unsaved changes to its map are deleted too.',
      store.kind === 'custom' &&
        store.communityId !== undefined &&
        'The copy you published stays on the community map until you unpublish it.',
    ].filter(warning => warning !== false);
  }

  function deleteStore(store: Store): void {
    const {placements, removeStore, saveStore} = layoutStore.getState();
    const storePlacements = placements.filter(
      placement => placement.storeId === store.id,
    );
    const canUndo = getDeleteWarnings(store).length === 0;

    if (isUsedByList(store)) {
      listStore.getState().setStoreId(undefined);
    }
    if (hasDraft(store)) {
      draftStore.getState().setDraft(undefined);
    }
    removeStore(store.id);
    showToast({
      message: `${store.name} deleted`,
      action: canUndo
        ? {label: 'Undo', onPress: () => saveStore(store, storePlacements)}
        : undefined,
    });
  }

  return {getDeleteWarnings, deleteStore};
}
