import namesByCategoryId from './catalogNames.json';
import type {CategoryId} from './Category';

/** Returns a category's display-ready item names, the most common first. */
export function getCatalogNames(categoryId: CategoryId): string[] {
  return namesByCategoryId[categoryId];
}
