import {getItemNameKey} from '@/entities/item/model/getItemNameKey';

import {createAisleFinder} from './createAisleFinder';

const STORE = {
  id: 'branch',
  aisles: [
    {id: 'a10', name: 'A10', categoryIds: ['produce']},
    {id: 'a2', name: 'A2', categoryIds: ['produce']},
    {id: 'a1', name: 'A1', categoryIds: []},
  ],
};
const BANANAS = {name: 'bananas', categoryId: 'produce'};
const BANANA_PLACEMENT = {
  itemNameKey: getItemNameKey('Banana'),
  storeId: 'branch',
  aisleId: 'a1',
};

it('prefers the placement of the same name key to the category', () => {
  expect(createAisleFinder(STORE, [BANANA_PLACEMENT])(BANANAS).name).toBe('A1');
});

it('matches the first tagged aisle in natural name order', () => {
  expect(createAisleFinder(STORE, [])(BANANAS).name).toBe('A2');
});

it("ignores another store's placement", () => {
  expect(
    createAisleFinder(STORE, [{...BANANA_PLACEMENT, storeId: 'other'}])(BANANAS)
      .name,
  ).toBe('A2');
});
