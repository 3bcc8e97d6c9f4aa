import {CATEGORY_IDS} from '@/entities/category/model/Category';
import {doRectsOverlap} from '@/shared/lib/geometry';

import {BUILTIN_STORES} from './builtins';
import {storeSchema} from './Store';
import {validateStore} from './validateStore';

describe.each(BUILTIN_STORES)('$name', store => {
  it('has the shape of a store', () => {
    expect(storeSchema.isValidSync(store, {strict: true})).toBe(true);
  });

  it('passes validation', () => {
    expect(validateStore(store)).toEqual([]);
  });

  it('has an aisle for every category but Other', () => {
    const taggedIds = store.aisles.flatMap(aisle => aisle.categoryIds);

    expect(CATEGORY_IDS.filter(id => !taggedIds.includes(id))).toEqual([
      'other',
    ]);
  });

  it.each(['entrance', 'checkout'])('has its %s on the floor', name => {
    expect(
      store.aisles.filter(aisle =>
        doRectsOverlap(aisle.rect, {...store[name], w: 1, h: 1}),
      ),
    ).toEqual([]);
  });
});
