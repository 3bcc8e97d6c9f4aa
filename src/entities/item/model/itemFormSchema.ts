import {object, string, type InferType, type StringSchema} from 'yup';

import {categoryIdSchema} from '@/entities/category/model/Category';
import {normalizeText} from '@/shared/lib/text';

import {ITEM_LIMITS} from './Item';

function createTextSchema(
  field: keyof typeof ITEM_LIMITS,
): StringSchema<string> {
  const limit = ITEM_LIMITS[field];
  return string()
    .transform(normalizeText)
    .max(limit, `Keep the ${field} to ${limit} characters or fewer`)
    .defined();
}

/** The rules for every form in which a user types an item. */
export const itemFormSchema = object({
  name: createTextSchema('name').required('Enter a name'),
  quantity: createTextSchema('quantity'),
  note: createTextSchema('note'),
  categoryId: categoryIdSchema,
});

export type ItemFormValues = InferType<typeof itemFormSchema>;
