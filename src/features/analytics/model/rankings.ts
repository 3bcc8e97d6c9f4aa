import type {CategoryId} from '@/entities/category/model/Category';
import {getItemNameKey} from '@/entities/item/model/getItemNameKey';
import {getBoughtItems, type Trip} from '@/entities/trip/model/Trip';
import {groupBy} from '@/shared/lib/groupBy';

// Each function takes trips newest first. A name is therefore its latest
// spelling, and a tie goes to the more recent entry.

export interface RankedItem {
  name: string;
  categoryId: CategoryId;
  /** The number of trips on which the item was bought. */
  count: number;
}

export interface RankedStore {
  storeId: string;
  name: string;
  /** The number of trips. */
  count: number;
}

export interface RankedCategory {
  categoryId: CategoryId;
  /** The number of items bought. */
  count: number;
}

function compareByCount(
  first: {count: number},
  second: {count: number},
): number {
  return second.count - first.count;
}

export function rankItems(trips: Trip[]): RankedItem[] {
  const itemsByKey = new Map<string, RankedItem>();
  for (const trip of trips) {
    const countedKeys = new Set<string>();
    for (const {name, categoryId} of getBoughtItems(trip)) {
      const key = getItemNameKey(name);
      if (!countedKeys.has(key)) {
        countedKeys.add(key);
        const item = itemsByKey.get(key) ?? {name, categoryId, count: 0};
        item.count++;
        itemsByKey.set(key, item);
      }
    }
  }
  return [...itemsByKey.values()].sort(compareByCount);
}

export function rankStores(trips: Trip[]): RankedStore[] {
  return [...groupBy(trips, trip => trip.storeId)]
    .map(([storeId, storeTrips]) => ({
      storeId,
      name: storeTrips[0].storeName,
      count: storeTrips.length,
    }))
    .sort(compareByCount);
}

export function rankCategories(trips: Trip[]): RankedCategory[] {
  return [...groupBy(trips.flatMap(getBoughtItems), item => item.categoryId)]
    .map(([categoryId, items]) => ({categoryId, count: items.length}))
    .sort(compareByCount);
}
