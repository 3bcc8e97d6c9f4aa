import type {Point, Rect, Size} from '@/shared/lib/geometry';

import {
  computeDistanceField,
  createFloorGrid,
  findCheckoutCell,
  findEntranceCell,
  findStopCell,
  getCellPoint,
  hasFloor,
  tracePath,
} from './FloorGrid';

export interface RouteAisle {
  id: string;
  name: string;
  rect: Rect;
  cold: boolean;
}

export interface RouteLayout extends Size {
  entrance: Point;
  checkout: Point;
  aisles: RouteAisle[];
}

/** Node 0 is the entrance, node `i + 1` is aisle `i`, the last is the checkout. */
export interface WalkingGraph {
  /** Steps between each pair of nodes. */
  distances: number[][];
  /** Returns every cell walked through the nodes of `tour`. */
  traceTour(tour: number[]): Point[];
}

/** In a store with no floor, every distance is zero and every path is empty. */
export function createWalkingGraph(
  layout: RouteLayout,
  aisles: RouteAisle[],
): WalkingGraph {
  const grid = createFloorGrid(
    layout,
    layout.aisles.map(aisle => aisle.rect),
  );
  if (!hasFloor(grid)) {
    const zeros = new Array<number>(aisles.length + 2).fill(0);
    return {distances: zeros.map(() => zeros), traceTour: () => []};
  }

  const entranceCell = findEntranceCell(grid, layout.entrance);
  const entranceField = computeDistanceField(grid, entranceCell);
  const nodeCells = [
    entranceCell,
    ...aisles.map(aisle => findStopCell(grid, entranceField, aisle.rect)),
    findCheckoutCell(grid, entranceField, layout.checkout),
  ];
  const fields = [
    entranceField,
    ...nodeCells.slice(1).map(cell => computeDistanceField(grid, cell)),
  ];

  return {
    distances: fields.map(field => nodeCells.map(cell => field[cell])),
    traceTour(tour) {
      const walkedCells = tour
        .slice(1)
        .flatMap((node, index) =>
          tracePath(grid, fields[node], nodeCells[tour[index]]),
        );
      return [entranceCell, ...walkedCells].map(cell =>
        getCellPoint(grid, cell),
      );
    },
  };
}
