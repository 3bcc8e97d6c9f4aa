import {useListStore} from '@/entities/list/model/listStore';
import {useMealStore} from '@/entities/meal/model/mealStore';
import {useLayoutStore} from '@/entities/store/model/layoutStore';
import {useTripStore} from '@/entities/trip/model/tripStore';

import type {BackupData} from './Backup';

export interface RecordCounts {
  items: number;
  stores: number;
  placements: number;
  meals: number;
  /** `undefined` until the whole history has loaded. */
  trips: number | undefined;
}

export function countRecords(data: BackupData): RecordCounts {
  return {
    items: data.list.items.length,
    stores: data.layouts.stores.length,
    placements: data.layouts.placements.length,
    meals: data.meals.meals.length,
    trips: data.trips.length,
  };
}

export function useCurrentRecordCounts(): RecordCounts {
  return {
    items: useListStore(state => state.items.length),
    stores: useLayoutStore(state => state.stores.length),
    placements: useLayoutStore(state => state.placements.length),
    meals: useMealStore(state => state.meals.length),
    trips: useTripStore(({loadStatus, trips}) =>
      loadStatus === 'loaded' ? trips.length : undefined,
    ),
  };
}
