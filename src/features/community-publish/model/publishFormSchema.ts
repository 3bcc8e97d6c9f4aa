import {boolean, mixed, object, type InferType} from 'yup';

import {
  createNameSchema,
  storeNameSchema,
} from '@/entities/store/model/nameSchemas';
import type {GeoPoint} from '@/shared/lib/geography';
import type {Photo} from '@/shared/services/PhotoPicker';

/** `published` is the photo that the server already holds. */
export type PhotoChoice =
  | {kind: 'none'}
  | {kind: 'published'; uri: string}
  | ({kind: 'picked'} & Photo);

export const publishFormSchema = object({
  storeName: storeNameSchema,
  areaName: createNameSchema('area'),
  position: mixed<GeoPoint>().required("Set the store's position"),
  photo: mixed<PhotoChoice>().required(),
  acceptsGuidelines: boolean()
    .required()
    .oneOf([true], 'Accept the guidelines to publish'),
});

export type PublishFormValues = InferType<typeof publishFormSchema>;
