import {getCatalogNames} from '@/entities/category/model/catalog';
import {
  CATEGORY_IDS,
  type CategoryId,
} from '@/entities/category/model/Category';
import {getItemNameKey} from '@/entities/item/model/getItemNameKey';
import {createLazyGetter} from '@/shared/lib/createLazyGetter';
import {createTextSearch} from '@/shared/lib/createTextSearch';

import type {Trip} from './Trip';

export interface ItemSuggestion {
  name: string;
  categoryId: CategoryId;
  /** The number of trips on which the item was bought. */
  boughtCount: number;
  isFromHistory: boolean;
}

export function createItemSuggester(
  trips: Trip[],
): (query: string, limit: number) => ItemSuggestion[] {
  const getSearch = createLazyGetter(() => {
    const byKey = new Map<string, ItemSuggestion>();
    for (const {name, categoryId, checked} of trips.flatMap(
      trip => trip.items,
    )) {
      const key = getItemNameKey(name);
      const suggestion = byKey.get(key) ?? {
        name,
        categoryId,
        boughtCount: 0,
        isFromHistory: true,
      };
      suggestion.boughtCount += Number(checked);
      byKey.set(key, suggestion);
    }
    const catalog = CATEGORY_IDS.flatMap(categoryId =>
      getCatalogNames(categoryId)
        .filter(name => !byKey.has(getItemNameKey(name)))
        .map(name => ({
          name,
          categoryId,
          boughtCount: 0,
          isFromHistory: false,
        })),
    );
    const history = [...byKey.values()].sort(
      (first, second) => second.boughtCount - first.boughtCount,
    );
    return createTextSearch([...history, ...catalog], ({name}) => name);
  });
  return (query, limit) => getSearch()(query, limit);
}
