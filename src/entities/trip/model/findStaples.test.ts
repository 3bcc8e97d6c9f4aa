import {createTrip} from '@dev/scenarios/sampleTrips';

import {findStaples} from './findStaples';

function findStapleNames(itemNamesPerTrip, listedNameKeys = []) {
  const trips = itemNamesPerTrip.map((names, index) =>
    createTrip(index, names),
  );
  return findStaples(trips, new Set(listedNameKeys)).map(item => item.name);
}

it.each([
  ['3 of the last 5 trips', [['Bread'], [], ['Bread'], [], ['Bread']]],
  ['3 of 3 trips', [['Bread'], ['Bread'], ['Bread']]],
  ['3 trips under different spellings', [['Bread'], ['breads'], ['BREAD']]],
])('finds an item bought in %s', (_, itemNamesPerTrip) => {
  expect(findStapleNames(itemNamesPerTrip)).toEqual(['Bread']);
});

it.each([
  [
    'in 2 of the last 5 trips and a sixth',
    [['Bread'], ['Bread'], [], [], [], ['Bread']],
  ],
  ['3 times in 2 trips', [['Bread', 'Bread'], ['Bread']]],
])('skips an item bought %s', (_, itemNamesPerTrip) => {
  expect(findStapleNames(itemNamesPerTrip)).toEqual([]);
});

it('skips an item that is already listed', () => {
  expect(findStapleNames([['Bread'], ['Bread'], ['Bread']], ['bread'])).toEqual(
    [],
  );
});

it('skips an item that was left unchecked', () => {
  const items = [{name: 'Bread', categoryId: 'bakery', checked: false}];
  const trips = [1, 2, 3].map(daysAgo => createTrip(daysAgo, [], {items}));

  expect(findStaples(trips, new Set())).toEqual([]);
});
