import {inferCategoryId} from '@/entities/category/model/inferCategoryId';

import {parseItemFields} from './parseItemFields';

/** Tells whether the catalog recognises the name in `text`. */
export function isKnownItem(text: string): boolean {
  return inferCategoryId(parseItemFields(text).name) !== 'other';
}
