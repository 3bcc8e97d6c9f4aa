import {getItemNameKey} from '@/entities/item/model/getItemNameKey';
import {ITEM_LIMITS} from '@/entities/item/model/Item';
import {groupBy} from '@/shared/lib/groupBy';
import {capitalizeFirstLetter, normalizeText} from '@/shared/lib/text';

import {getCatalogNames} from './catalog';
import {CATEGORY_IDS} from './Category';
import {inferCategoryId} from './inferCategoryId';

const names = CATEGORY_IDS.flatMap(getCatalogNames);

it('has at least 2,000 names', () => {
  expect(names.length).toBeGreaterThanOrEqual(2000);
});

it('has one name for each item name key', () => {
  const nameGroups = [...groupBy(names, getItemNameKey).values()];

  expect(nameGroups.filter(group => group.length > 1)).toEqual([]);
});

it('has names in the form that the list shows', () => {
  expect(
    names.filter(name => name !== capitalizeFirstLetter(normalizeText(name))),
  ).toEqual([]);
});

it('has no name over the length limit', () => {
  expect(names.filter(name => name.length > ITEM_LIMITS.name)).toEqual([]);
});

it.each(CATEGORY_IDS)(
  'lists under %s only names that are inferred as it',
  categoryId => {
    expect(
      getCatalogNames(categoryId).filter(
        name => inferCategoryId(name) !== categoryId,
      ),
    ).toEqual([]);
  },
);
