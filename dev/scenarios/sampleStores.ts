import {
  CATEGORIES,
  getCategory,
  type CategoryId,
} from '@/entities/category/model/Category';
import {AISLE_PALETTE} from '@/entities/store/model/aislePalette';
import type {Aisle, Store} from '@/entities/store/model/Store';

type AisleRow = [
  name: string,
  x: number,
  y: number,
  w: number,
  h: number,
  paletteIndex: number,
  ...categoryIds: CategoryId[],
];

function createAisle(
  storeId: string,
  [name, x, y, w, h, paletteIndex, ...categoryIds]: AisleRow,
): Aisle {
  return {
    id: `${storeId}-${name}`,
    storeId,
    name,
    rect: {x, y, w, h},
    color: AISLE_PALETTE[paletteIndex % AISLE_PALETTE.length].color,
    cold: categoryIds.some(id => getCategory(id).defaultCold),
    categoryIds,
  };
}

const CORNER_FRESH_AISLES: AisleRow[] = [
  ['Bakery', 0, 0, 10, 4, 2, 'bakery'],
  ['Meat', 11, 0, 11, 4, 0, 'meat-seafood', 'deli'],
  ['Dairy', 23, 0, 13, 4, 6, 'dairy-eggs'],
  ['Produce', 0, 9, 4, 15, 4, 'produce'],
  ['A1', 7, 7, 3, 15, 1, 'canned', 'condiments'],
  ['A2', 12, 7, 3, 15, 3, 'pasta-grains', 'baking-spices'],
  ['A3', 17, 7, 3, 15, 5, 'breakfast'],
  ['A4', 22, 7, 3, 15, 8, 'snacks', 'beverages'],
  ['A5', 27, 7, 3, 15, 9, 'household', 'personal-care'],
  ['Frozen', 32, 7, 4, 13, 7, 'frozen'],
];

export const CORNER_FRESH: Store = {
  id: 'corner-fresh',
  name: 'Corner Fresh',
  kind: 'custom',
  width: 36,
  height: 31,
  entrance: {x: 4, y: 30},
  checkout: {x: 22, y: 27},
  aisles: CORNER_FRESH_AISLES.map(row => createAisle('corner-fresh', row)),
  updatedAt: '2027-01-01T09:00:00.000Z',
};

/** Returns a store with `aisleCount` numbered aisles in equal rows. */
export function createGridStore(aisleCount: number): Store {
  const id = `grid-${aisleCount}`;
  const columnCount = Math.ceil(Math.sqrt(aisleCount * 2.5));
  const width = Math.max(10, columnCount * 5 + 3);
  const height = Math.ceil(aisleCount / columnCount) * 13 + 7;
  const categoryIds = CATEGORIES.map(category => category.id).filter(
    categoryId => categoryId !== 'other',
  );
  const aisles = Array.from({length: aisleCount}, (_, index) => {
    const x = 3 + (index % columnCount) * 5;
    const y = 2 + Math.floor(index / columnCount) * 13;
    return createAisle(id, [
      `A${index + 1}`,
      x,
      y,
      2,
      10,
      index,
      ...categoryIds.slice(index, index + 1),
    ]);
  });

  return {
    ...CORNER_FRESH,
    id,
    name: 'Ring Road Hypermarket',
    width,
    height,
    entrance: {x: 1, y: height - 1},
    checkout: {x: Math.floor(width / 2), y: height - 2},
    aisles,
  };
}
