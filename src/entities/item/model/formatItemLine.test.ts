import * as fc from 'fast-check';

import {capitalizeFirstLetter, normalizeText} from '@/shared/lib/text';

import {formatItemLine} from './formatItemLine';
import {parseItemText} from './parseItemText';

const RUN_OPTIONS = {seed: 4, numRuns: 500};

const NAMES = [
  'Onions',
  '2% milk',
  'Large eggs',
  'Large onions',
  'Salt, pepper',
  '7 Up',
  '3 bean mix',
  'Crème fraîche',
  '牛奶',
  '🍎',
  'Total',
  'Ingredients',
  'Method',
  'Snacks',
  'Dairy: milk',
  'Item, qty',
  'Tea (green)',
  'Tea — green',
  'Pie crust 9” (deep)',
  '“Good” coffee',
  'Bread $2.49',
  'Salt\\nutmeg',
  'https://example.com',
];
const QUANTITIES = [
  '3',
  '500 g + 1 cup',
  '2 (14 oz) cans',
  '0,5 l',
  '1½ cups',
  'two',
  'a few',
  'the big one',
  '2 – 3',
];
const NOTES = [
  'ripe',
  'large, chopped',
  'ripe; organic',
  '2',
  'a — b',
  '(any)',
];

function createFieldArbitrary(examples) {
  return fc.oneof(
    fc.constantFrom(...examples),
    fc.string().map(normalizeText).filter(Boolean),
  );
}

const itemArbitrary = fc.record(
  {
    name: createFieldArbitrary(NAMES).map(capitalizeFirstLetter),
    quantity: createFieldArbitrary(QUANTITIES),
    note: createFieldArbitrary(NOTES),
    checked: fc.boolean(),
  },
  {requiredKeys: ['name', 'checked']},
);

function getExpectedRow({checked, ...fields}) {
  return {...fields, selected: !checked};
}

describe('formatItemLine', () => {
  it.each([
    [{name: 'Onions'}, '☐ Onions'],
    [{name: 'Onions', quantity: '3', note: 'ripe'}, '☐ Onions (3) — ripe'],
    [{name: 'Onions', checked: true}, '☑ Onions'],
    [{name: '2% milk', quantity: '1 gal'}, '☐ 2% milk (1 gal)'],
    [{name: 'Large eggs', quantity: '12'}, '☐ Large eggs (12)'],
    [{name: 'Flour', quantity: '500 g + 1 cup'}, '☐ Flour (500 g + 1 cup)'],
    [{name: 'Corn', quantity: '2 (14 oz) cans'}, '☐ Corn (2 (14 oz) cans)'],
  ])('formats %j as %j', (item, expected) => {
    expect(formatItemLine({checked: false, ...item})).toBe(expected);
  });

  it('quotes a name that would import as two items', () => {
    expect(formatItemLine({name: 'Salt, pepper', checked: false})).toBe(
      '☐ “Salt, pepper”',
    );
  });

  it('writes a line that imports unchanged', async () => {
    await fc.assert(
      fc.property(itemArbitrary, item => {
        expect(parseItemText(formatItemLine(item))).toEqual([
          getExpectedRow(item),
        ]);
      }),
      RUN_OPTIONS,
    );
  });

  it('writes lines that import unchanged below a title and headings', async () => {
    const title = 'Shopping list · Corner Fresh';
    const groupArbitrary = fc.record({
      heading: fc.constantFrom(
        'Produce:',
        'A3:',
        'Unassigned:',
        'Ingredients:',
      ),
      items: fc.array(itemArbitrary, {minLength: 1, maxLength: 4}),
    });

    await fc.assert(
      fc.property(fc.array(groupArbitrary, {maxLength: 4}), groups => {
        const lines = groups.flatMap(({heading, items}) => [
          '',
          heading,
          ...items.map(formatItemLine),
        ]);

        expect(parseItemText([title, ...lines].join('\n'))).toEqual([
          {name: title, selected: false},
          ...groups.flatMap(({heading, items}) => [
            {name: heading, selected: false},
            ...items.map(getExpectedRow),
          ]),
        ]);
      }),
      RUN_OPTIONS,
    );
  });
});
