import {formatNumber} from './text';

export interface GeoPoint {
  lat: number;
  lon: number;
}

/** `minLon` exceeds `maxLon` when the bounds cross the antimeridian. */
export interface GeoBounds {
  minLat: number;
  minLon: number;
  maxLat: number;
  maxLon: number;
}

export const EARTH_RADIUS_METERS = 6_371_009;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceMeters(first: GeoPoint, second: GeoPoint): number {
  const firstLat = first.lat * RADIANS_PER_DEGREE;
  const secondLat = second.lat * RADIANS_PER_DEGREE;
  const lonDelta = (second.lon - first.lon) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin((secondLat - firstLat) / 2) ** 2 +
    Math.cos(firstLat) * Math.cos(secondLat) * Math.sin(lonDelta / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns `points` with their distances from `origin`, nearest first. */
export function sortByDistance<Located extends GeoPoint>(
  points: Located[],
  origin: GeoPoint,
): (Located & {distanceMeters: number})[] {
  return points
    .map(point => ({
      ...point,
      distanceMeters: getDistanceMeters(origin, point),
    }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}

export function isWithinBounds(
  {lat, lon}: GeoPoint,
  {minLat, minLon, maxLat, maxLon}: GeoBounds,
): boolean {
  const isLonWithin =
    minLon <= maxLon
      ? lon >= minLon && lon <= maxLon
      : lon >= minLon || lon <= maxLon;
  return isLonWithin && lat >= minLat && lat <= maxLat;
}

/** Formats "350 m", "1.2 km" or "5,570 km". */
export function formatDistance(meters: number): string {
  const roundedMeters = Math.round(meters / 10) * 10;
  if (roundedMeters < 1000) {
    return `${roundedMeters} m`;
  }
  const kilometers =
    meters < 10_000 ? Math.round(meters / 100) / 10 : Math.round(meters / 1000);
  return `${formatNumber(kilometers)} km`;
}

/** Five decimal places locate a point to about a meter. */
export function formatCoordinates({lat, lon}: GeoPoint): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
