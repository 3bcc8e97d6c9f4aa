import {useCallback} from 'react';

import {useServices} from '@/shared/services/Services';

import {useListStore, type ListState} from './listStore';

/** Returns the list's `setItemsChecked`, with haptic feedback. */
export function useSetItemsChecked(): ListState['setItemsChecked'] {
  const {haptics} = useServices();
  const setItemsChecked = useListStore(state => state.setItemsChecked);

  return useCallback(
    (itemIds, checked) => {
      setItemsChecked(itemIds, checked);
      haptics.playLightImpact();
    },
    [haptics, setItemsChecked],
  );
}
