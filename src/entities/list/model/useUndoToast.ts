import {useShowToast} from '@/shared/ui/Toast';

import {useListStoreApi} from './listStore';
import type {ItemsChange} from './revertItemsChange';

/** Returns a function that reports a change to the list and offers Undo. */
export function useUndoToast(): (message: string, change: ItemsChange) => void {
  const listStore = useListStoreApi();
  const showToast = useShowToast();

  return function showUndoToast(message, change) {
    const {undoChange} = listStore.getState();
    showToast({
      message,
      action: {label: 'Undo', onPress: () => undoChange(change)},
    });
  };
}
