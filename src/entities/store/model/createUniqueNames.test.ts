import {createUniqueNames} from './createUniqueNames';

it.each([
  ['A1', [], ['A1', 'A2', 'A3']],
  ['A1', ['a2 '], ['A1', 'A3', 'A4']],
  ['Aisle 08', [], ['Aisle 08', 'Aisle 09', 'Aisle 10']],
  ['99', [], ['99', '100', '101']],
  ['Dairy', ['Dairy'], ['Dairy 2', 'Dairy 3', 'Dairy 4']],
])('counts up from %s, skipping %j', (firstName, takenNames, expected) => {
  const existing = takenNames.map(name => ({name}));

  expect(
    createUniqueNames(firstName, existing, {maxLength: 30, count: 3}),
  ).toEqual(expected);
});

it('shortens a name to fit its number within the limit', () => {
  expect(
    createUniqueNames('Bakery', [{name: 'Bakery'}], {maxLength: 6}),
  ).toEqual(['Bake 2']);
});
