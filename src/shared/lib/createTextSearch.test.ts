import * as fc from 'fast-check';

import {createTextSearch} from './createTextSearch';

function createNameSearch(names) {
  return createTextSearch(names, name => name);
}

describe('findPrefixMatches', () => {
  it.each([
    ['MIL', 'Milk'],
    ['mil', 'Oat milk'],
    ['creme', 'Crème fraîche'],
    ['jalapeño', 'Jalapenos'],
    ['free', 'Gluten-free bread'],
    ['za’atar', "Za'atar"],
    ['  chi   br ', 'Chicken breasts'],
    ['paper toilet', 'Toilet paper'],
    ['bananas', 'Banana'],
    ['strawberry', 'Strawberries'],
    ['tomatos', 'Tomatoes'],
    ['2%', '2% milk'],
    ['мол', 'Молоко'],
    ['牛', '牛奶'],
  ])('matches "%s" to "%s"', (query, name) => {
    expect(createNameSearch([name, 'Soap']).findPrefixMatches(query)).toEqual([
      name,
    ]);
  });

  it('lists the equal text, then leading matches, then later-word matches', () => {
    const search = createNameSearch([
      'Frozen peas',
      'Peanuts',
      'Pears',
      'Peas',
    ]);

    expect(search.findPrefixMatches('pea')).toEqual([
      'Peas',
      'Peanuts',
      'Pears',
      'Frozen peas',
    ]);
  });

  it('does not match inside a word', () => {
    expect(
      createNameSearch(['Rice', 'Juice']).findPrefixMatches('ice'),
    ).toEqual([]);
  });

  it('requires every word of the query', () => {
    expect(
      createNameSearch(['Oat milk', 'Oat bran']).findPrefixMatches('oat m'),
    ).toEqual(['Oat milk']);
  });

  it.each(['(', '.*', '🥛'])(
    'finds nothing for "%s", which has no word',
    query => {
      expect(createNameSearch(['Milk']).findPrefixMatches(query)).toEqual([]);
    },
  );

  it('finds any name by its own text', async () => {
    await fc.assert(
      fc.property(fc.string({unit: 'grapheme'}), suffix => {
        const name = `a${suffix}`;

        expect(createNameSearch([name]).findPrefixMatches(name)).toEqual([
          name,
        ]);
      }),
      {seed: 1},
    );
  });
});

describe('findFuzzyMatches', () => {
  it.each([
    ['a missing letter', 'brocol', 'Broccoli'],
    ['an extra letter', 'bannana', 'Bananas'],
    ['a wrong letter', 'avacado', 'Avocados'],
    ['a wrong first letter', 'vutter', 'Butter'],
    ['swapped letters', 'mlik', 'Milk'],
    ['a missing space', 'icecr', 'Ice cream'],
    ['a typo in each word', 'chiken brest', 'Chicken breasts'],
    ['the end of a compound word', 'berries', 'Strawberries'],
  ])('accepts %s', (_description, query, name) => {
    expect(createNameSearch([name, 'Soap']).findFuzzyMatches(query)).toEqual([
      name,
    ]);
  });

  it('lists the closest spelling first', () => {
    const search = createNameSearch(['Chickpeas', 'Chicken']);

    expect(search.findFuzzyMatches('chickenn')[0]).toBe('Chicken');
  });

  it('does not correct a word of three letters', () => {
    expect(createNameSearch(['Ham']).findFuzzyMatches('hat')).toEqual([]);
  });
});
