import {
  getMapSize,
  layOutAisleLabel,
  layOutEndpoints,
} from '@/entities/store/model/mapLabels';
import type {Store} from '@/entities/store/model/Store';
import {
  centerRectWithin,
  doRectsOverlap,
  getCellCenter,
  getRectCenter,
  scaleRect,
  type Rect,
} from '@/shared/lib/geometry';

import type {ListRoute} from './createListRoute';

const MARKER_SIZE = {w: 20, h: 20};

/** Offsets in dp, nearest first, that a marker tries when its stop is covered. */
const MARKER_OFFSETS = [0, 6, 12, 20].flatMap(distance => [
  {x: 0, y: distance},
  {x: 0, y: -distance},
  {x: distance, y: 0},
  {x: -distance, y: 0},
]);

/** Returns the bounds of all the text that a `StoreDrawing` shows. */
export function getLabelBounds(store: Store, cellSize: number): Rect[] {
  return [
    ...store.aisles.flatMap(
      aisle => layOutAisleLabel(aisle, cellSize)?.bounds ?? [],
    ),
    ...Object.values(layOutEndpoints(store, cellSize)),
  ];
}

/** Returns one rectangle per stop, clear of the labels and of each other. */
export function layOutStopMarkers(
  store: Store,
  {stops, path}: ListRoute,
  cellSize: number,
): Rect[] {
  const obstacles = getLabelBounds(store, cellSize);
  const mapSize = getMapSize(store, cellSize);

  return stops.map(({aisle, pathIndex}) => {
    const center =
      path.length > 0
        ? getCellCenter(path[pathIndex], cellSize)
        : getRectCenter(scaleRect(aisle.rect, cellSize));
    const candidates = MARKER_OFFSETS.map(({x, y}) =>
      centerRectWithin(
        {x: center.x + x, y: center.y + y},
        MARKER_SIZE,
        mapSize,
      ),
    );
    const rect =
      candidates.find(
        candidate =>
          !obstacles.some(obstacle => doRectsOverlap(candidate, obstacle)),
      ) ?? candidates[0];
    obstacles.push(rect);
    return rect;
  });
}
