import {string, type StringSchema} from 'yup';

import {normalizeText} from '@/shared/lib/text';

import {STORE_LIMITS} from './Store';

/** Lengths are counted in code points, as `validateStore` counts them. */
function createNameSchema(maxLength: number): StringSchema<string> {
  return string()
    .transform(normalizeText)
    .required('Enter a name')
    .test(
      'maxLength',
      `Keep the name to ${maxLength} characters or fewer`,
      name => [...name].length <= maxLength,
    );
}

export const storeNameSchema = createNameSchema(STORE_LIMITS.maxNameLength);

export const aisleNameSchema = createNameSchema(
  STORE_LIMITS.maxAisleNameLength,
);
