import {decode} from '@googlemaps/polyline-codec';

import {
  formatDistance,
  sortByDistance,
  type GeoPoint,
} from '@/shared/lib/geography';
import type {Point, Size} from '@/shared/lib/geometry';
import {memoizeByReference} from '@/shared/lib/memoizeByReference';

import {
  getMetersPerDp,
  getWorldSize,
  getWrappedOffset,
  MAX_ZOOM,
  projectPoint,
  type Camera,
} from './projection';
import {
  getActiveLevels,
  getVisibleTiles,
  type Tile,
  type Tileset,
} from './Tileset';

/** `x` and `y` are world coordinates. */
export interface Town extends GeoPoint, Point {
  name: string;
  population: number;
}

const TOWN_DECIMAL_PLACES = 3;
const NEAREST_TOWN_RADIUS_METERS = 50_000;
/** Closer than this to a town's center, a direction would say nothing useful. */
const TOWN_CENTER_RADIUS_METERS = 400;
const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

const decodeTowns = memoizeByReference(
  ({townNames = '', townPositions = '', townPopulations = ''}: Tile) => {
    const names = townNames.split('\n');
    const populations = townPopulations.split(' ');
    return decode(townPositions, TOWN_DECIMAL_PLACES).map(
      ([lat, lon], index): Town => {
        const {x, y} = projectPoint({lat, lon});
        const population = Number(populations[index]) * 1000;
        return {name: names[index], population, lat, lon, x, y};
      },
    );
  },
);

/** Returns the towns that are large enough for the zoom, most populous first. */
export function findVisibleTowns(
  tileset: Tileset,
  camera: Camera,
  size: Size,
): Town[] {
  const worldSize = getWorldSize(camera.zoom);
  const tiles = new Set(
    getActiveLevels(tileset, camera.zoom)
      .flatMap(level => getVisibleTiles(level, camera, size))
      .map(({tile}) => tile),
  );
  return [...tiles]
    .flatMap(decodeTowns)
    .filter(
      ({x, y}) =>
        Math.abs(y - camera.y) * worldSize <= size.height / 2 &&
        Math.abs(getWrappedOffset(camera.x, x)) * worldSize <= size.width / 2,
    )
    .sort((first, second) => second.population - first.population);
}

export function findNearestTown(
  tileset: Tileset,
  point: GeoPoint,
): (Town & {distanceMeters: number}) | undefined {
  const camera = {...projectPoint(point), zoom: MAX_ZOOM};
  const side = (2 * NEAREST_TOWN_RADIUS_METERS) / getMetersPerDp(camera);
  const towns = findVisibleTowns(tileset, camera, {width: side, height: side});
  return sortByDistance(towns, point).find(
    town => town.distanceMeters <= NEAREST_TOWN_RADIUS_METERS,
  );
}

/** Formats "1.2 km NE of Islington", or returns `undefined` far from any town. */
export function describePosition(
  tileset: Tileset,
  point: GeoPoint,
): string | undefined {
  const town = findNearestTown(tileset, point);
  if (!town || town.distanceMeters < TOWN_CENTER_RADIUS_METERS) {
    return town?.name;
  }
  // Mercator keeps angles, so the bearing can be read from the projection.
  const {x, y} = projectPoint(point);
  const turns =
    Math.atan2(getWrappedOffset(town.x, x), town.y - y) / (2 * Math.PI);
  const {length} = COMPASS_POINTS;
  const direction = COMPASS_POINTS[Math.round((turns + 1) * length) % length];
  return `${formatDistance(town.distanceMeters)} ${direction} of ${town.name}`;
}
