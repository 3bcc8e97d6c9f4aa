import {AISLE_PALETTE} from '@/entities/store/model/aislePalette';
import {createUniqueNames} from '@/entities/store/model/createUniqueNames';
import {
  STORE_LIMITS,
  type Aisle,
  type Store,
} from '@/entities/store/model/Store';
import {createId} from '@/shared/lib/createId';
import {getRectCenter, type Rect} from '@/shared/lib/geometry';
import {compareNaturally} from '@/shared/lib/text';

import {
  createFreeCellMask,
  findNearestFreeRect,
  getFloorRect,
  getInteriorRect,
  isRectFree,
  listRects,
  WALKWAY_WIDTH,
} from './freeFloor';
import {clampRect} from './storeElements';

/** In cells. */
export const STANDARD_AISLE_SIZE = {w: 3, h: 16};

/** Matches "12", "A12" and "Aisle 12", but not a second department, "Deli 2". */
const NUMBERED_NAME = /^(aisle )?\p{L}?\d+$/iu;

type AisleFields = Pick<Aisle, 'name' | 'rect' | 'color'> & Partial<Aisle>;

export function createAisle(store: Store, fields: AisleFields): Aisle {
  return {
    cold: false,
    categoryIds: [],
    ...fields,
    id: createId(),
    storeId: store.id,
  };
}

export function createAisleNames(
  store: Store,
  firstName: string,
  count: number = 1,
): string[] {
  return createUniqueNames(firstName, store.aisles, {
    count,
    maxLength: STORE_LIMITS.maxAisleNameLength,
  });
}

/** Continues the store's own numbering, or starts at "A1". */
export function suggestAisleName(store: Store): string {
  const lastName = store.aisles
    .map(aisle => aisle.name)
    .filter(name => NUMBERED_NAME.test(name))
    .sort(compareNaturally)
    .at(-1);
  return createAisleNames(store, lastName ?? 'A1')[0];
}

/** Returns the palette color for the aisle added `offset` after the next one. */
export function getNextColor(store: Store, offset: number = 0): string {
  return AISLE_PALETTE[(store.aisles.length + offset) % AISLE_PALETTE.length]
    .color;
}

/** On a full floor `preferred` stands, and the user moves it off the overlap. */
export function moveToFreeFloor(store: Store, preferred: Rect): Rect {
  const rect = clampRect(preferred, store);
  return (
    findNearestFreeRect(
      createFreeCellMask(store, 1),
      listRects(getFloorRect(store), rect),
      getRectCenter(rect),
    ) ?? rect
  );
}

/** Creates the next numbered aisle, in the first free part of the interior. */
export function createNextAisle(store: Store): Aisle {
  const interior = getInteriorRect(store);
  const size = {
    w: STANDARD_AISLE_SIZE.w,
    h: Math.min(STANDARD_AISLE_SIZE.h, interior.h),
  };
  const mask = createFreeCellMask(store, WALKWAY_WIDTH);
  const rect =
    listRects(interior, size).find(candidate => isRectFree(mask, candidate)) ??
    moveToFreeFloor(store, {...interior, w: size.w, h: size.w});

  return createAisle(store, {
    name: suggestAisleName(store),
    color: getNextColor(store),
    rect,
  });
}

/** Creates a copy of `source` across the walkway on its long side. */
export function createAisleCopy(store: Store, source: Aisle): Aisle {
  const {rect} = source;
  const neighborRect =
    rect.h >= rect.w
      ? {...rect, x: rect.x + rect.w + WALKWAY_WIDTH}
      : {...rect, y: rect.y + rect.h + WALKWAY_WIDTH};

  return createAisle(store, {
    ...source,
    name: createAisleNames(store, source.name)[0],
    rect: moveToFreeFloor(store, neighborRect),
  });
}
