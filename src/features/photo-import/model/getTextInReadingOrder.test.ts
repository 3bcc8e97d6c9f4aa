import * as fc from 'fast-check';

import {getTextInReadingOrder} from './getTextInReadingOrder';

/** Converts a drawing of a page to lines, last first. Two spaces split a row. */
function createLines(rows, rowSpacing = 30) {
  return rows
    .flatMap((row, rowIndex) =>
      [...row.matchAll(/\S+(?: \S+)*/g)].map(({0: text, index}) => ({
        text,
        rect: {
          x: index * 10,
          y: rowIndex * rowSpacing,
          w: text.length * 10,
          h: 20,
        },
      })),
    )
    .reverse();
}

function readPage(page, rowSpacing) {
  const lines = createLines(page.split('\n'), rowSpacing);
  return getTextInReadingOrder(lines).split('\n');
}

it('reads one column from the top, whatever its indentation', () => {
  const page = `
    tea
          green
    rice`;

  expect(readPage(page)).toEqual(['tea', 'green', 'rice']);
});

it('reads each of several columns whole', () => {
  const page = `
    milk      rice      soap
    eggs     pasta      foil
              oats`;

  expect(readPage(page).join()).toBe('milk,eggs,rice,pasta,oats,soap,foil');
});

it('reads a title that spans the columns first', () => {
  const page = `
        Shopping list
    milk          rice
    eggs          oats`;

  expect(readPage(page).join()).toBe('Shopping list,milk,eggs,rice,oats');
});

it('keeps a long line in the column where it starts', () => {
  const page = `
    milk          rice
    extra virgin olive oil
    eggs          oats`;

  expect(readPage(page).join()).toBe(
    'milk,extra virgin olive oil,eggs,rice,oats',
  );
});

it('separates columns whose rows are not level', () => {
  const page = `
    milk
              rice
    eggs
              oats`;

  expect(readPage(page, 15)).toEqual(['milk', 'eggs', 'rice', 'oats']);
});

it('joins a column of quantities to the names after it', () => {
  const page = `
    200 g    flour          2   lemons
    1½ cups  milk           12  eggs`;

  expect(readPage(page).join()).toBe(
    '200 g flour,1½ cups milk,2 lemons,12 eggs',
  );
});

it('joins a column of prices to the names before it', () => {
  const page = `
    Bread          $2.49
    Milk           $1.10`;

  expect(readPage(page)).toEqual(['Bread $2.49', 'Milk $1.10']);
});

it('keeps every word of any layout', async () => {
  const coordinate = fc.nat(300);
  const line = fc.record({
    text: fc.constantFrom('milk', 'eggs', '2', '$1.10'),
    rect: fc.record({
      x: coordinate,
      y: coordinate,
      w: fc.nat(80),
      h: fc.nat(40),
    }),
  });

  await fc.assert(
    fc.property(fc.array(line, {minLength: 1, maxLength: 30}), lines => {
      const words = getTextInReadingOrder(lines).split(/\s/);

      expect(words.sort()).toEqual(lines.map(({text}) => text).sort());
    }),
    {seed: 1},
  );
});
