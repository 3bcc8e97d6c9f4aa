import {useCallback, useState} from 'react';

import {useSetItemsChecked} from '@/entities/list/model/useSetItemsChecked';

export interface CheckChange {
  itemIds: string[];
  checked: boolean;
  /** The aisle that holds the items, if they are assigned. */
  aisleId?: string;
  /** Reverts whatever else the action changed. */
  onUndo?: () => void;
}

interface CheckHistory {
  canUndo: boolean;
  applyCheck(change: CheckChange): void;
  undoCheck(): void;
}

/** Applies and undoes checks, selecting the aisle in which each one happens. */
export function useCheckHistory(
  selectAisleId: (aisleId: string) => void,
): CheckHistory {
  const setItemsChecked = useSetItemsChecked();
  const [changes, setChanges] = useState<CheckChange[]>([]);

  const showCheck = useCallback(
    ({itemIds, checked, aisleId}: CheckChange) => {
      setItemsChecked(itemIds, checked);
      if (aisleId) {
        selectAisleId(aisleId);
      }
    },
    [setItemsChecked, selectAisleId],
  );

  const applyCheck = useCallback(
    (change: CheckChange) => {
      showCheck(change);
      setChanges(previous => [...previous, change]);
    },
    [showCheck],
  );

  function undoCheck(): void {
    const change = changes.at(-1);
    if (change) {
      showCheck({...change, checked: !change.checked});
      change.onUndo?.();
      setChanges(changes.slice(0, -1));
    }
  }

  return {canUndo: changes.length > 0, applyCheck, undoCheck};
}
