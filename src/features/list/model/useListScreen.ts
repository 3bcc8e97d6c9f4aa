import {useMemo, useState} from 'react';

import type {ItemDetails} from '@/entities/item/model/Item';
import {useItemDetails} from '@/entities/list/model/listSelectors';
import {useListStore, useListStoreApi} from '@/entities/list/model/listStore';
import type {ListRoute} from '@/entities/route/model/createListRoute';
import {useListRoute} from '@/entities/route/model/useListRoute';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';

import {createListRows, type ListScreenRow} from './createListRows';

export interface ListSheet {
  name:
    | 'chooseStore'
    | 'chooseStoreForTrip'
    | 'editItem'
    | 'assignAisle'
    | 'cancelTrip';
  itemId?: string;
}

export interface ListScreenModel {
  route: ListRoute;
  rows: ListScreenRow[];
  itemCount: number;
  isTripActive: boolean;
  sheetName?: ListSheet['name'];
  sheetItem?: ItemDetails;
  isStorePickerOpen: boolean;
  openSheet(sheet: ListSheet): void;
  closeSheet(): void;
  selectStore(storeId: string): void;
  startTrip(): void;
  cancelTrip(): void;
  openAdd(): void;
  openShare(): void;
}

export function useListScreen(): ListScreenModel {
  const navigation = useStackNavigation();
  const listStore = useListStoreApi();
  const items = useItemDetails();
  const isTripActive = useListStore(state => state.list.state === 'active');
  const route = useListRoute();
  const rows = useMemo(() => createListRows(route), [route]);
  const [sheet, setSheet] = useState<ListSheet>();

  function openTripMap(): void {
    listStore.getState().startTrip(route.strategy);
    navigation.navigate('TripMap');
  }

  return {
    route,
    rows,
    itemCount: items.length,
    isTripActive,
    sheetName: sheet?.name,
    sheetItem: items.find(item => item.id === sheet?.itemId),
    isStorePickerOpen:
      sheet?.name === 'chooseStore' ||
      sheet?.name === 'chooseStoreForTrip' ||
      (sheet?.name === 'assignAisle' && !route.store),
    openSheet: setSheet,
    closeSheet: () => setSheet(undefined),
    selectStore(storeId) {
      listStore.getState().setStoreId(storeId);
      // Assign aisle asked for a store, and now continues with its map.
      if (sheet?.name !== 'assignAisle') {
        setSheet(undefined);
      }
      if (sheet?.name === 'chooseStoreForTrip') {
        openTripMap();
      }
    },
    startTrip() {
      if (route.store) {
        openTripMap();
      } else {
        setSheet({name: 'chooseStoreForTrip'});
      }
    },
    cancelTrip() {
      listStore.getState().cancelTrip();
      setSheet(undefined);
    },
    openAdd: () => navigation.navigate('Add'),
    openShare: () => navigation.navigate('Share'),
  };
}
