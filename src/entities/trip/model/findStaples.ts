import {getItemNameKey} from '@/entities/item/model/getItemNameKey';
import type {NewItem} from '@/entities/item/model/Item';
import {groupBy} from '@/shared/lib/groupBy';

import {getBoughtItems, type Trip} from './Trip';

export const STAPLE_WINDOW_TRIP_COUNT = 5;
const MIN_STAPLE_TRIP_COUNT = 3;

/**
 * Returns the items bought in at least 3 of the last 5 `trips` (newest first)
 * whose keys are not in `listedNameKeys`, most often bought first.
 */
export function findStaples(
  trips: Trip[],
  listedNameKeys: Set<string>,
): NewItem[] {
  const purchases = trips
    .slice(0, STAPLE_WINDOW_TRIP_COUNT)
    .flatMap(trip =>
      getBoughtItems(trip).map(item => ({item, tripId: trip.id})),
    );

  return [...groupBy(purchases, ({item}) => getItemNameKey(item.name))]
    .filter(([key]) => !listedNameKeys.has(key))
    .map(([, group]) => ({
      item: group[0].item,
      tripCount: new Set(group.map(({tripId}) => tripId)).size,
    }))
    .filter(({tripCount}) => tripCount >= MIN_STAPLE_TRIP_COUNT)
    .sort((first, second) => second.tripCount - first.tripCount)
    .map(({item}) => ({
      name: item.name,
      categoryId: item.categoryId,
      source: 'staple',
    }));
}
