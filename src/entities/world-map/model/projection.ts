import {
  EARTH_RADIUS_METERS,
  RADIANS_PER_DEGREE,
  type GeoBounds,
  type GeoPoint,
} from '@/shared/lib/geography';
import {clampNumber, type Point, type Size} from '@/shared/lib/geometry';

/** What a map is centered on. The world is 256 × 2^zoom dp wide. */
export interface MapRegion extends GeoPoint {
  zoom: number;
}

/** A region in Web Mercator coordinates, in which the world is a unit square. */
export interface Camera extends Point {
  zoom: number;
}

export const MAX_ZOOM = 17;
export const NEIGHBORHOOD_ZOOM = 13;
export const WORLD_REGION: MapRegion = {lat: 30, lon: 10, zoom: 0};

const WORLD_SIZE_AT_ZOOM_0 = 256;
/** Web Mercator reaches the edges of its square at this latitude. */
const MAX_LATITUDE = 85.051129;

export function getWorldSize(zoom: number): number {
  'worklet';
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

/** At the minimum zoom the world is exactly as wide as the map. */
export function clampZoom(zoom: number, size: Size): number {
  'worklet';
  const minZoom = Math.log2(size.width / WORLD_SIZE_AT_ZOOM_0);
  return clampNumber(zoom, minZoom, MAX_ZOOM);
}

/** Returns the shorter way around the world from `fromX` to `toX`. */
export function getWrappedOffset(fromX: number, toX: number): number {
  'worklet';
  return toX - fromX - Math.round(toX - fromX);
}

export function getScreenPoint(
  worldPoint: Point,
  camera: Camera,
  size: Size,
): Point {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: size.width / 2 + getWrappedOffset(camera.x, worldPoint.x) * worldSize,
    y: size.height / 2 + (worldPoint.y - camera.y) * worldSize,
  };
}

/** Drags the map by `offset` dp. */
export function panCamera(camera: Camera, offset: Point): Camera {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: camera.x - offset.x / worldSize,
    y: clampNumber(camera.y - offset.y / worldSize, 0, 1),
    zoom: camera.zoom,
  };
}

/** Changes the zoom while the place under `focus` stays under it. */
export function zoomCamera(
  camera: Camera,
  zoomChange: number,
  focus: Point,
  size: Size,
): Camera {
  'worklet';
  const x = focus.x - size.width / 2;
  const y = focus.y - size.height / 2;
  const focused = panCamera(camera, {x: -x, y: -y});
  const zoom = clampZoom(camera.zoom + zoomChange, size);
  return panCamera({x: focused.x, y: focused.y, zoom}, {x, y});
}

export function projectPoint({lat, lon}: GeoPoint): Point {
  const latRadians =
    clampNumber(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return {
    x: lon / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI),
  };
}

function unprojectPoint({x, y}: Point): GeoPoint {
  return {
    lat: Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS_PER_DEGREE,
    lon: getWrappedOffset(0.5, x) * 360,
  };
}

export function getCamera(region: MapRegion, size: Size): Camera {
  return {...projectPoint(region), zoom: clampZoom(region.zoom, size)};
}

export function getRegion(camera: Camera): MapRegion {
  return {...unprojectPoint(camera), zoom: camera.zoom};
}

/** Returns the ground distance that one dp covers at the center of the map. */
export function getMetersPerDp(camera: Camera): number {
  const latRadians = unprojectPoint(camera).lat * RADIANS_PER_DEGREE;
  const parallelLength =
    2 * Math.PI * EARTH_RADIUS_METERS * Math.cos(latRadians);
  return parallelLength / getWorldSize(camera.zoom);
}

/** Returns the corners of the map in world coordinates, which may pass 0 or 1. */
export function getVisibleCorners(camera: Camera, size: Size): [Point, Point] {
  const worldSize = getWorldSize(camera.zoom);
  const halfWidth = size.width / 2 / worldSize;
  const halfHeight = size.height / 2 / worldSize;
  return [
    {x: camera.x - halfWidth, y: camera.y - halfHeight},
    {x: camera.x + halfWidth, y: camera.y + halfHeight},
  ];
}

export function getVisibleBounds(region: MapRegion, size: Size): GeoBounds {
  const camera = getCamera(region, size);
  const [topLeft, bottomRight] = getVisibleCorners(camera, size);
  const northWest = unprojectPoint(topLeft);
  const southEast = unprojectPoint(bottomRight);
  // Within a dp of the whole world, rounding could make the two edges swap.
  const hasAllLongitudes = getWorldSize(camera.zoom) < size.width + 1;

  return {
    minLat: bottomRight.y >= 1 ? -90 : southEast.lat,
    maxLat: topLeft.y <= 0 ? 90 : northWest.lat,
    minLon: hasAllLongitudes ? -180 : northWest.lon,
    maxLon: hasAllLongitudes ? 180 : southEast.lon,
  };
}

/** Returns the longest distance of 1, 2 or 5 × 10^n meters within `maxLength` dp. */
export function getRoundDistance(
  camera: Camera,
  maxLength: number,
): {meters: number; length: number} {
  const metersPerDp = getMetersPerDp(camera);
  const maxMeters = maxLength * metersPerDp;
  const magnitude = 10 ** Math.floor(Math.log10(maxMeters));
  const digit = [5, 2].find(value => value * magnitude <= maxMeters) ?? 1;
  const meters = digit * magnitude;
  return {meters, length: meters / metersPerDp};
}
