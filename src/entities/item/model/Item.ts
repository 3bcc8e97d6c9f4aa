import {array, boolean, object, string, type InferType} from 'yup';

import {categoryIdSchema} from '@/entities/category/model/Category';
import {timestampSchema} from '@/shared/lib/dates';

export const ITEM_LIMITS = {name: 60, quantity: 40, note: 200} as const;

export const itemSchema = object({
  id: string().required(),
  listId: string().required(),
  name: string().required(),
  categoryId: categoryIdSchema,
  quantity: string(),
  note: string(),
  /** Names of the meals that the item was added for. */
  mealNames: array(string().required()),
  checked: boolean().required(),
  addedAt: timestampSchema.required(),
  source: string()
    .oneOf(['manual', 'history', 'staple', 'recipe', 'photo', 'text'] as const)
    .required(),
});

export type Item = InferType<typeof itemSchema>;

/** The fields of an item that checking it leaves unchanged. */
export type ItemDetails = Omit<Item, 'checked'>;

export type NewItem = Omit<ItemDetails, 'id' | 'listId' | 'addedAt'>;

export type ItemEdits = Pick<Item, 'name' | 'categoryId' | 'quantity' | 'note'>;
