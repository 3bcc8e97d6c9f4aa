import {useMemo} from 'react';

import {getCategory} from '@/entities/category/model/Category';
import {filterByName} from '@/entities/item/model/filterByName';
import {getItemNameKey} from '@/entities/item/model/getItemNameKey';
import type {NewItem} from '@/entities/item/model/Item';
import {useCategoryResolver} from '@/entities/item/model/useCategoryResolver';
import {
  getListedNameKeys,
  useItemDetails,
} from '@/entities/list/model/listSelectors';
import {useListStore} from '@/entities/list/model/listStore';
import {createAisleFinder} from '@/entities/store/model/createAisleFinder';
import {useLayoutStore, useStoreById} from '@/entities/store/model/layoutStore';
import {createItemSuggester} from '@/entities/trip/model/createItemSuggester';
import {findStaples} from '@/entities/trip/model/findStaples';
import {useTripStore} from '@/entities/trip/model/tripStore';
import {memoizeByReference} from '@/shared/lib/memoizeByReference';

const MAX_SUGGESTION_COUNT = 5;

// The index outlives the screen, so that reopening Add does not rebuild it.
const getItemSuggester = memoizeByReference(createItemSuggester);

export interface Suggestion extends NewItem {
  boughtCount: number;
  /** The aisle in today's store, or else the category. */
  locationName: string;
  isListed: boolean;
}

export interface Suggestions {
  matches: Suggestion[];
  staples: NewItem[];
}

/** Returns the past items, catalog items and staples that match `query`. */
export function useSuggestions(query: string): Suggestions {
  const trips = useTripStore(state => state.trips);
  const listedNameKeys = getListedNameKeys(useItemDetails());
  const resolveCategoryId = useCategoryResolver();
  const store = useStoreById(useListStore(state => state.list.storeId));
  const placements = useLayoutStore(state => state.placements);
  const findAisle = useMemo(
    () => store && createAisleFinder(store, placements),
    [store, placements],
  );
  const staples = useMemo(
    () =>
      findStaples(trips, listedNameKeys).map(staple => ({
        ...staple,
        categoryId: resolveCategoryId(staple),
      })),
    [trips, listedNameKeys, resolveCategoryId],
  );
  const candidates = useMemo(
    () => (query ? getItemSuggester(trips)(query, MAX_SUGGESTION_COUNT) : []),
    [trips, query],
  );

  return {
    staples: query ? filterByName(staples, query) : staples,
    matches: candidates.map(candidate => {
      const {name, boughtCount, isFromHistory} = candidate;
      const categoryId = resolveCategoryId(candidate);
      const location =
        findAisle?.({name, categoryId}) ?? getCategory(categoryId);
      return {
        name,
        categoryId,
        source: isFromHistory ? 'history' : 'manual',
        boughtCount,
        locationName: location.name,
        isListed: listedNameKeys.has(getItemNameKey(name)),
      };
    }),
  };
}
