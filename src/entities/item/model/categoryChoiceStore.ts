import {array, object, string, type InferType} from 'yup';
import type {StoreApi} from 'zustand';

import {
  categoryIdSchema,
  type CategoryId,
} from '@/entities/category/model/Category';
import {createStoreContext} from '@/shared/lib/createStoreContext';
import {createPersistedStore} from '@/shared/storage/createPersistedStore';
import type {Persistence} from '@/shared/storage/Persistence';
import type {StoredFormat} from '@/shared/storage/StoredFormat';

import {getItemNameKey} from './getItemNameKey';

const categoryChoiceDataSchema = object({
  choices: array(
    object({itemNameKey: string().required(), categoryId: categoryIdSchema}),
  ).required(),
});

export type CategoryChoiceData = InferType<typeof categoryChoiceDataSchema>;

export const CATEGORY_CHOICES_FORMAT: StoredFormat<CategoryChoiceData> = {
  key: 'categoryChoices',
  schema: categoryChoiceDataSchema,
};

interface CategoryChoiceActions {
  rememberCategory(itemName: string, categoryId: CategoryId): void;
}

/** The category that the user last chose for each item name. */
export type CategoryChoiceState = CategoryChoiceData & CategoryChoiceActions;

export function createCategoryChoiceStore(
  persistence: Persistence,
): Promise<StoreApi<CategoryChoiceState>> {
  return createPersistedStore(
    persistence,
    CATEGORY_CHOICES_FORMAT,
    {choices: []},
    (set, get): CategoryChoiceActions => ({
      rememberCategory(itemName, categoryId) {
        const itemNameKey = getItemNameKey(itemName);
        const otherChoices = get().choices.filter(
          choice => choice.itemNameKey !== itemNameKey,
        );
        set({choices: [...otherChoices, {itemNameKey, categoryId}]});
      },
    }),
  );
}

export const [
  CategoryChoiceStoreProvider,
  useCategoryChoiceStore,
  useCategoryChoiceStoreApi,
] = createStoreContext<CategoryChoiceState>('CategoryChoiceStore');
