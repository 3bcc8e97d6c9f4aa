import {boolean, object, string, type InferType, type StringSchema} from 'yup';

import {
  aisleNameSchema,
  storeNameSchema,
} from '@/entities/store/model/nameSchemas';
import {aisleSchema, STORE_LIMITS} from '@/entities/store/model/Store';
import {normalizeText} from '@/shared/lib/text';

/** A whole number, held as the text of its field. */
function createIntegerSchema(min: number, max: number): StringSchema<string> {
  return string()
    .transform(text => normalizeText(text.normalize('NFKC')))
    .defined()
    .test(
      'integerInRange',
      `Enter a whole number from ${min} to ${max}`,
      text => /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max,
    );
}

const sideSchema = createIntegerSchema(
  STORE_LIMITS.minSide,
  STORE_LIMITS.maxSide,
);

export const storeFormSchema = object({
  name: storeNameSchema,
  width: sideSchema,
  height: sideSchema,
});

export const aisleFormSchema = aisleSchema
  .pick(['cold', 'categoryIds'])
  .shape({name: aisleNameSchema});

export const aisleRowFormSchema = object({
  count: createIntegerSchema(1, STORE_LIMITS.maxAisleCount),
  firstName: aisleNameSchema.matches(/\d$/, {
    message: 'End with a number, like A1',
    excludeEmptyString: true,
  }),
  isHorizontal: boolean().required(),
  isReversed: boolean().required(),
});

export type StoreFormValues = InferType<typeof storeFormSchema>;
export type AisleFormValues = InferType<typeof aisleFormSchema>;
export type AisleRowFormValues = InferType<typeof aisleRowFormSchema>;
