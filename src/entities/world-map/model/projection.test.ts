import * as fc from 'fast-check';

import {isWithinBounds} from '@/shared/lib/geography';

import {
  getCamera,
  getRegion,
  getRoundDistance,
  getScreenPoint,
  getVisibleBounds,
  MAX_ZOOM,
  panCamera,
  projectPoint,
  WORLD_REGION,
  zoomCamera,
} from './projection';

const SIZE = {width: 390, height: 600};
const LONDON = {lat: 51.5, lon: -0.12, zoom: 12};

const createRange = (min, max) => fc.double({min, max, noNaN: true});
const regionArbitrary = fc.record({
  lat: createRange(-85, 85),
  lon: createRange(-180, 180),
  zoom: createRange(0, MAX_ZOOM),
});

describe('getVisibleBounds', () => {
  it('covers the whole world at full zoom-out', () => {
    expect(getVisibleBounds(WORLD_REGION, SIZE)).toEqual({
      minLat: -90,
      minLon: -180,
      maxLat: 90,
      maxLon: 180,
    });
  });

  it('wraps its eastern edge across the antimeridian', () => {
    const bounds = getVisibleBounds(
      {lat: 0, lon: 170, zoom: 3},
      {width: 256, height: 256},
    );

    expect(bounds).toMatchObject({
      minLon: expect.closeTo(147.5),
      maxLon: expect.closeTo(-167.5),
    });
  });

  it('contains every point that is on screen', async () => {
    const offsetArbitrary = fc.record({
      x: createRange(-194, 194),
      y: createRange(-299, 299),
    });

    await fc.assert(
      fc.property(regionArbitrary, offsetArbitrary, (region, offset) => {
        const point = getRegion(panCamera(getCamera(region, SIZE), offset));

        expect(isWithinBounds(point, getVisibleBounds(region, SIZE))).toBe(
          true,
        );
      }),
      {seed: 2027, numRuns: 1000},
    );
  });

  it('stays within the ranges that the server accepts', async () => {
    await fc.assert(
      fc.property(regionArbitrary, region => {
        const {minLat, minLon, maxLat, maxLon} = getVisibleBounds(region, SIZE);

        expect(Math.max(-minLat, maxLat)).toBeLessThanOrEqual(90);
        expect(
          Math.max(Math.abs(minLon), Math.abs(maxLon)),
        ).toBeLessThanOrEqual(180);
      }),
      {seed: 2027, numRuns: 1000},
    );
  });
});

it('draws a point just across the antimeridian beside the center', () => {
  const camera = getCamera({lat: 0, lon: 179.5, zoom: 6}, SIZE);

  const {x} = getScreenPoint(projectPoint({lat: 0, lon: -179.5}), camera, SIZE);

  expect(x - SIZE.width / 2).toBeCloseTo(45.5, 1);
});

it('keeps the place under the fingers still while zooming', () => {
  const camera = getCamera(LONDON, SIZE);
  const worldPoint = projectPoint({lat: 51.52, lon: -0.15});
  const focus = getScreenPoint(worldPoint, camera, SIZE);

  const zoomedCamera = zoomCamera(camera, 1.7, focus, SIZE);

  expect(getScreenPoint(worldPoint, zoomedCamera, SIZE)).toEqual({
    x: expect.closeTo(focus.x),
    y: expect.closeTo(focus.y),
  });
});

it('chooses a round distance for the scale bar', () => {
  expect(getRoundDistance(getCamera(LONDON, SIZE), 96)).toEqual({
    meters: 2000,
    length: expect.closeTo(84, 0),
  });
});
