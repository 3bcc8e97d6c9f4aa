import type {CategoryId} from '@/entities/category/model/Category';
import {getItemNameKey} from '@/entities/item/model/getItemNameKey';
import type {Item} from '@/entities/item/model/Item';
import {compareNaturally} from '@/shared/lib/text';

import type {Aisle, ItemPlacement, Store} from './Store';

export type AisleFinder = (
  item: Pick<Item, 'name' | 'categoryId'>,
) => Aisle | undefined;

/** Returns a lookup of an item's aisle: by placement first, then by category. */
export function createAisleFinder(
  store: Store,
  placements: ItemPlacement[],
): AisleFinder {
  const aislesById = new Map(store.aisles.map(aisle => [aisle.id, aisle]));
  const aislesByNameKey = new Map(
    placements
      .filter(placement => placement.storeId === store.id)
      .map(placement => [
        placement.itemNameKey,
        aislesById.get(placement.aisleId),
      ]),
  );
  const aislesByCategoryId = new Map<CategoryId, Aisle>();
  for (const aisle of store.aisles) {
    for (const categoryId of aisle.categoryIds) {
      const current = aislesByCategoryId.get(categoryId);
      if (!current || compareNaturally(aisle.name, current.name) < 0) {
        aislesByCategoryId.set(categoryId, aisle);
      }
    }
  }

  return item =>
    aislesByNameKey.get(getItemNameKey(item.name)) ??
    aislesByCategoryId.get(item.categoryId);
}
