import {getCatalogNames} from '@/entities/category/model/catalog';
import {
  CATEGORY_IDS,
  type CategoryId,
} from '@/entities/category/model/Category';
import {getItemNameKey} from '@/entities/item/model/getItemNameKey';
import {createLazyGetter} from '@/shared/lib/createLazyGetter';
import {createTextSearch, type TextSearch} from '@/shared/lib/createTextSearch';

import type {Trip} from './Trip';

export interface ItemSuggestion {
  name: string;
  categoryId: CategoryId;
  /** The number of trips on which the item was bought. */
  boughtCount: number;
  isFromHistory: boolean;
}

/** A query with this many prefix matches is taken to be spelled correctly. */
const SUFFICIENT_MATCH_COUNT = 3;

/** Returns every category's most common name, then every second name, and so on. */
function listCatalogSuggestions(): ItemSuggestion[] {
  const suggestionsByRank: ItemSuggestion[][] = [];
  for (const categoryId of CATEGORY_IDS) {
    getCatalogNames(categoryId).forEach((name, rank) => {
      suggestionsByRank[rank] ??= [];
      suggestionsByRank[rank].push({
        name,
        categoryId,
        boughtCount: 0,
        isFromHistory: false,
      });
    });
  }
  return suggestionsByRank.flat();
}

/** Maps each item name key in `trips` to its latest name and category. */
function collectHistorySuggestions(trips: Trip[]): Map<string, ItemSuggestion> {
  const suggestionsByKey = new Map<string, ItemSuggestion>();
  for (const trip of trips) {
    const boughtSuggestions = new Set<ItemSuggestion>();
    for (const {name, categoryId, checked} of trip.items) {
      const key = getItemNameKey(name);
      let suggestion = suggestionsByKey.get(key);
      if (!suggestion) {
        suggestion = {name, categoryId, boughtCount: 0, isFromHistory: true};
        suggestionsByKey.set(key, suggestion);
      }
      if (checked) {
        boughtSuggestions.add(suggestion);
      }
    }
    for (const suggestion of boughtSuggestions) {
      suggestion.boughtCount += 1;
    }
  }
  return suggestionsByKey;
}

function indexSuggestions(
  suggestions: ItemSuggestion[],
): TextSearch<ItemSuggestion> {
  return createTextSearch(suggestions, ({name}) => name);
}

const getCatalogSearch = createLazyGetter(() =>
  indexSuggestions(listCatalogSuggestions()),
);

/**
 * Returns the first `limit` distinct items in `matches`. A catalog item that
 * is also in `historyByKey` is replaced by its entry there.
 */
function takeDistinct(
  matches: ItemSuggestion[],
  historyByKey: Map<string, ItemSuggestion>,
  limit: number,
): ItemSuggestion[] {
  const suggestions = new Set<ItemSuggestion>();
  for (const match of matches) {
    if (suggestions.size >= limit) {
      break;
    }
    suggestions.add(historyByKey.get(getItemNameKey(match.name)) ?? match);
  }
  return [...suggestions];
}

/**
 * Returns a search of the items in `trips` (newest first), most bought first,
 * and then of the catalog. Prefix matches come first; fuzzy matches follow
 * when those are too few. The first search builds the index.
 */
export function createItemSuggester(
  trips: Trip[],
): (query: string, limit: number) => ItemSuggestion[] {
  const getHistoryByKey = createLazyGetter(() =>
    collectHistorySuggestions(trips),
  );
  const getSearches = createLazyGetter(() => {
    const history = [...getHistoryByKey().values()].sort(
      (first, second) => second.boughtCount - first.boughtCount,
    );
    return [indexSuggestions(history), getCatalogSearch()];
  });

  return (query, limit) => {
    const prefixMatches = takeDistinct(
      getSearches().flatMap(search => search.findPrefixMatches(query)),
      getHistoryByKey(),
      limit,
    );
    if (prefixMatches.length >= Math.min(limit, SUFFICIENT_MATCH_COUNT)) {
      return prefixMatches;
    }
    const fuzzyMatches = getSearches().flatMap(search =>
      search.findFuzzyMatches(query),
    );
    return takeDistinct(
      [...prefixMatches, ...fuzzyMatches],
      getHistoryByKey(),
      limit,
    );
  };
}
