import {
  getMapSize,
  layOutAisleLabel,
  layOutEndpoints,
  type LabelAlignment,
} from '@/entities/store/model/mapLabels';
import type {Store} from '@/entities/store/model/Store';
import {
  centerRectWithin,
  doRectsOverlap,
  getCellCenter,
  getRectCenter,
  scaleRect,
  type Rect,
  type Size,
} from '@/shared/lib/geometry';

import type {ListRoute} from './createListRoute';

const MARKER_SIZE = {w: 20, h: 20};
const MAX_MARKER_COVERAGE = 0.2;

const AXIS_OFFSETS = [0, 4, -4, 10, -10, 20, -20, 28, -28];

/** Offsets in dp, nearest first, that a marker tries when its stop is covered. */
const MARKER_OFFSETS = AXIS_OFFSETS.flatMap(x =>
  AXIS_OFFSETS.map(y => ({x, y})),
).sort(
  (first, second) =>
    Math.hypot(first.x, first.y) - Math.hypot(second.x, second.y),
);

/** Whether a marker for each stop would hide the map beneath. */
export function isMapCrowded(
  stopCount: number,
  {width, height}: Size,
): boolean {
  return (
    stopCount * MARKER_SIZE.w * MARKER_SIZE.h >
    MAX_MARKER_COVERAGE * width * height
  );
}

/** Returns the bounds of all the text that a `StoreDrawing` shows. */
export function getLabelBounds(
  store: Store,
  cellSize: number,
  labelAlignment?: LabelAlignment,
): Rect[] {
  return [
    ...store.aisles.flatMap(
      aisle => layOutAisleLabel(aisle, cellSize, labelAlignment)?.bounds ?? [],
    ),
    ...Object.values(layOutEndpoints(store, cellSize)),
  ];
}

/**
 * Returns each stop's rectangle, clear of the labels and of other markers, or
 * `undefined` for a stop that has no free position at `cellSize`.
 */
export function layOutStopMarkers(
  store: Store,
  {stops, path}: ListRoute,
  cellSize: number,
  labelAlignment?: LabelAlignment,
): (Rect | undefined)[] {
  const mapSize = getMapSize(store, cellSize);
  if (isMapCrowded(stops.length, mapSize)) {
    return stops.map(() => undefined);
  }
  const obstacles = getLabelBounds(store, cellSize, labelAlignment);

  return stops.map(({aisle, pathIndex}) => {
    const center =
      path.length > 0
        ? getCellCenter(path[pathIndex], cellSize)
        : getRectCenter(scaleRect(aisle.rect, cellSize));
    const rect = MARKER_OFFSETS.map(({x, y}) =>
      centerRectWithin(
        {x: center.x + x, y: center.y + y},
        MARKER_SIZE,
        mapSize,
      ),
    ).find(
      candidate =>
        !obstacles.some(obstacle => doRectsOverlap(candidate, obstacle)),
    );
    if (rect) {
      obstacles.push(rect);
    }
    return rect;
  });
}
