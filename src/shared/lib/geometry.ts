export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point {
  w: number;
  h: number;
}

export interface Size {
  width: number;
  height: number;
}

export function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function getRectCenter(rect: Rect): Point {
  return {x: rect.x + rect.w / 2, y: rect.y + rect.h / 2};
}

export function getCellCenter(cell: Point, cellSize: number = 1): Point {
  return {x: (cell.x + 0.5) * cellSize, y: (cell.y + 0.5) * cellSize};
}

export function getSquaredDistance(first: Point, second: Point): number {
  return (first.x - second.x) ** 2 + (first.y - second.y) ** 2;
}

export function scaleRect({x, y, w, h}: Rect, factor: number): Rect {
  return {x: x * factor, y: y * factor, w: w * factor, h: h * factor};
}

export function expandRect({x, y, w, h}: Rect, margin: Point): Rect {
  return {
    x: x - margin.x,
    y: y - margin.y,
    w: w + 2 * margin.x,
    h: h + 2 * margin.y,
  };
}

/** Returns a `w` by `h` rectangle as near to `center` as `bounds` allows. */
export function centerRectWithin(
  center: Point,
  {w, h}: Pick<Rect, 'w' | 'h'>,
  bounds: Size,
): Rect {
  return {
    x: clampNumber(center.x - w / 2, 0, bounds.width - w),
    y: clampNumber(center.y - h / 2, 0, bounds.height - h),
    w,
    h,
  };
}

/** Rectangles that only touch do not overlap. */
export function doRectsOverlap(first: Rect, second: Rect): boolean {
  return (
    first.x < second.x + second.w &&
    second.x < first.x + first.w &&
    first.y < second.y + second.h &&
    second.y < first.y + first.h
  );
}

export function isRectWithin(rect: Rect, bounds: Size): boolean {
  return (
    rect.x >= 0 &&
    rect.y >= 0 &&
    rect.x + rect.w <= bounds.width &&
    rect.y + rect.h <= bounds.height
  );
}
