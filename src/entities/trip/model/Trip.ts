import {mixed, number, object, string, type InferType} from 'yup';

import {CATEGORY_IDS} from '@/entities/category/model/Category';
import type {Item} from '@/entities/item/model/Item';
import {timestampSchema} from '@/shared/lib/dates';

export type TripItem = Pick<
  Item,
  'name' | 'categoryId' | 'checked' | 'quantity'
>;

// A type guard, because an object schema per row is too slow for a long history.
function isTripItemArray(value: unknown): value is TripItem[] {
  return (
    Array.isArray(value) &&
    value.every(
      item =>
        typeof item?.name === 'string' &&
        item.name.trim() !== '' &&
        typeof item.checked === 'boolean' &&
        (item.quantity === undefined || typeof item.quantity === 'string') &&
        CATEGORY_IDS.includes(item.categoryId),
    )
  );
}

export const tripSchema = object({
  /** The id of the list that the trip finished. */
  id: string().required(),
  storeId: string().required(),
  storeName: string().required(),
  startedAt: timestampSchema.required(),
  endedAt: timestampSchema.required(),
  items: mixed(isTripItemArray).required(),
  receiptTotal: number().min(0),
});

export type Trip = InferType<typeof tripSchema>;

export function getBoughtItems(trip: Pick<Trip, 'items'>): TripItem[] {
  return trip.items.filter(item => item.checked);
}
