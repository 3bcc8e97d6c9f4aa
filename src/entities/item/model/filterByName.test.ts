import {filterByName} from './filterByName';

const STAPLES = [
  {name: 'Beef'},
  {name: 'Root beer'},
  {name: 'Beer'},
  {name: 'Broccoli'},
];

it.each(['', '  '])(
  'returns every candidate for the blank query "%s"',
  query => {
    expect(filterByName(STAPLES, query)).toEqual(STAPLES);
  },
);

it('returns only the prefix matches when there are some', () => {
  expect(filterByName(STAPLES, 'beer')).toEqual([
    {name: 'Beer'},
    {name: 'Root beer'},
  ]);
});

it('finds a misspelled name', () => {
  expect(filterByName(STAPLES, 'brocol')).toEqual([{name: 'Broccoli'}]);
});

it('returns nothing for an unrelated query', () => {
  expect(filterByName(STAPLES, 'shampoo')).toEqual([]);
});
