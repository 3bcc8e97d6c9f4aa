import * as fc from 'fast-check';

import {doRectsOverlap, isRectWithin} from '@/shared/lib/geometry';

import {
  clampOffset,
  convertToGridPoint,
  fitGrid,
  ZOOM_CONTROL_SIZE,
} from './canvasFit';

const TOLERANCE = 1e-6;
const OPTIONS = {seed: 7, numRuns: 500};

const createSizeArbitrary = (min, max) =>
  fc.record({width: fc.integer({min, max}), height: fc.integer({min, max})});

const fitArbitrary = fc
  .tuple(createSizeArbitrary(10, 120), createSizeArbitrary(120, 900))
  .map(([gridSize, viewportSize]) => fitGrid(gridSize, viewportSize));

const zoomArbitrary = fc.double({min: 1.01, max: 8, noNaN: true});

function getMapRect({center, contentSize}, zoom = 1, offset = {x: 0, y: 0}) {
  const w = contentSize.width * zoom - TOLERANCE;
  const h = contentSize.height * zoom - TOLERANCE;
  return {x: center.x + offset.x - w / 2, y: center.y + offset.y - h / 2, w, h};
}

function getControlsRect({viewportSize}, buttonCount) {
  const w = ZOOM_CONTROL_SIZE;
  const h = ZOOM_CONTROL_SIZE * buttonCount;
  return {x: viewportSize.width - w, y: viewportSize.height - h, w, h};
}

it('shows the whole store at zoom 1', async () => {
  await fc.assert(
    fc.property(fitArbitrary, fit => {
      expect(isRectWithin(getMapRect(fit), fit.viewportSize)).toBe(true);
    }),
    OPTIONS,
  );
});

it('keeps the store clear of the zoom button at zoom 1', async () => {
  await fc.assert(
    fc.property(fitArbitrary, fit => {
      expect(doRectsOverlap(getMapRect(fit), getControlsRect(fit, 1))).toBe(
        false,
      );
    }),
    OPTIONS,
  );
});

it('lets a zoomed store pan out from under both zoom buttons', async () => {
  await fc.assert(
    fc.property(fitArbitrary, zoomArbitrary, (fit, zoom) => {
      const offset = clampOffset({x: -Infinity, y: -Infinity}, zoom, fit);

      expect(
        doRectsOverlap(getMapRect(fit, zoom, offset), getControlsRect(fit, 2)),
      ).toBe(false);
    }),
    OPTIONS,
  );
});

it('lets a zoomed store pan its top left corner into view', async () => {
  await fc.assert(
    fc.property(fitArbitrary, zoomArbitrary, (fit, zoom) => {
      const offset = clampOffset({x: Infinity, y: Infinity}, zoom, fit);

      const {x, y} = getMapRect(fit, zoom, offset);
      expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
    }),
    OPTIONS,
  );
});

it('finds the cell under a touch on a zoomed and panned store', () => {
  const fit = fitGrid({width: 30, height: 30}, {width: 300, height: 500});

  expect(
    convertToGridPoint({x: 150, y: 250}, {x: 100, y: -40}, 2, fit),
  ).toEqual({x: 10, y: 17});
});
