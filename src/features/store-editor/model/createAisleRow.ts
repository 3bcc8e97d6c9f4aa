import type {Aisle, Store} from '@/entities/store/model/Store';
import type {Rect} from '@/shared/lib/geometry';

import {
  createAisle,
  createAisleNames,
  getNextColor,
  STANDARD_AISLE_SIZE,
} from './createAisle';
import {
  createFreeCellMask,
  findLargestFreeRect,
  getFloorRect,
  getInteriorRect,
  WALKWAY_WIDTH,
} from './freeFloor';

// All lengths are in cells.
interface Spacing {
  thickness: number;
  gap: number;
}

const MIN_AISLE_LENGTH = 3;
const PREFERRED_SPACINGS: Spacing[] = [
  {thickness: STANDARD_AISLE_SIZE.w, gap: WALKWAY_WIDTH},
  {thickness: 2, gap: WALKWAY_WIDTH},
  {thickness: 2, gap: 1},
];
/** Too thin for a label until the map is zoomed, so it is the last resort. */
const MIN_SPACING: Spacing = {thickness: 1, gap: 1};

export interface AisleRowOptions {
  count: number;
  firstName: string;
  isHorizontal: boolean;
  /** Numbers the aisles from the last to the first in reading order. */
  isReversed: boolean;
}

interface RowLayout {
  rowCount: number;
  rects: Rect[];
}

function transposeRect({x, y, w, h}: Rect): Rect {
  return {x: y, y: x, w: h, h: w};
}

/** Lays vertical aisles out from the top of `area`, wrapping into equal rows. */
function layOutRows(
  area: Rect,
  count: number,
  {thickness, gap}: Spacing,
): RowLayout | undefined {
  const pitch = thickness + gap;
  const maxColumnCount = Math.floor((area.w + gap) / pitch);
  const rowCount = Math.ceil(count / maxColumnCount);
  const length = Math.min(
    STANDARD_AISLE_SIZE.h,
    Math.floor((area.h + WALKWAY_WIDTH) / rowCount) - WALKWAY_WIDTH,
  );
  if (length < MIN_AISLE_LENGTH) {
    return undefined;
  }
  const columnCount = Math.ceil(count / rowCount);
  const left = area.x + Math.floor((area.w + gap - columnCount * pitch) / 2);
  const rects = Array.from({length: count}, (_, index) => ({
    x: left + (index % columnCount) * pitch,
    y: area.y + Math.floor(index / columnCount) * (length + WALKWAY_WIDTH),
    w: thickness,
    h: length,
  }));
  return {rowCount, rects};
}

/** Prefers the fewest rows, then the widest spacing. */
function fitVerticalAisles(area: Rect, count: number): Rect[] | undefined {
  const [preferred] = PREFERRED_SPACINGS.flatMap(
    spacing => layOutRows(area, count, spacing) ?? [],
  ).sort((first, second) => first.rowCount - second.rowCount);
  return (preferred ?? layOutRows(area, count, MIN_SPACING))?.rects;
}

/**
 * Creates spaced, numbered and colored aisles on free floor, leaving the walls
 * to departments if it can. Returns `undefined` when they do not fit.
 */
export function createAisleRow(
  store: Store,
  {count, firstName, isHorizontal, isReversed}: AisleRowOptions,
): Aisle[] | undefined {
  const mask = createFreeCellMask(store, WALKWAY_WIDTH);

  function fitWithin(bounds: Rect): Rect[] | undefined {
    const area = findLargestFreeRect(mask, bounds);
    return isHorizontal
      ? fitVerticalAisles(transposeRect(area), count)?.map(transposeRect)
      : fitVerticalAisles(area, count);
  }

  const rects =
    fitWithin(getInteriorRect(store)) ?? fitWithin(getFloorRect(store));
  if (!rects) {
    return undefined;
  }
  return createAisleNames(store, firstName, count).map((name, index) =>
    createAisle(store, {
      name,
      rect: rects[isReversed ? count - 1 - index : index],
      color: getNextColor(store, index),
    }),
  );
}
