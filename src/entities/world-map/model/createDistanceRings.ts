import {formatDistance, type GeoPoint} from '@/shared/lib/geography';
import type {Point, Size} from '@/shared/lib/geometry';

import {
  getRoundDistance,
  getScreenPoint,
  projectPoint,
  type Camera,
} from './projection';

export interface DistanceRing {
  center: Point;
  radius: number;
  label: string;
}

/** From this zoom there are too few coasts and towns in view to orient by. */
export const MIN_CLOSE_ZOOM = 11;

const MAX_RING_SPACING = 150;
const RING_MULTIPLES = [1, 2, 3, 4];

export function createDistanceRings(
  origin: GeoPoint | undefined,
  camera: Camera,
  size: Size,
): DistanceRing[] {
  if (!origin || camera.zoom < MIN_CLOSE_ZOOM) {
    return [];
  }
  const center = getScreenPoint(projectPoint(origin), camera, size);
  const {meters, length} = getRoundDistance(camera, MAX_RING_SPACING);
  return RING_MULTIPLES.map(multiple => ({
    center,
    radius: multiple * length,
    label: formatDistance(multiple * meters),
  }));
}
