import {createTrip} from '@dev/scenarios/sampleTrips';

import {createItemSuggester} from './createItemSuggester';

const LIMIT = 5;

function suggestNames(trips, query) {
  return createItemSuggester(trips)(query, LIMIT).map(({name}) => name);
}

describe('without history', () => {
  it('suggests a catalog item with its category', () => {
    expect(createItemSuggester([])('mil', 1)).toEqual([
      {
        name: 'Milk',
        categoryId: 'dairy-eggs',
        boughtCount: 0,
        isFromHistory: false,
      },
    ]);
  });

  it('prefers the common items of every category', () => {
    expect(suggestNames([], 'ch')).toEqual(
      expect.arrayContaining(['Chicken', 'Cheese', 'Chips']),
    );
  });

  it('returns no more than the limit', () => {
    expect(suggestNames([], 'c')).toHaveLength(LIMIT);
  });

  it.each([
    ['brocol', 'Broccoli'],
    ['creme', 'Crème fraîche'],
    ['tomatos', 'Tomatoes'],
    ['strawberry', 'Strawberries'],
    ['braed', 'Bread'],
  ])('answers "%s" with %s first', (query, expectedName) => {
    expect(suggestNames([], query)[0]).toBe(expectedName);
  });

  it('suggests nothing for an unknown word', () => {
    expect(suggestNames([], 'xylophone')).toEqual([]);
  });
});

describe('with history', () => {
  it('lists past items before catalog items', () => {
    const trips = [createTrip(1, ['Barista milk'])];

    expect(suggestNames(trips, 'mil').slice(0, 2)).toEqual([
      'Barista milk',
      'Milk',
    ]);
  });

  it('lists the most bought item first', () => {
    const trips = [createTrip(1, ['Millet', 'Milk']), createTrip(2, ['Milk'])];

    expect(suggestNames(trips, 'mil').slice(0, 2)).toEqual(['Milk', 'Millet']);
  });

  it('merges the spellings of an item under its latest name and category', () => {
    const trips = [
      createTrip(1, [], {
        items: [{name: 'Banana', categoryId: 'snacks', checked: true}],
      }),
      createTrip(2, ['BANANAS']),
    ];

    expect(createItemSuggester(trips)('banan', 1)).toEqual([
      {
        name: 'Banana',
        categoryId: 'snacks',
        boughtCount: 2,
        isFromHistory: true,
      },
    ]);
  });

  it.each(['cherr', 'cherri', 'cherries'])(
    'replaces the catalog item with the past item for "%s"',
    query => {
      const names = suggestNames([createTrip(1, ['Cherry'])], query);

      expect(names[0]).toBe('Cherry');
      expect(names).not.toContain('Cherries');
    },
  );

  it('counts two rows on one trip as one purchase', () => {
    const [suggestion] = createItemSuggester([createTrip(1, ['Milk', 'Milk'])])(
      'milk',
      1,
    );

    expect(suggestion.boughtCount).toBe(1);
  });

  it('suggests an item that was listed but never bought', () => {
    const trips = [
      createTrip(1, [], {
        items: [{name: 'Zaalouk', categoryId: 'deli', checked: false}],
      }),
    ];

    expect(createItemSuggester(trips)('zaal', 1)).toEqual([
      {
        name: 'Zaalouk',
        categoryId: 'deli',
        boughtCount: 0,
        isFromHistory: true,
      },
    ]);
  });

  it('finds a past item despite a typo', () => {
    expect(suggestNames([createTrip(1, ['Zaalouk'])], 'zalouk')).toEqual([
      'Zaalouk',
    ]);
  });

  it('lists a prefix match in the catalog before a fuzzy match in history', () => {
    expect(suggestNames([createTrip(1, ['Kefta'])], 'kefi')).toEqual([
      'Kefir',
      'Kefta',
    ]);
  });

  it('adds no fuzzy match when the prefix matches are enough', () => {
    expect(suggestNames([createTrip(1, ['Beef'])], 'beer')).not.toContain(
      'Beef',
    );
  });
});
