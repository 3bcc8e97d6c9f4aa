import {inferCategoryId} from '@/entities/category/model/inferCategoryId';
import {parseItemText} from '@/entities/item/model/parseItemText';

import recipes from './bundledRecipes.json';
import {searchBundledRecipes} from './searchBundledRecipes';

function searchTitles(query) {
  return searchBundledRecipes(query).map(({title}) => title);
}

describe('searchBundledRecipes', () => {
  it.each(['', '  '])(
    'returns every recipe for the blank query "%s"',
    query => {
      expect(searchBundledRecipes(query)).toEqual(recipes);
    },
  );

  it('lists title matches before ingredient matches', () => {
    expect(searchTitles('broccoli')).toEqual([
      'Beef and broccoli',
      'Vegetable stir-fry',
    ]);
  });

  it('matches words across the title and the ingredients', () => {
    expect(searchTitles('tacos cod')).toEqual(['Fish tacos']);
  });

  it.each([
    ['carbonarra', 'Spaghetti carbonara'],
    ['lasagne', 'Beef lasagna'],
    ['NICOISE', 'Niçoise salad'],
    ['safron', 'Seafood paella'],
  ])('answers "%s" with %s', (query, expectedTitle) => {
    expect(searchTitles(query)).toEqual([expectedTitle]);
  });

  it('returns nothing for an unknown word', () => {
    expect(searchTitles('xylophone')).toEqual([]);
  });
});

describe('the bundled recipes', () => {
  const ingredientLines = recipes.flatMap(({ingredients}) => ingredients);

  it('have at least 60 distinct titles', () => {
    expect(
      new Set(recipes.map(({title}) => title)).size,
    ).toBeGreaterThanOrEqual(60);
  });

  it('give one selected row with a quantity for each ingredient line', () => {
    const rowsByLine = ingredientLines.map(line => parseItemText(line));

    expect(rowsByLine).toEqual(
      ingredientLines.map(() => [
        expect.objectContaining({selected: true, quantity: expect.any(String)}),
      ]),
    );
  });

  it('have no ingredient in the Other category', () => {
    const rows = ingredientLines.flatMap(line => parseItemText(line));

    expect(rows.filter(({name}) => inferCategoryId(name) === 'other')).toEqual(
      [],
    );
  });
});
