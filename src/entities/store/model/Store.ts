import {array, boolean, number, object, string, type InferType} from 'yup';

import {categoryIdSchema} from '@/entities/category/model/Category';
import {timestampSchema} from '@/shared/lib/dates';
import {hexColorSchema} from '@/shared/lib/hexColorSchema';

export const STORE_LIMITS = {
  minSide: 10,
  maxSide: 120,
  maxAisleCount: 150,
  maxNameLength: 60,
  maxAisleNameLength: 30,
} as const;

const integerSchema = number().integer().required();

const pointSchema = object({x: integerSchema, y: integerSchema}).required();

export const aisleSchema = object({
  id: string().required(),
  storeId: string().required(),
  name: string().defined(),
  rect: pointSchema.shape({w: integerSchema.min(1), h: integerSchema.min(1)}),
  color: hexColorSchema,
  cold: boolean().required(),
  categoryIds: array(categoryIdSchema).required(),
});

/** The shape of a store. `validateStore` holds the rules of a usable one. */
export const storeSchema = object({
  id: string().required(),
  name: string().defined(),
  kind: string()
    .oneOf(['builtin', 'custom', 'imported'] as const)
    .required(),
  width: integerSchema.min(STORE_LIMITS.minSide).max(STORE_LIMITS.maxSide),
  height: integerSchema.min(STORE_LIMITS.minSide).max(STORE_LIMITS.maxSide),
  entrance: pointSchema,
  checkout: pointSchema,
  aisles: array(aisleSchema).required(),
  communityId: string(),
  updatedAt: timestampSchema.required(),
});

export const itemPlacementSchema = object({
  itemNameKey: string().required(),
  storeId: string().required(),
  aisleId: string().required(),
});

export type Aisle = InferType<typeof aisleSchema>;
export type Store = InferType<typeof storeSchema>;
export type ItemPlacement = InferType<typeof itemPlacementSchema>;
