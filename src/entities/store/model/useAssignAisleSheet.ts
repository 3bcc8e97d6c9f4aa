import {useMemo} from 'react';

import {getItemNameKey} from '@/entities/item/model/getItemNameKey';
import type {ItemDetails} from '@/entities/item/model/Item';
import {compareNaturally} from '@/shared/lib/text';
import {useServices} from '@/shared/services/Services';

import {createAisleFinder} from './createAisleFinder';
import {useLayoutStore} from './layoutStore';
import type {Aisle, Store} from './Store';

interface AssignAisleSheetModel {
  currentAisle?: Aisle;
  sortedAisles: Aisle[];
  hasPlacement: boolean;
  assignAisle(aisle: Aisle): void;
  forgetPlacement(): void;
}

export function useAssignAisleSheet(
  item: ItemDetails,
  store: Store,
  onClose: () => void,
): AssignAisleSheetModel {
  const {haptics} = useServices();
  const {placements, setPlacement, clearPlacement} = useLayoutStore(
    state => state,
  );
  const sortedAisles = useMemo(
    () =>
      [...store.aisles].sort((first, second) =>
        compareNaturally(first.name, second.name),
      ),
    [store],
  );

  return {
    currentAisle: createAisleFinder(store, placements)(item),
    sortedAisles,
    hasPlacement: placements.some(
      ({storeId, itemNameKey}) =>
        storeId === store.id && itemNameKey === getItemNameKey(item.name),
    ),
    assignAisle(aisle) {
      setPlacement(item.name, aisle);
      haptics.playLightImpact();
      onClose();
    },
    forgetPlacement() {
      clearPlacement(item.name, store.id);
      onClose();
    },
  };
}
