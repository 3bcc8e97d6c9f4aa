import {readFileSync} from 'node:fs';

import {foldCase, normalizeText} from '@/shared/lib/text';

import {validateStore} from './validateStore';

// The server's tests read the same file, so the two sets of rules stay equal.
const CASES = JSON.parse(
  readFileSync(
    `${__dirname}/../../../../server/tests/store_validation_cases.json`,
    'utf8',
  ),
);

/** Expands a case as the description in the JSON file specifies. */
function createStore({
  name = 'Corner Fresh',
  layout = {},
  aisleCount = 1,
  aisles = Array(aisleCount).fill({}),
}) {
  return {
    ...CASES.layoutDefaults,
    ...layout,
    name,
    aisles: aisles.map((overrides, index) => ({
      id: `aisle-${index}`,
      name: `A${index}`,
      rect: {x: index % 20, y: Math.floor(index / 20), w: 1, h: 1},
      ...CASES.aisleDefaults,
      ...overrides,
    })),
  };
}

describe('validateStore', () => {
  it.each(CASES.stores)('$title', testCase => {
    const codes = validateStore(createStore(testCase)).map(({code}) => code);

    expect(new Set(codes)).toEqual(new Set(testCase.problems));
  });

  it('names both aisles of an overlap and no other', () => {
    const rect = {x: 5, y: 5, w: 2, h: 2};
    const store = createStore({aisles: [{rect}, {}, {rect}]});

    expect(validateStore(store)).toEqual([
      {code: 'aislesOverlap', aisles: [store.aisles[0], store.aisles[2]]},
    ]);
  });

  it('names every aisle that shares a name', () => {
    const store = createStore({aisles: [{name: 'Deli'}, {}, {name: 'DELI'}]});

    expect(validateStore(store)).toEqual([
      {code: 'duplicateAisleName', aisles: [store.aisles[0], store.aisles[2]]},
    ]);
  });
});

describe('name comparison', () => {
  it.each(CASES.texts)('$title', ({text, normalized, folded}) => {
    expect(normalizeText(text)).toBe(normalized);
    expect(foldCase(text)).toBe(folded);
  });
});
