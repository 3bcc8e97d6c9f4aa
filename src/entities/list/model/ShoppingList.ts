import {array, object, string, type InferType} from 'yup';

import {itemSchema} from '@/entities/item/model/Item';
import {ROUTE_STRATEGIES} from '@/entities/settings/model/Settings';
import {timestampSchema} from '@/shared/lib/dates';
import type {StoredFormat} from '@/shared/storage/StoredFormat';

export const MAX_LIST_ITEMS = 1000;

export const LIST_FULL_MESSAGE =
  'A list holds up to 1,000 items. Remove some to add more.';

const shoppingListSchema = object({
  id: string().required(),
  storeId: string(),
  state: string()
    .oneOf(['draft', 'active', 'finished'] as const)
    .required(),
  startedAt: timestampSchema,
  lastCheckedAt: timestampSchema,
  /** Set until the reminder's notification is cancelled or dismissed. */
  reminderAt: timestampSchema,
  /** Set while active, so that a lapse of Pro does not reorder the trip. */
  routeStrategy: string().oneOf(ROUTE_STRATEGIES),
});

export type ShoppingList = InferType<typeof shoppingListSchema>;

const listDataSchema = object({
  list: shoppingListSchema.required(),
  items: array(itemSchema).required(),
});

export type ListData = InferType<typeof listDataSchema>;

export const LIST_FORMAT: StoredFormat<ListData> = {
  key: 'list',
  schema: listDataSchema,
};
