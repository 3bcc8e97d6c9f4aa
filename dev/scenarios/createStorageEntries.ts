import dayjs from 'dayjs';

import {ENTITLEMENT_FORMAT} from '@/entities/entitlement/model/entitlementStore';
import type {Item} from '@/entities/item/model/Item';
import {
  LIST_FORMAT,
  type ShoppingList,
} from '@/entities/list/model/ShoppingList';
import {MEALS_FORMAT, type QuickMeal} from '@/entities/meal/model/mealStore';
import {
  DEFAULT_SETTINGS,
  SETTINGS_FORMAT,
  type Settings,
} from '@/entities/settings/model/Settings';
import {LAYOUTS_FORMAT} from '@/entities/store/model/layoutStore';
import type {ItemPlacement, Store} from '@/entities/store/model/Store';
import type {Trip} from '@/entities/trip/model/Trip';
import {
  getTripMonth,
  getTripMonthFormat,
  TRIP_INDEX_FORMAT,
} from '@/entities/trip/model/tripFormats';
import {groupBy} from '@/shared/lib/groupBy';
import {encodeValue, type StoredFormat} from '@/shared/storage/StoredFormat';

import {SAMPLE_NOW} from '../fakes/createFakeClock';

export type SeedItem = Pick<Item, 'name'> & Partial<Item>;

export interface SeedData {
  items?: SeedItem[];
  storeId?: string;
  /** Starts the trip 12 minutes before `SAMPLE_NOW`. */
  isTripActive?: boolean;
  stores?: Store[];
  placements?: ItemPlacement[];
  trips?: Trip[];
  meals?: QuickMeal[];
  settings?: Partial<Settings>;
  isPro?: boolean;
  /** Stored as given, over everything above. */
  rawEntries?: Record<string, string>;
}

export function createEntry<Data>(
  format: StoredFormat<Data>,
  data: NoInfer<Data>,
): [string, string] {
  return [format.key, encodeValue(format, data)];
}

function createList({storeId, isTripActive}: SeedData): ShoppingList {
  const startedAt = dayjs(SAMPLE_NOW).subtract(12, 'minute').toISOString();
  return {
    id: 'sample-list',
    storeId,
    ...(isTripActive ? {state: 'active', startedAt} : {state: 'draft'}),
  };
}

/** Returns what a phone's storage would hold for `seed`. */
export function createStorageEntries(seed: SeedData): Record<string, string> {
  const {stores = [], placements = [], trips = [], meals = []} = seed;
  const list = createList(seed);
  const items = (seed.items ?? []).map((item, index): Item => ({
    id: `item-${index}`,
    listId: list.id,
    categoryId: 'other',
    checked: false,
    addedAt: SAMPLE_NOW,
    source: 'manual',
    ...item,
  }));
  const tripsByMonth = groupBy(trips, getTripMonth);

  return Object.fromEntries([
    createEntry(LIST_FORMAT, {list, items}),
    createEntry(LAYOUTS_FORMAT, {stores, placements}),
    createEntry(MEALS_FORMAT, {meals}),
    createEntry(SETTINGS_FORMAT, {...DEFAULT_SETTINGS, ...seed.settings}),
    createEntry(ENTITLEMENT_FORMAT, {
      pro: seed.isPro ?? false,
      checkedAt: SAMPLE_NOW,
    }),
    createEntry(TRIP_INDEX_FORMAT, [...tripsByMonth.keys()]),
    ...[...tripsByMonth].map(([month, monthTrips]) =>
      createEntry(getTripMonthFormat(month), monthTrips),
    ),
    ...Object.entries(seed.rawEntries ?? {}),
  ]);
}
