import {string, type StringSchema} from 'yup';

import {normalizeText} from '@/shared/lib/text';

import {STORE_LIMITS} from './Store';

/** Lengths are counted in code points, as `validateStore` counts them. */
export function createNameSchema(
  fieldName: string,
  maxLength: number = STORE_LIMITS.maxNameLength,
): StringSchema<string> {
  return string()
    .transform(normalizeText)
    .required(`Enter the ${fieldName}`)
    .test(
      'maxLength',
      `Keep the ${fieldName} to ${maxLength} characters or fewer`,
      name => [...name].length <= maxLength,
    );
}

export const storeNameSchema = createNameSchema('store name');

export const aisleNameSchema = createNameSchema(
  'aisle name',
  STORE_LIMITS.maxAisleNameLength,
);
