import {
  CATEGORIES,
  getCategory,
  type Category,
  type CategoryId,
} from '@/entities/category/model/Category';
import type {Aisle, Store} from '@/entities/store/model/Store';

type AisleTags = Pick<Aisle, 'cold' | 'categoryIds'>;

export function isColdByDefault(categoryIds: CategoryId[]): boolean {
  return categoryIds.some(id => getCategory(id).defaultCold);
}

/** The cold flag follows the categories unless the user has overridden it. */
export function toggleCategory(
  tags: AisleTags,
  categoryId: CategoryId,
): AisleTags {
  const categoryIds = tags.categoryIds.includes(categoryId)
    ? tags.categoryIds.filter(id => id !== categoryId)
    : [...tags.categoryIds, categoryId];
  const isOverridden = tags.cold !== isColdByDefault(tags.categoryIds);
  return {
    cold: isOverridden ? tags.cold : isColdByDefault(categoryIds),
    categoryIds,
  };
}

/** Other is omitted, because its items have no aisle in common. */
export function findUntaggedCategories(store: Store): Category[] {
  const taggedIds = new Set(store.aisles.flatMap(aisle => aisle.categoryIds));
  return CATEGORIES.filter(({id}) => id !== 'other' && !taggedIds.has(id));
}
