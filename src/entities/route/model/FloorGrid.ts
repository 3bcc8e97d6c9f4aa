import {
  getCellCenter,
  getRectCenter,
  getSquaredDistance,
  type Point,
  type Rect,
  type Size,
} from '@/shared/lib/geometry';

const BLOCKED = -2;
const UNVISITED = -1;

/**
 * A store's cells in row-major order, inside a blocked border that makes bounds
 * checks unnecessary. A cell is identified by its index in `cells`.
 */
export interface FloorGrid {
  stride: number;
  cells: Int16Array;
}

/** Steps from one origin to each cell; negative where there is no path. */
export type DistanceField = Int16Array;

export function getCellIndex({stride}: FloorGrid, {x, y}: Point): number {
  return (y + 1) * stride + x + 1;
}

export function getCellPoint({stride}: FloorGrid, index: number): Point {
  return {x: (index % stride) - 1, y: Math.floor(index / stride) - 1};
}

function fillRect(grid: FloorGrid, rect: Rect, value: number): void {
  for (let y = rect.y; y < rect.y + rect.h; y++) {
    const start = getCellIndex(grid, {x: rect.x, y});
    grid.cells.fill(value, start, start + rect.w);
  }
}

export function createFloorGrid(
  {width, height}: Size,
  shelves: Rect[],
): FloorGrid {
  const stride = width + 2;
  const grid = {
    stride,
    cells: new Int16Array(stride * (height + 2)).fill(BLOCKED),
  };
  fillRect(grid, {x: 0, y: 0, w: width, h: height}, UNVISITED);
  shelves.forEach(shelf => fillRect(grid, shelf, BLOCKED));
  return grid;
}

/** Breadth-first search from the cell `origin`. */
export function computeDistanceField(
  {stride, cells}: FloorGrid,
  origin: number,
): DistanceField {
  const field = cells.slice();
  const queue = new Int16Array(cells.length);
  const offsets = [-stride, -1, 1, stride];
  let queueLength = 0;
  field[origin] = 0;
  queue[queueLength++] = origin;

  for (let head = 0; head < queueLength; head++) {
    const cell = queue[head];
    for (let direction = 0; direction < 4; direction++) {
      const neighbor = cell + offsets[direction];
      if (field[neighbor] === UNVISITED) {
        field[neighbor] = field[cell] + 1;
        queue[queueLength++] = neighbor;
      }
    }
  }
  return field;
}

/** Returns a shortest walk to the origin of `field`, excluding `start`. */
export function tracePath(
  {stride}: FloorGrid,
  field: DistanceField,
  start: number,
): number[] {
  const offsets = [-stride, stride, -1, 1];
  const path: number[] = [];
  let cell = start;
  let direction = 0;
  while (field[cell] > 0) {
    // Turning only when necessary draws straight lines instead of staircases.
    if (field[cell + offsets[direction]] === field[cell] - 1) {
      cell += offsets[direction];
      path.push(cell);
    } else {
      direction = (direction + 1) % offsets.length;
    }
  }
  return path;
}

/** Ties go to the lower index: smaller y, then smaller x. */
function findNearestCell(
  grid: FloorGrid,
  candidates: number[],
  target: Point,
): number {
  const measure = (cell: number): number =>
    getSquaredDistance(getCellCenter(getCellPoint(grid, cell)), target);
  return candidates.reduce((nearest, cell) =>
    (measure(cell) - measure(nearest) || cell - nearest) < 0 ? cell : nearest,
  );
}

/** Returns the usable cell nearest `target`: of `preferredCells`, else of all. */
function findUsableCell(
  grid: FloorGrid,
  target: Point,
  preferredCells: number[],
  isUsable: (cell: number) => boolean,
): number {
  const candidates = preferredCells.some(isUsable)
    ? preferredCells
    : [...grid.cells.keys()];
  return findNearestCell(grid, candidates.filter(isUsable), target);
}

export function hasFloor(grid: FloorGrid): boolean {
  return grid.cells.includes(UNVISITED);
}

export function findEntranceCell(grid: FloorGrid, entrance: Point): number {
  return findUsableCell(
    grid,
    getCellCenter(entrance),
    [getCellIndex(grid, entrance)],
    cell => grid.cells[cell] !== BLOCKED,
  );
}

export function findCheckoutCell(
  grid: FloorGrid,
  entranceField: DistanceField,
  checkout: Point,
): number {
  return findUsableCell(
    grid,
    getCellCenter(checkout),
    [getCellIndex(grid, checkout)],
    cell => entranceField[cell] >= 0,
  );
}

/** Returns the reachable cell beside `shelf` that is nearest its center. */
export function findStopCell(
  grid: FloorGrid,
  entranceField: DistanceField,
  shelf: Rect,
): number {
  const edgePoints: Point[] = [];
  for (let x = shelf.x; x < shelf.x + shelf.w; x++) {
    edgePoints.push({x, y: shelf.y - 1}, {x, y: shelf.y + shelf.h});
  }
  for (let y = shelf.y; y < shelf.y + shelf.h; y++) {
    edgePoints.push({x: shelf.x - 1, y}, {x: shelf.x + shelf.w, y});
  }
  const edgeCells = edgePoints.map(point => getCellIndex(grid, point));
  return findUsableCell(
    grid,
    getRectCenter(shelf),
    edgeCells,
    cell => entranceField[cell] >= 0,
  );
}
