import {useCallback} from 'react';

import type {CategoryId} from '@/entities/category/model/Category';
import {inferCategoryId} from '@/entities/category/model/inferCategoryId';
import {memoizeByReference} from '@/shared/lib/memoizeByReference';

import {
  useCategoryChoiceStore,
  type CategoryChoiceData,
} from './categoryChoiceStore';
import {getItemNameKey} from './getItemNameKey';

type CategoryResolver = (item: {
  name: string;
  categoryId?: CategoryId;
}) => CategoryId;

const indexChoices = memoizeByReference(
  (choices: CategoryChoiceData['choices']) =>
    new Map(choices.map(choice => [choice.itemNameKey, choice.categoryId])),
);

/**
 * Returns a lookup of an item's category: the user's last choice for its name,
 * then the category that it already has, then the catalog's.
 */
export function useCategoryResolver(): CategoryResolver {
  const chosenIdsByNameKey = useCategoryChoiceStore(state =>
    indexChoices(state.choices),
  );

  return useCallback(
    ({name, categoryId}) =>
      chosenIdsByNameKey.get(getItemNameKey(name)) ??
      categoryId ??
      inferCategoryId(name),
    [chosenIdsByNameKey],
  );
}
