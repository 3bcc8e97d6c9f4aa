import {clampNumber, type Point, type Size} from '@/shared/lib/geometry';

/** How far the zoom buttons reach into a viewport's bottom right corner, in dp. */
export const ZOOM_CONTROL_SIZE = 44;

/** Where a map lies in its viewport at zoom 1. Lengths are in dp. */
export interface CanvasFit {
  viewportSize: Size;
  contentSize: Size;
  cellSize: number;
  center: Point;
}

/** Returns the largest map that lies beside or above the zoom button. */
export function fitGrid(gridSize: Size, viewportSize: Size): CanvasFit {
  const {width, height} = viewportSize;

  function fitWithin(area: Size): CanvasFit {
    const cellSize = Math.min(
      area.width / gridSize.width,
      area.height / gridSize.height,
    );
    const contentSize = {
      width: gridSize.width * cellSize,
      height: gridSize.height * cellSize,
    };
    const center = {
      x: Math.min(width / 2, area.width - contentSize.width / 2),
      y: Math.min(height / 2, area.height - contentSize.height / 2),
    };
    return {viewportSize, contentSize, cellSize, center};
  }

  const beside = fitWithin({width: width - ZOOM_CONTROL_SIZE, height});
  const above = fitWithin({width, height: height - ZOOM_CONTROL_SIZE});
  return beside.cellSize > above.cellSize ? beside : above;
}

/**
 * Limits the offset of a zoomed map from `fit.center`. The right and bottom
 * edges can travel past the zoom buttons.
 */
export function clampOffset(
  offset: Point,
  zoom: number,
  fit: CanvasFit,
): Point {
  'worklet';
  const clampAxis = (axis: keyof Point, dimension: keyof Size): number => {
    const halfLength = (fit.contentSize[dimension] * zoom) / 2;
    const farEdge = fit.viewportSize[dimension] - ZOOM_CONTROL_SIZE;
    return clampNumber(
      offset[axis],
      Math.min(0, farEdge - fit.center[axis] - halfLength),
      Math.max(0, halfLength - fit.center[axis]),
    );
  };
  return {x: clampAxis('x', 'width'), y: clampAxis('y', 'height')};
}

/** Converts a point of the viewport to fractional cells. */
export function convertToGridPoint(
  point: Point,
  offset: Point,
  zoom: number,
  {center, contentSize, cellSize}: CanvasFit,
): Point {
  'worklet';
  const x = (point.x - center.x - offset.x) / zoom + contentSize.width / 2;
  const y = (point.y - center.y - offset.y) / zoom + contentSize.height / 2;
  return {x: x / cellSize, y: y / cellSize};
}
