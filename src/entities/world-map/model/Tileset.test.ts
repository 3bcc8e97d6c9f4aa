import {statSync} from 'node:fs';

import {doRectsOverlap} from '@/shared/lib/geometry';

import {createDistanceRings} from './createDistanceRings';
import {createLayerPaths} from './createLayerPaths';
import {layOutMapLabels} from './layOutMapLabels';
import {getCamera, WORLD_REGION} from './projection';
import {loadTileset} from './Tileset';
import {describePosition, findVisibleTowns} from './towns';

const SIZE = {width: 390, height: 600};
const VIEWS = [
  ['BRAZIL', WORLD_REGION],
  ['Paris', {lat: 50, lon: 5, zoom: 3.2}],
  ['Chicago', {lat: 39, lon: -85, zoom: 5}],
  ['Yokohama', {lat: 35.6, lon: 139.75, zoom: 9.3}],
  ['Clerkenwell', {lat: 51.526, lon: -0.095, zoom: 13}],
  ['Suva', {lat: -17, lon: -179.5, zoom: 6}],
];

let tileset;

beforeAll(async () => {
  tileset = await loadTileset();
});

function getLabels(region, markers = []) {
  const camera = getCamera(region, SIZE);
  return layOutMapLabels({
    camera,
    size: SIZE,
    markers,
    rings: createDistanceRings(region, camera, SIZE),
    countries: tileset.countries,
    towns: findVisibleTowns(tileset, camera, SIZE),
  });
}

function getLandXCoordinates(region) {
  const {land} = createLayerPaths(tileset, getCamera(region, SIZE), SIZE);
  return [...land.matchAll(/[ML](\S+)/g)].map(([, x]) => Number(x));
}

it('takes at most 4 MB', () => {
  expect(
    statSync(require.resolve('./tiles.generated.json')).size,
  ).toBeLessThanOrEqual(4_000_000);
});

describe('land', () => {
  it('is absent from the open sea', () => {
    expect(getLandXCoordinates({lat: 30, lon: -45, zoom: 8})).toEqual([]);
  });

  it('is clipped to the map at the closest zoom', () => {
    const coordinates = getLandXCoordinates({lat: 48.86, lon: 2.35, zoom: 17});

    expect(new Set(coordinates.map(Math.abs))).toEqual(
      new Set([0, SIZE.width]),
    );
  });

  it('continues on both sides of the antimeridian', () => {
    const coordinates = getLandXCoordinates({lat: 67, lon: 180, zoom: 7});

    expect(Math.max(...coordinates) - Math.min(...coordinates)).toBe(
      SIZE.width,
    );
  });
});

describe('labels', () => {
  it.each(VIEWS)('include %s', (name, region) => {
    expect(getLabels(region).map(label => label.text)).toContain(name);
  });

  it.each(VIEWS)('do not collide around %s', (_name, region) => {
    const labels = getLabels(region);

    const collidingLabels = labels.filter(label =>
      labels.some(
        other => other !== label && doRectsOverlap(label.rect, other.rect),
      ),
    );
    expect(collidingLabels).toEqual([]);
  });

  it("move a city's name below a pin that covers it", () => {
    const london = {lat: 51.509, lon: -0.126};
    const pin = {...london, rect: {x: -22, y: -43, w: 44, h: 46}};

    const labels = getLabels({...london, zoom: 5}, [pin]);

    expect(
      labels.find(label => label.text === 'London').rect.y,
    ).toBeGreaterThan(SIZE.height / 2);
  });
});

it.each([
  [{lat: 51.5262, lon: -0.0951}, '690 m N of Barbican'],
  [{lat: 48.853, lon: 2.349}, 'Paris'],
  [{lat: 30, lon: -45}, undefined],
])('describes %j as %s', (position, expected) => {
  expect(describePosition(tileset, position)).toBe(expected);
});
