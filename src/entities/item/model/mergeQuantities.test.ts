import {mergeQuantities} from './mergeQuantities';

describe('mergeQuantities', () => {
  it.each([
    ['2', '1', '3'],
    ['200 g', '300 grams', '500 g'],
    ['200g', '300 g', '500g'],
    ['1 L', '2 litres', '3 L'],
    ['1 tbsp.', '2 tablespoons', '3 tbsp.'],
    ['2 л', '1 л', '3 л'],
    ['2 (14 oz) cans', '1 (14 oz) can', '3 (14 oz) cans'],
    ['500 g + 1 cup', '100 g', '600 g + 1 cup'],
  ])('sums %j and %j, which have one unit', (existing, added, expected) => {
    expect(mergeQuantities(existing, added)).toBe(expected);
  });

  it.each([
    ['1 cup', '1 cup', '2 cups'],
    ['1 loaf', '1 loaf', '2 loaves'],
    ['1/2 cup', '1/2 cup', '1 cup'],
    ['1 keg', '2 kegs', '3 kegs'],
  ])('inflects the unit of %j plus %j', (existing, added, expected) => {
    expect(mergeQuantities(existing, added)).toBe(expected);
  });

  it.each([
    ['0.1 kg', '0.2 kg', '0.3 kg'],
    ['0,5 l', '1 l', '1,5 l'],
    ['½ tsp', '1 1/4 tsp', '1 3/4 tsp'],
  ])('keeps the notation of %j plus %j', (existing, added, expected) => {
    expect(mergeQuantities(existing, added)).toBe(expected);
  });

  it.each([
    ['500 g', '1 cup'],
    ['1 T', '1 t'],
    ['2', '1 bag'],
    ['2-3', '1'],
    ['1,000 g', '5 g'],
    ['1 (14 oz) can', '1 (28 oz) can'],
    ['a few', '2'],
  ])('joins %j and %j, which cannot be summed', (existing, added) => {
    expect(mergeQuantities(existing, added)).toBe(`${existing} + ${added}`);
  });

  it.each([
    ['2', undefined],
    [undefined, '2'],
  ])('keeps the only quantity of %j and %j', (existing, added) => {
    expect(mergeQuantities(existing, added)).toBe('2');
  });
});
