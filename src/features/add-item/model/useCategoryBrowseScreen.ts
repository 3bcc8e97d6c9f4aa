import {useMemo, useState} from 'react';

import {getCatalogNames} from '@/entities/category/model/catalog';
import type {CategoryId} from '@/entities/category/model/Category';
import {filterByName} from '@/entities/item/model/filterByName';
import {getItemNameKey} from '@/entities/item/model/getItemNameKey';
import type {NewItem} from '@/entities/item/model/Item';
import {useCategoryResolver} from '@/entities/item/model/useCategoryResolver';
import {useListStore} from '@/entities/list/model/listStore';
import {useAddItems} from '@/entities/list/model/useAddItems';
import {useUndoToast} from '@/entities/list/model/useUndoToast';
import {getBoughtItems, type Trip} from '@/entities/trip/model/Trip';
import {useTripStore} from '@/entities/trip/model/tripStore';
import {groupBy} from '@/shared/lib/groupBy';
import {useFinishAdding} from '@/shared/navigation/useFinishAdding';

const RECENT_TRIP_COUNT = 10;

interface CategoryBrowseScreenModel {
  query: string;
  setQuery(query: string): void;
  recentItems: NewItem[];
  catalogItems: NewItem[];
  isItemListed(item: NewItem): boolean;
  /** Adds `item`, or removes it if it is on the list and not yet in the cart. */
  toggleItem(item: NewItem): void;
  finishAdding(): void;
}

/** Returns recent purchases, then the rest of the category's catalog. */
function getCategoryItems(categoryId: CategoryId, trips: Trip[]): NewItem[] {
  const recentItems = trips
    .slice(0, RECENT_TRIP_COUNT)
    .flatMap(getBoughtItems)
    .filter(item => item.categoryId === categoryId)
    .map(({name}): NewItem => ({name, categoryId, source: 'history'}));
  const catalogItems = getCatalogNames(categoryId).map((name): NewItem => ({
    name,
    categoryId,
    source: 'manual',
  }));
  const itemsByNameKey = groupBy([...recentItems, ...catalogItems], item =>
    getItemNameKey(item.name),
  );
  return [...itemsByNameKey.values()].map(([firstItem]) => firstItem);
}

export function useCategoryBrowseScreen(
  categoryId: CategoryId,
): CategoryBrowseScreenModel {
  const trips = useTripStore(state => state.trips);
  const listItems = useListStore(state => state.items);
  const deleteItem = useListStore(state => state.deleteItem);
  const addItems = useAddItems();
  const resolveCategoryId = useCategoryResolver();
  const showUndoToast = useUndoToast();
  const finishAdding = useFinishAdding();
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => filterByName(getCategoryItems(categoryId, trips), query),
    [categoryId, trips, query],
  );
  const listedIdsByNameKey = new Map(
    listItems
      .filter(item => !item.checked)
      .map(item => [getItemNameKey(item.name), item.id]),
  );

  return {
    query,
    setQuery,
    recentItems: matches.filter(item => item.source === 'history'),
    catalogItems: matches.filter(item => item.source !== 'history'),
    isItemListed: item => listedIdsByNameKey.has(getItemNameKey(item.name)),
    toggleItem(item) {
      const listedId = listedIdsByNameKey.get(getItemNameKey(item.name));
      if (listedId) {
        showUndoToast(`${item.name} removed`, deleteItem(listedId));
      } else {
        addItems([{...item, categoryId: resolveCategoryId(item)}]);
      }
    },
    finishAdding,
  };
}
