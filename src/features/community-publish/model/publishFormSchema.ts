import {
  boolean,
  mixed,
  object,
  string,
  type InferType,
  type StringSchema,
} from 'yup';

import {STORE_LIMITS} from '@/entities/store/model/Store';
import type {GeoPoint} from '@/shared/lib/geography';
import {normalizeText} from '@/shared/lib/text';
import type {Photo} from '@/shared/services/PhotoPicker';

/** `published` is the photo that the server already holds. */
export type PhotoChoice =
  | {kind: 'none'}
  | {kind: 'published'; uri: string}
  | ({kind: 'picked'} & Photo);

function createNameSchema(fieldName: string): StringSchema<string> {
  const limit = STORE_LIMITS.maxNameLength;
  return string()
    .transform(normalizeText)
    .required(`Enter the ${fieldName}`)
    .test(
      'codePointCount',
      `Keep the ${fieldName} to ${limit} characters or fewer`,
      name => [...name].length <= limit,
    );
}

export const publishFormSchema = object({
  storeName: createNameSchema('store name'),
  areaName: createNameSchema('area'),
  position: mixed<GeoPoint>().required("Set the store's position"),
  photo: mixed<PhotoChoice>().required(),
  acceptsGuidelines: boolean()
    .required()
    .oneOf([true], 'Accept the guidelines to publish'),
});

export type PublishFormValues = InferType<typeof publishFormSchema>;
