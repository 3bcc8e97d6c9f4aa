import * as fc from 'fast-check';

import {extractRecipe} from './extractRecipe';

const RECIPE_NODE = {
  '@type': 'Recipe',
  name: 'Leek soup',
  recipeIngredient: ['3 leeks', '1 l stock'],
};
const RECIPE_JSON = JSON.stringify(RECIPE_NODE);
const EXPECTED_RECIPE = {
  title: 'Leek soup',
  ingredients: ['3 leeks', '1 l stock'],
};

function createScript(json) {
  return `<script type="application/ld+json">${json}</script>`;
}

function extractFromJson(value) {
  return extractRecipe(createScript(JSON.stringify(value)));
}

describe('extractRecipe', () => {
  it.each([
    ['at the top level', RECIPE_NODE],
    ['in an array', [{'@type': 'WebSite'}, RECIPE_NODE]],
    ['in a graph', {'@graph': [null, RECIPE_NODE]}],
    ['as the main entity', {'@type': 'WebPage', mainEntity: RECIPE_NODE}],
    ['with several types', {...RECIPE_NODE, '@type': ['Article', 'Recipe']}],
    ['typed by URL', {...RECIPE_NODE, '@type': 'https://schema.org/Recipe'}],
    ['after one with no ingredients', [{'@type': 'Recipe'}, RECIPE_NODE]],
    ['before another', [RECIPE_NODE, {...RECIPE_NODE, name: 'Stew'}]],
  ])('finds a recipe %s', (_, value) => {
    expect(extractFromJson(value)).toEqual(EXPECTED_RECIPE);
  });

  it.each([
    ['other JSON-LD', createScript('{"@type": "WebSite"}')],
    ['malformed JSON-LD', createScript('}{:')],
    ['a script that holds markup', '<script>write("<!-- <p>")</script>'],
    [
      'a commented-out recipe',
      `<!-- ${createScript(RECIPE_JSON.replace('Leek', 'Pea'))} -->`,
    ],
  ])('reads past %s', (_, markup) => {
    expect(extractRecipe(markup + createScript(RECIPE_JSON))).toEqual(
      EXPECTED_RECIPE,
    );
  });

  it.each([
    '<script type=application/ld+json>',
    "<SCRIPT id='a>b' TYPE='application/LD+JSON; charset=utf-8'>",
    '<script\ntype="application/ld&#x2B;json">',
  ])('accepts the opening tag %j', tag => {
    expect(extractRecipe(`${tag}${RECIPE_JSON}</script>`)).toEqual(
      EXPECTED_RECIPE,
    );
  });

  it.each([
    ['a raw line break in a string', RECIPE_JSON.replace('3 ', '3\r\n\t')],
    ['a trailing comma', RECIPE_JSON.replace(']', ',]')],
    ['a final semicolon', `${RECIPE_JSON};\n`],
    ['a CDATA wrapper', `//<![CDATA[\n${RECIPE_JSON}\n//]]>`],
  ])('repairs %s', (_, json) => {
    expect(extractRecipe(createScript(json))).toEqual(EXPECTED_RECIPE);
  });

  it.each([
    ['<a href="/leeks">3 leeks</a>', '3 leeks'],
    ['&lt;b&gt;3&lt;/b&gt;&nbsp;leeks', '3 leeks'],
    ['&amp;frac12; cup M&amp;amp;M&amp;#39;s', "½ cup M&M's"],
    ['1 cup milk (<2% fat)', '1 cup milk (<2% fat)'],
  ])('converts the ingredient %j to plain text', (ingredient, expected) => {
    const recipe = extractFromJson({
      ...RECIPE_NODE,
      recipeIngredient: [ingredient],
    });

    expect(recipe.ingredients).toEqual([expected]);
  });

  it.each([
    ['one string', '3 leeks<br>1 l stock'],
    ['several lines in one entry', ['3 leeks\n1 l stock']],
    ['nested arrays and blanks', [['3 leeks', ' '], null, ['1 l stock']]],
    ['an ItemList', {itemListElement: [{item: '3 leeks'}, '1 l stock']}],
    [
      'PropertyValues',
      [
        {value: 3, name: 'leeks'},
        {value: 1, unitText: 'l', name: 'stock'},
      ],
    ],
  ])('reads ingredients given as %s', (_, recipeIngredient) => {
    expect(extractFromJson({...RECIPE_NODE, recipeIngredient})).toEqual(
      EXPECTED_RECIPE,
    );
  });

  it.each([
    ['no JSON-LD', '<h1>Leek soup</h1>'],
    ['no recipe', createScript('{"@type": "Product", "ingredients": "oats"}')],
    ['no ingredients', createScript('{"@type": "Recipe", "name": "Soup"}')],
    ['a truncated script', createScript(RECIPE_JSON).slice(0, -20)],
    [
      'excessive nesting',
      createScript('['.repeat(50_000) + ']'.repeat(50_000)),
    ],
  ])('returns null for a page with %s', (_, html) => {
    expect(extractRecipe(html)).toBeNull();
  });

  it('accepts any JSON value as the name and the ingredients', async () => {
    await fc.assert(
      fc.property(fc.jsonValue(), fc.jsonValue(), (name, recipeIngredient) => {
        expect(() =>
          extractFromJson({...RECIPE_NODE, name, recipeIngredient}),
        ).not.toThrow();
      }),
      {seed: 4},
    );
  });
});
