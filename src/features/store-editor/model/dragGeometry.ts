import {
  clampNumber,
  type Point,
  type Rect,
  type Size,
} from '@/shared/lib/geometry';

import {clampRect} from './storeElements';

// Every function here is a worklet. Lengths are in cells unless stated.
const HANDLE_RADIUS_DP = 22;
const HIT_SLOP_DP = 8;

export interface DragTarget {
  id: string;
  rect: Rect;
  /** What the user sees and touches: an endpoint's pill is larger than its cell. */
  frame: Rect;
  color: string;
  isResizable: boolean;
}

export interface DragScene {
  /** Topmost first. */
  targets: DragTarget[];
  selectedId?: string;
  gridSize: Size;
  /** In dp. */
  cellSize: number;
}

/** A corner of a rectangle: 0 is the left or top edge, 1 the right or bottom. */
export const CORNERS: Point[] = [
  {x: 0, y: 0},
  {x: 1, y: 0},
  {x: 0, y: 1},
  {x: 1, y: 1},
];

export type Drag = {start: Point; gridSize: Size} & (
  | {kind: 'draw'; target?: undefined}
  | {kind: 'move'; target: DragTarget}
  | {kind: 'resize'; target: DragTarget; corner: Point}
);

function getDistanceToRect(point: Point, {x, y, w, h}: Rect): number {
  'worklet';
  return Math.hypot(
    point.x - clampNumber(point.x, x, x + w),
    point.y - clampNumber(point.y, y, y + h),
  );
}

/** A touch nearer the center than any corner moves even the smallest aisle. */
function findTouchedCorner(
  point: Point,
  {x, y, w, h}: Rect,
  radius: number,
): Point | undefined {
  'worklet';
  const getDistance = (anchor: Point): number =>
    Math.hypot(x + anchor.x * w - point.x, y + anchor.y * h - point.y);
  const corner = {
    x: point.x > x + w / 2 ? 1 : 0,
    y: point.y > y + h / 2 ? 1 : 0,
  };
  const maxDistance = Math.min(radius, getDistance({x: 0.5, y: 0.5}));
  return getDistance(corner) < maxDistance ? corner : undefined;
}

function findNearestTarget(
  point: Point,
  targets: DragTarget[],
  maxDistance: number,
): DragTarget | undefined {
  'worklet';
  let nearest: DragTarget | undefined;
  let nearestDistance = maxDistance;
  for (const target of targets) {
    const distance = getDistanceToRect(point, target.frame);
    if (distance < nearestDistance) {
      nearest = target;
      nearestDistance = distance;
    }
  }
  return nearest;
}

/**
 * Decides what a touch at `start` drags. While zoomed in only the selection
 * drags, so that the rest of the map can be panned without moving an aisle.
 */
export function beginDrag(
  {targets, selectedId, gridSize, cellSize}: DragScene,
  start: Point,
  isZoomedIn: boolean,
): Drag | undefined {
  'worklet';
  const selection = targets.filter(({id}) => id === selectedId);
  const [selected] = selection;
  const corner =
    selected?.isResizable &&
    findTouchedCorner(start, selected.rect, HANDLE_RADIUS_DP / cellSize);
  if (corner) {
    return {kind: 'resize', start, gridSize, target: selected, corner};
  }
  const target = findNearestTarget(
    start,
    isZoomedIn ? selection : selection.concat(targets),
    HIT_SLOP_DP / cellSize,
  );
  if (target) {
    return {kind: 'move', start, gridSize, target};
  }
  const floor = {x: 0, y: 0, w: gridSize.width, h: gridSize.height};
  const isOnFloor = getDistanceToRect(start, floor) === 0;
  return isOnFloor && !isZoomedIn ? {kind: 'draw', start, gridSize} : undefined;
}

/** Moves `corner` by `offset`, keeping at least one cell and staying in `bounds`. */
export function resizeRect(
  {x, y, w, h}: Rect,
  corner: Point,
  offset: Point,
  bounds: Size,
): Rect {
  'worklet';
  const left = corner.x ? x : clampNumber(x + offset.x, 0, x + w - 1);
  const top = corner.y ? y : clampNumber(y + offset.y, 0, y + h - 1);
  const right = corner.x
    ? clampNumber(x + w + offset.x, x + 1, bounds.width)
    : x + w;
  const bottom = corner.y
    ? clampNumber(y + h + offset.y, y + 1, bounds.height)
    : y + h;
  return {x: left, y: top, w: right - left, h: bottom - top};
}

export function moveRect(rect: Rect, offset: Point, bounds: Size): Rect {
  'worklet';
  return clampRect(
    {x: rect.x + offset.x, y: rect.y + offset.y, w: rect.w, h: rect.h},
    bounds,
  );
}

/** Returns the rectangle, snapped to cells, with the finger at `point`. */
export function getDraggedRect(drag: Drag, point: Point): Rect {
  'worklet';
  const {start, gridSize} = drag;
  if (drag.kind === 'draw') {
    const [first, last] = [start, point].map(({x, y}) =>
      clampRect({x: Math.floor(x), y: Math.floor(y), w: 1, h: 1}, gridSize),
    );
    return {
      x: Math.min(first.x, last.x),
      y: Math.min(first.y, last.y),
      w: Math.abs(last.x - first.x) + 1,
      h: Math.abs(last.y - first.y) + 1,
    };
  }
  const offset = {
    x: Math.round(point.x - start.x),
    y: Math.round(point.y - start.y),
  };
  return drag.kind === 'move'
    ? moveRect(drag.target.rect, offset, gridSize)
    : resizeRect(drag.target.rect, drag.corner, offset, gridSize);
}

/** Returns where the dragged element is shown when it occupies `rect`. */
export function getDraggedFrame(drag: Drag, rect: Rect): Rect {
  'worklet';
  if (!drag.target || drag.target.isResizable) {
    return rect;
  }
  const {w, h} = drag.target.frame;
  return clampRect(
    {x: rect.x + (1 - w) / 2, y: rect.y + (1 - h) / 2, w, h},
    drag.gridSize,
  );
}
