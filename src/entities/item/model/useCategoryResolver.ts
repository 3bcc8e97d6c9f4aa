import {useCallback} from 'react';

import type {CategoryId} from '@/entities/category/model/Category';
import {inferCategoryId} from '@/entities/category/model/inferCategoryId';
import {memoizeByReference} from '@/shared/lib/memoizeByReference';

import {
  useCategoryChoiceStore,
  type CategoryChoiceData,
} from './categoryChoiceStore';
import {getItemNameKey} from './getItemNameKey';
import type {ItemText} from './ItemText';

type CategoryResolver = (
  item: ItemText & {categoryId?: CategoryId},
) => CategoryId;

const CAN_UNIT = /\b(?:can|tin)s?\b/i;
const FRESH_CATEGORY_IDS: CategoryId[] = ['produce', 'meat-seafood', 'frozen'];

const indexChoices = memoizeByReference(
  (choices: CategoryChoiceData['choices']) =>
    new Map(choices.map(choice => [choice.itemNameKey, choice.categoryId])),
);

/** Moves "2 cans tomatoes" out of Produce, but not "6 cans cola" out of Beverages. */
function adjustForPackaging(categoryId: CategoryId, quantity = ''): CategoryId {
  return FRESH_CATEGORY_IDS.includes(categoryId) && CAN_UNIT.test(quantity)
    ? 'canned'
    : categoryId;
}

/**
 * Returns a lookup of an item's category: the user's last choice for its name,
 * then the category that it already has, then the catalog's.
 */
export function useCategoryResolver(): CategoryResolver {
  const chosenIdsByNameKey = useCategoryChoiceStore(state =>
    indexChoices(state.choices),
  );

  return useCallback(
    ({name, quantity, categoryId}) =>
      chosenIdsByNameKey.get(getItemNameKey(name)) ??
      adjustForPackaging(categoryId ?? inferCategoryId(name), quantity),
    [chosenIdsByNameKey],
  );
}
