import {parseItemText} from './parseItemText';

describe('parseItemText notes', () => {
  it.each([
    ['2 large onions, chopped', 'Onions', '2', 'large, chopped'],
    [
      '2 (14 oz) cans tomatoes, drained',
      'Tomatoes',
      '2 (14 oz) cans',
      'drained',
    ],
    ['3 cups peeled and diced turnip', 'Turnip', '3 cups', 'peeled and diced'],
    ['5 heaped tbsp cocoa', 'Cocoa', '5 tbsp', 'heaped'],
    ['1 cup fresh chopped dill', 'Fresh dill', '1 cup', 'chopped'],
    ['2 9-inch pie crusts', 'Pie crusts', '2', '9-inch'],
    ['3 pears thinly sliced', 'Pears', '3', 'thinly sliced'],
    ['juice of half a grapefruit', 'Grapefruit', '1/2', 'juice of'],
  ])('moves the size and preparation in %j', (text, name, quantity, note) => {
    expect(parseItemText(text)).toEqual([
      {name, quantity, note, selected: true},
    ]);
  });

  it.each([
    ['90g/3oz barley', '90g', '3oz'],
    ['1 cup (190 g) barley', '1 cup', '190 g'],
  ])('moves the unit conversion in %j', (text, quantity, note) => {
    expect(parseItemText(text)).toEqual([
      {name: 'Barley', quantity, note, selected: true},
    ]);
  });

  it.each([
    ['onion, chopped', 'Onion', 'chopped'],
    ['paprika to taste', 'Paprika', 'to taste'],
    ['milk - the blue one', 'Milk', 'the blue one'],
    ['milk (any brand)', 'Milk', 'any brand'],
    ['bread, whole wheat', 'Bread', 'whole wheat'],
    ['fish, cod or haddock', 'Fish', 'cod or haddock'],
    ['prunes, steeped in tea', 'Prunes', 'steeped in tea'],
    [
      'kale, ribs discarded and greens washed well',
      'Kale',
      'ribs discarded and greens washed well',
    ],
    ['pick up milk', 'Milk', 'pick up'],
    ['tea https://example.com/tea', 'Tea', 'https://example.com/tea'],
  ])('moves the remark in %j', (text, name, note) => {
    expect(parseItemText(text)).toEqual([{name, note, selected: true}]);
  });

  it.each(['milk (2) — organic', 'milk (2, organic)', 'milk x2 organic'])(
    'separates the quantity from the remark in %j',
    text => {
      expect(parseItemText(text)).toEqual([
        {name: 'Milk', quantity: '2', note: 'organic', selected: true},
      ]);
    },
  );

  it.each([
    ['Bread $2.49', '$2.49'],
    ['Bread - £1.20', '£1.20'],
    ['Bread 2,49 €', '2,49 €'],
    ['Bread ..... 2.49', '2.49'],
    ['$2.49 Bread', '$2.49'],
  ])('reads the price in %j as a note, not a quantity', (text, note) => {
    expect(parseItemText(text)).toEqual([
      {name: 'Bread', note, selected: true},
    ]);
  });

  it.each([
    'Sliced bread',
    'Ground beef',
    'Minced beef',
    'Diced tomatoes',
    'Shredded cheese',
    'Large eggs',
    'Toasted sesame oil',
    'Cold brew',
    'Boneless, skinless chicken thighs',
    'Salt and pepper',
  ])('keeps the product %j whole', name => {
    expect(parseItemText(name)).toEqual([{name, selected: true}]);
  });

  it.each([
    ['3 cans diced tomatoes', 'Diced tomatoes'],
    ['3 cups diced tomatoes', 'Tomatoes'],
  ])('decides from the unit of %j what is bought', (text, name) => {
    expect(parseItemText(text)).toMatchObject([{name}]);
  });

  it('returns an overlong name whole', () => {
    const name = 'Stone baked rye '.repeat(20).trim();

    expect(parseItemText(name)).toEqual([{name, selected: true}]);
  });
});
