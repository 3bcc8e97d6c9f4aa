import dayjs from 'dayjs';

import {BUILTIN_STORES} from '@/entities/store/model/builtins';
import type {Trip} from '@/entities/trip/model/Trip';
import {createSeededRandom} from '@/shared/lib/createSeededRandom';

import {SAMPLE_NOW} from '../fakes/createFakeClock';
import {createSampleItems} from './sampleItems';
import {CORNER_FRESH} from './sampleStores';

/** Returns a 24-minute trip in which each of `itemNames` was bought. */
export function createTrip(
  daysAgo: number,
  itemNames: string[],
  overrides: Partial<Trip> = {},
): Trip {
  const start = dayjs(SAMPLE_NOW).subtract(daysAgo * 24, 'hour');
  return {
    id: `trip-${daysAgo}`,
    storeId: CORNER_FRESH.id,
    storeName: CORNER_FRESH.name,
    startedAt: start.toISOString(),
    endedAt: start.add(24, 'minute').toISOString(),
    items: itemNames.map(name => ({name, categoryId: 'other', checked: true})),
    ...overrides,
  };
}

/** Returns about two trips a week, newest first, of `meanItemCount` items. */
export function createSampleTrips(
  tripCount: number,
  meanItemCount: number = 13,
): Trip[] {
  const getRandom = createSeededRandom(2027);
  const items = createSampleItems(meanItemCount * 2);
  const stores = [CORNER_FRESH, CORNER_FRESH, ...BUILTIN_STORES.slice(0, 2)];

  return Array.from({length: tripCount}, (_, index) => {
    const store = stores[Math.floor(getRandom() * stores.length)];
    const trip = createTrip(1 + index * 3 + Math.floor(getRandom() * 3), []);
    return {
      ...trip,
      storeId: store.id,
      storeName: store.name,
      endedAt: dayjs(trip.startedAt)
        .add(12 + Math.floor(getRandom() * 30), 'minute')
        .toISOString(),
      items: items
        .filter(() => getRandom() < 0.5)
        .map(({name, categoryId, quantity}) => ({
          name,
          categoryId,
          quantity,
          checked: getRandom() < 0.92,
        })),
      receiptTotal:
        getRandom() < 0.7
          ? Math.round(2500 + getRandom() * 7000) / 100
          : undefined,
    };
  });
}
