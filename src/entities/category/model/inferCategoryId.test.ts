import * as fc from 'fast-check';

import {CATEGORY_IDS} from './Category';
import classificationTerms from './classificationTerms.json';
import {inferCategoryId} from './inferCategoryId';

const CASES_BY_BEHAVIOR = {
  'prefers the longest phrase': [
    ['organic peanut butter', 'condiments'],
    ['mint ice cream', 'frozen'],
    ['fiery ginger beer', 'beverages'],
    ['jumbo hot dogs', 'meat-seafood'],
  ],
  'follows the head noun': [
    ['rich chicken stock', 'canned'],
    ['banana milk', 'dairy-eggs'],
    ['coconut shampoo', 'personal-care'],
    ['large bag of apples', 'produce'],
  ],
  'skips a flavor after a product type': [
    ['Greek yogurt black cherry', 'dairy-eggs'],
    ['crisps sea salt', 'snacks'],
    ['hand soap lemon', 'personal-care'],
  ],
  'skips a tail': [
    ['crackers with black olives', 'snacks'],
    ['olives in brine', 'condiments'],
    ['milk for cereal', 'dairy-eggs'],
    ['tomatoes (for sauce)', 'produce'],
  ],
  'finds a product type at the end of a tail': [
    ['peach with honey yogurt', 'dairy-eggs'],
    ['leek with bacon soup', 'canned'],
  ],
  'reads a comma-inverted name': [
    ['Beans, green', 'produce'],
    ['Butter, peanut', 'condiments'],
    ['Milk, chocolate', 'dairy-eggs'],
    ['ACME, TORTILLA CHIPS, LIME', 'snacks'],
    ['APPLE VALLEY, ICE CREAM, COFFEE', 'frozen'],
  ],
  'applies a modifier': [
    ['frozen garden peas', 'frozen'],
    ['leeks (frozen)', 'frozen'],
    ['tinned apricots', 'canned'],
    ['canned okra', 'canned'],
    ['plums in light syrup', 'canned'],
    ['mackerel in tomato sauce', 'canned'],
    ['dried tarragon', 'baking-spices'],
    ['dried pears', 'snacks'],
    ['dried pinto beans', 'pasta-grains'],
    ['ground fennel', 'baking-spices'],
    ['pickled radishes', 'condiments'],
    ['battered haddock', 'frozen'],
    ['lemon cupcake kit', 'baking-spices'],
    ['baby bubble bath', 'baby'],
  ],
  'applies a modifier to an unknown noun': [
    ['frozen molokhia', 'frozen'],
    ['tinned molokhia', 'canned'],
    ['fresh molokhia', 'produce'],
  ],
  'ignores a modifier that does not change the aisle': [
    ['canned lager', 'alcohol'],
    ['ground venison', 'meat-seafood'],
    ['baby leeks', 'produce'],
  ],
  'ignores a negated word': [
    ['trout, never frozen', 'meat-seafood'],
    ['lemonade sugar-free', 'beverages'],
  ],
  'follows a word that says who the item is for': [
    ['puppy chicken and rice', 'pets'],
    ['biscuits for the dog', 'pets'],
    ['toddler apple snacks', 'baby'],
  ],
  'distinguishes a plural that is another product': [
    ['some peppers', 'produce'],
    ['some pepper', 'baking-spices'],
    ['strong mints', 'snacks'],
    ['garden mint', 'produce'],
  ],
  'accepts variant spellings': [
    ['  CREME\u00a0FRAICHE ', 'dairy-eggs'],
    ['mac ’n’ cheese', 'pasta-grains'],
    ['icecream', 'frozen'],
    ['brocolli', 'produce'],
    ['🥛 milk', 'dairy-eggs'],
  ],
};

describe.each(Object.entries(CASES_BY_BEHAVIOR))('%s', (_behavior, cases) => {
  it.each(cases)('infers "%s" as %s', (name, expectedCategoryId) => {
    expect(inferCategoryId(name)).toBe(expectedCategoryId);
  });
});

it.each(['', ' , ', 'xylophone', '牛奶', 'constructor', 'frozen'])(
  'returns other for "%s", which names no known item',
  name => {
    expect(inferCategoryId(name)).toBe('other');
  },
);

it('infers each classification term as its own category', () => {
  const misclassifiedPhrases = Object.values(classificationTerms)
    .flatMap(phrasesByCategoryId => Object.entries(phrasesByCategoryId))
    .flatMap(([categoryId, phrases]) =>
      phrases.filter(phrase => inferCategoryId(phrase) !== categoryId),
    );

  expect(misclassifiedPhrases).toEqual([]);
});

it('returns a category for any text', async () => {
  await fc.assert(
    fc.property(fc.string({unit: 'binary', maxLength: 400}), name => {
      expect(CATEGORY_IDS).toContain(inferCategoryId(name));
    }),
    {seed: 1},
  );
});
