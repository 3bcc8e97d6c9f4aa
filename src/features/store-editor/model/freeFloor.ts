import type {Store} from '@/entities/store/model/Store';
import {
  getRectCenter,
  getSquaredDistance,
  type Point,
  type Rect,
  type Size,
} from '@/shared/lib/geometry';

import {getElements} from './storeElements';

// All lengths are in cells.
const MAX_DEPARTMENT_DEPTH = 4;
const ENDPOINT_CLEARANCE = 4;
export const WALKWAY_WIDTH = 2;

/** `mask[y][x]` is true where a new aisle may stand. */
export type FreeCellMask = boolean[][];

export function getFloorRect({width, height}: Size): Rect {
  return {x: 0, y: 0, w: width, h: height};
}

export function getDepartmentDepth({width, height}: Size): number {
  return Math.min(
    MAX_DEPARTMENT_DEPTH,
    Math.ceil(Math.min(width, height) / 10),
  );
}

/** Returns the floor inside the ring of wall departments and their walkway. */
export function getInteriorRect(size: Size): Rect {
  const inset = getDepartmentDepth(size) + WALKWAY_WIDTH;
  return {
    x: inset,
    y: inset,
    w: size.width - 2 * inset,
    h: size.height - 2 * inset,
  };
}

/** Keeps `aisleClearance` cells free around each aisle, and more at endpoints. */
export function createFreeCellMask(
  store: Store,
  aisleClearance: number,
): FreeCellMask {
  const mask = Array.from({length: store.height}, () =>
    new Array<boolean>(store.width).fill(true),
  );
  for (const {rect, aisle} of getElements(store)) {
    const clearance = aisle ? aisleClearance : ENDPOINT_CLEARANCE;
    const [left, top, right, bottom] = [
      rect.x - clearance,
      rect.y - clearance,
      rect.x + rect.w + clearance,
      rect.y + rect.h + clearance,
    ].map(edge => Math.max(0, edge));
    mask.slice(top, bottom).forEach(row => row.fill(false, left, right));
  }
  return mask;
}

export function isRectFree(mask: FreeCellMask, {x, y, w, h}: Rect): boolean {
  return mask.slice(y, y + h).every(row => row.slice(x, x + w).every(Boolean));
}

/** Lists every `w` by `h` rectangle inside `area`, in reading order. */
export function listRects(area: Rect, {w, h}: Pick<Rect, 'w' | 'h'>): Rect[] {
  const rects: Rect[] = [];
  for (let y = area.y; y + h <= area.y + area.h; y++) {
    for (let x = area.x; x + w <= area.x + area.w; x++) {
      rects.push({x, y, w, h});
    }
  }
  return rects;
}

export function findNearestFreeRect(
  mask: FreeCellMask,
  candidates: Rect[],
  target: Point,
): Rect | undefined {
  let nearest: Rect | undefined;
  let nearestDistance = Infinity;
  for (const rect of candidates) {
    const distance = getSquaredDistance(getRectCenter(rect), target);
    if (distance < nearestDistance && isRectFree(mask, rect)) {
      nearest = rect;
      nearestDistance = distance;
    }
  }
  return nearest;
}

/** Returns an empty rectangle when `area` has no free cell. */
export function findLargestFreeRect(mask: FreeCellMask, area: Rect): Rect {
  let largest = {...area, w: 0, h: 0};
  // Per column, the count of consecutive free cells that end at the current row.
  const runHeights = new Array<number>(area.x + area.w).fill(0);
  for (let bottom = area.y; bottom < area.y + area.h; bottom++) {
    for (let right = area.x; right < area.x + area.w; right++) {
      runHeights[right] = mask[bottom][right] ? runHeights[right] + 1 : 0;
      let h = runHeights[right];
      for (let x = right; x >= area.x && h > 0; x--) {
        h = Math.min(h, runHeights[x]);
        const w = right - x + 1;
        if (w * h > largest.w * largest.h) {
          largest = {x, y: bottom - h + 1, w, h};
        }
      }
    }
  }
  return largest;
}
