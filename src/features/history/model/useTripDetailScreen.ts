import {useMemo} from 'react';

import {useStoreById} from '@/entities/store/model/layoutStore';
import type {Store} from '@/entities/store/model/Store';
import {
  getBoughtItems,
  type Trip,
  type TripItem,
} from '@/entities/trip/model/Trip';
import {useTripStoreApi} from '@/entities/trip/model/tripStore';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {useShowToast} from '@/shared/ui/Toast';

import {createGroupedRows, type GroupedRow} from './createGroupedRows';
import {useShopAgain} from './useShopAgain';

interface TripDetailScreenModel {
  /** `undefined` when the trip's store has been deleted. */
  store?: Store;
  rows: GroupedRow<TripItem>[];
  shopAgain(): void;
  deleteTrip(): void;
}

export function useTripDetailScreen(trip: Trip): TripDetailScreenModel {
  const navigation = useStackNavigation();
  const tripStore = useTripStoreApi();
  const showToast = useShowToast();
  const shopAgain = useShopAgain();
  const store = useStoreById(trip.storeId);
  const rows = useMemo(
    () =>
      createGroupedRows([
        ['Bought', getBoughtItems(trip)],
        ['Not bought', trip.items.filter(item => !item.checked)],
      ]),
    [trip],
  );

  return {
    store,
    rows,
    shopAgain: () => shopAgain(trip, store),
    deleteTrip() {
      const {deleteTrip, saveTrip} = tripStore.getState();
      navigation.goBack();
      deleteTrip(trip);
      showToast({
        message: 'Trip deleted',
        action: {label: 'Undo', onPress: () => saveTrip(trip)},
      });
    },
  };
}
