import {CORNER_FRESH} from '@dev/scenarios/sampleStores';

import {suggestAisleName} from './createAisle';

it.each([
  [[], 'A1'],
  [['Produce', 'Deli 2'], 'A1'],
  [['A10', 'A9'], 'A11'],
  [['301', '302'], '303'],
  [['Aisle 7'], 'Aisle 8'],
])('after %j suggests %s', (names, expected) => {
  const aisles = names.map(name => ({...CORNER_FRESH.aisles[0], name}));

  expect(suggestAisleName({...CORNER_FRESH, aisles})).toBe(expected);
});
