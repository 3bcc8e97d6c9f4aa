import {createLazyGetter} from '@/shared/lib/createLazyGetter';
import {singularizeWord} from '@/shared/lib/singularizeWord';
import {splitSearchWords} from '@/shared/lib/splitSearchWords';

import {getCatalogNames} from './catalog';
import {CATEGORY_IDS, type CategoryId} from './Category';

const getIndex = createLazyGetter(
  () =>
    new Map(
      CATEGORY_IDS.flatMap(id =>
        getCatalogNames(id).map(name => [
          splitSearchWords(name).map(singularizeWord).join(' '),
          id,
        ]),
      ),
    ),
);

/** Returns the category of an item or product name, or `other`. */
export function inferCategoryId(name: string): CategoryId {
  const words = splitSearchWords(name).map(singularizeWord);
  for (let end = words.length; end > 0; end--) {
    for (let start = Math.max(0, end - 5); start < end; start++) {
      const categoryId = getIndex().get(words.slice(start, end).join(' '));
      if (categoryId) {
        return categoryId;
      }
    }
  }
  return 'other';
}
