import {useMemo, useState} from 'react';

import {useStoreById} from '@/entities/store/model/layoutStore';
import type {Aisle, Store} from '@/entities/store/model/Store';
import {compareNaturally} from '@/shared/lib/text';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';

import {useStoreActions, type StoreActions} from './useStoreActions';

interface StorePreviewScreenModel {
  store?: Store;
  sortedAisles: Aisle[];
  selectedAisle?: Aisle;
  actions: StoreActions;
  selectAisle(aisle: Aisle): void;
  openList(): void;
  openStores(): void;
}

export function useStorePreviewScreen(
  storeId: string,
): StorePreviewScreenModel {
  const navigation = useStackNavigation();
  const store = useStoreById(storeId);
  const [selectedAisleId, setSelectedAisleId] = useState<string>();
  const sortedAisles = useMemo(
    () =>
      [...(store?.aisles ?? [])].sort((first, second) =>
        compareNaturally(first.name, second.name),
      ),
    [store],
  );

  return {
    store,
    sortedAisles,
    selectedAisle: sortedAisles.find(aisle => aisle.id === selectedAisleId),
    actions: useStoreActions(),
    selectAisle: aisle => setSelectedAisleId(aisle.id),
    openList: () => navigation.popTo('Home', {screen: 'List'}),
    openStores: () => navigation.popTo('Home', {screen: 'Stores'}),
  };
}
