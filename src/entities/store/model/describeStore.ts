import {getCategory} from '@/entities/category/model/Category';
import {formatCount} from '@/shared/lib/text';

import type {Aisle, Store} from './Store';

const KIND_LABELS: Record<Store['kind'], string> = {
  builtin: 'Typical layout',
  custom: 'Your layout',
  imported: 'Community layout',
};

export function formatStoreSubtitle({kind, aisles}: Store): string {
  return `${KIND_LABELS[kind]} · ${formatCount(aisles.length, 'aisle')}`;
}

/** Lists the aisle's categories, omitting one that only repeats its name. */
export function formatAisleCategories({name, categoryIds}: Aisle): string {
  return categoryIds
    .map(id => getCategory(id).name)
    .filter(categoryName => categoryName !== name)
    .join(', ');
}
