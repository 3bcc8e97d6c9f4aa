import {validateStore} from '@/entities/store/model/validateStore';
import {CORNER_FRESH} from '@dev/scenarios/sampleStores';

import {createAisleRow} from './createAisleRow';
import {appendAisles, createBlankStore, resizeStore} from './storeEdits';

const BLANK_STORE = {...createBlankStore(new Date(0)), name: 'Blank'};

function createRow(count, options = {}, store = BLANK_STORE) {
  return createAisleRow(store, {
    count,
    firstName: 'A1',
    isHorizontal: false,
    isReversed: false,
    ...options,
  });
}

it('numbers and spaces the aisles from left to right', () => {
  expect(createRow(3).map(({name, rect}) => [name, rect.x])).toEqual([
    ['A1', 14],
    ['A2', 19],
    ['A3', 24],
  ]);
});

it('numbers from right to left when reversed', () => {
  const aisles = createRow(3, {isReversed: true});

  expect(aisles.map(aisle => aisle.rect.x)).toEqual([24, 19, 14]);
});

it('gives twelve aisles twelve colours', () => {
  expect(new Set(createRow(12).map(aisle => aisle.color)).size).toBe(12);
});

it('lays sideways aisles out from top to bottom', () => {
  const aisles = createRow(2, {isHorizontal: true});

  expect(aisles.map(aisle => aisle.rect)).toEqual([
    {x: 6, y: 19, w: 16, h: 3},
    {x: 6, y: 24, w: 16, h: 3},
  ]);
});

it.each([
  [10, 1],
  [11, 2],
  [20, 2],
  [30, 3],
])('fits %i aisles in %i rows', (count, expectedRowCount) => {
  const rowTops = new Set(createRow(count).map(aisle => aisle.rect.y));

  expect(rowTops.size).toBe(expectedRowCount);
});

it.each([
  [2, 10],
  [7, 20],
  [60, 41],
  [150, 120],
])('makes a valid store of %i aisles, %i cells a side', (count, side) => {
  const store = resizeStore(BLANK_STORE, {width: side, height: side});

  expect(
    validateStore(appendAisles(store, createRow(count, {}, store))),
  ).toEqual([]);
});

it('keeps a second row clear of the first', () => {
  const store = appendAisles(BLANK_STORE, createRow(10));

  expect(validateStore(appendAisles(store, createRow(8, {}, store)))).toEqual(
    [],
  );
});

it('returns nothing when the aisles do not fit', () => {
  expect(createRow(40, {}, CORNER_FRESH)).toBeUndefined();
});
