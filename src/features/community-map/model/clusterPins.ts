import Supercluster from 'supercluster';

import {getWorldSize, MAX_ZOOM} from '@/entities/world-map/model/projection';
import type {LayoutPin} from '@/shared/api/types';
import type {GeoPoint} from '@/shared/lib/geography';

/** One pin, or several that would overlap. */
export interface PinCluster extends GeoPoint {
  pins: LayoutPin[];
  /** The zoom at which the cluster splits; absent when no zoom splits it. */
  expansionZoom?: number;
}

/** Pins closer than this, in dp, would overlap. */
const CLUSTER_RADIUS = 44;

export function clusterPins(pins: LayoutPin[], zoom: number): PinCluster[] {
  const index = new Supercluster<LayoutPin, object>({
    radius: CLUSTER_RADIUS,
    extent: getWorldSize(0),
    maxZoom: MAX_ZOOM,
  }).load(
    pins.map(pin => ({
      type: 'Feature',
      properties: pin,
      geometry: {type: 'Point', coordinates: [pin.lon, pin.lat]},
    })),
  );

  return index
    .getClusters([-180, -90, 180, 90], zoom)
    .map(({geometry, properties}) => {
      const [lon, lat] = geometry.coordinates;
      if (!('cluster' in properties)) {
        return {lat, lon, pins: [properties]};
      }
      const expansionZoom = index.getClusterExpansionZoom(
        properties.cluster_id,
      );
      return {
        lat,
        lon,
        pins: index
          .getLeaves(properties.cluster_id, Infinity)
          .map(leaf => leaf.properties),
        expansionZoom: expansionZoom <= MAX_ZOOM ? expansionZoom : undefined,
      };
    });
}
