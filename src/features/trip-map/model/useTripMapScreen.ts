import {useCallback, useEffect, useState} from 'react';

import type {ItemDetails} from '@/entities/item/model/Item';
import {useCheckedItemIds} from '@/entities/list/model/listSelectors';
import {useListStore} from '@/entities/list/model/listStore';
import type {
  ListRoute,
  RouteStop,
} from '@/entities/route/model/createListRoute';
import {useListRoute} from '@/entities/route/model/useListRoute';
import {useLayoutStoreApi} from '@/entities/store/model/layoutStore';
import type {Aisle} from '@/entities/store/model/Store';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {useServices} from '@/shared/services/Services';

import {useCheckHistory, type CheckChange} from './useCheckHistory';

type TripSheet =
  | {name: 'unassigned' | 'chooseStore'}
  | {name: 'assignAisle'; item: ItemDetails};

export interface TripMapScreenModel {
  route: ListRoute;
  selectedAisle?: Aisle;
  /** Absent when the selected aisle holds no items. */
  selectedStop?: RouteStop;
  /** The next stop with unchecked items, wrapping around to skipped ones. */
  nextStop?: RouteStop;
  finishedAisleIds: Set<string>;
  uncheckedUnassignedCount: number;
  canUndo: boolean;
  sheet?: TripSheet;
  openSheet(sheet: TripSheet): void;
  openAssignAisle(item: ItemDetails): void;
  closeSheet(): void;
  selectAisle(aisle: Aisle): void;
  selectStore(storeId: string): void;
  applyCheck(change: CheckChange): void;
  undoCheck(): void;
  finishAisle(stop: RouteStop): void;
  markFoundIn(aisle: Aisle, item: ItemDetails): void;
  openAdd(): void;
  openSummary(): void;
}

export function useTripMapScreen(): TripMapScreenModel {
  const navigation = useStackNavigation();
  const {keepAwake} = useServices();
  const layoutStore = useLayoutStoreApi();
  const setStoreId = useListStore(state => state.setStoreId);
  const route = useListRoute();
  const checkedItemIds = useCheckedItemIds();
  const [sheet, setSheet] = useState<TripSheet>();
  const [chosenAisleId, setChosenAisleId] = useState<string>();
  const {canUndo, applyCheck, undoCheck} = useCheckHistory(setChosenAisleId);
  const selectAisle = useCallback(
    (aisle: Aisle) => setChosenAisleId(aisle.id),
    [],
  );
  const openAssignAisle = useCallback(
    (item: ItemDetails) => setSheet({name: 'assignAisle', item}),
    [],
  );

  useEffect(() => {
    keepAwake.activate();
    return () => keepAwake.deactivate();
  }, [keepAwake]);

  const isUnchecked = (item: ItemDetails): boolean =>
    !checkedItemIds.has(item.id);
  const openStops = route.stops.filter(stop => stop.items.some(isUnchecked));
  const finishedStops = route.stops.filter(
    stop => !stop.items.some(isUnchecked),
  );
  const selectedAisle =
    route.store?.aisles.find(aisle => aisle.id === chosenAisleId) ??
    (openStops.at(0) ?? route.stops.at(-1))?.aisle;
  const selectedStop = route.stops.find(stop => stop.aisle === selectedAisle);
  const nextStop =
    openStops.find(stop => stop.number > (selectedStop?.number ?? 0)) ??
    openStops.find(stop => stop !== selectedStop);

  return {
    route,
    selectedAisle,
    selectedStop,
    nextStop,
    finishedAisleIds: new Set(finishedStops.map(stop => stop.aisle.id)),
    uncheckedUnassignedCount: route.unassignedItems.filter(isUnchecked).length,
    canUndo,
    sheet,
    openSheet: setSheet,
    openAssignAisle,
    closeSheet: () => setSheet(undefined),
    selectAisle,
    selectStore(storeId) {
      setStoreId(storeId);
      setSheet(undefined);
    },
    applyCheck,
    undoCheck,
    finishAisle({aisle, items}) {
      applyCheck({
        itemIds: items.filter(isUnchecked).map(item => item.id),
        checked: true,
        aisleId: aisle.id,
      });
      selectAisle(nextStop?.aisle ?? aisle);
    },
    markFoundIn(aisle, item) {
      const {setPlacement, clearPlacement} = layoutStore.getState();
      setPlacement(item.name, aisle);
      applyCheck({
        itemIds: isUnchecked(item) ? [item.id] : [],
        checked: true,
        aisleId: aisle.id,
        onUndo: () => clearPlacement(item.name, aisle.storeId),
      });
      setSheet(undefined);
    },
    openAdd: () => navigation.navigate('Add'),
    openSummary() {
      if (route.store) {
        const {id, name} = route.store;
        navigation.navigate('TripSummary', {store: {id, name}});
      }
    },
  };
}
