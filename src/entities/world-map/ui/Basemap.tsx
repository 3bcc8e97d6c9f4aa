import {memo, useMemo, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';

import type {GeoPoint} from '@/shared/lib/geography';
import type {Size} from '@/shared/lib/geometry';

import {createDistanceRings} from '../model/createDistanceRings';
import {layOutMapLabels, type MarkerFootprint} from '../model/layOutMapLabels';
import type {Camera} from '../model/projection';
import type {Tileset} from '../model/Tileset';
import {findVisibleTowns} from '../model/towns';
import {useMapColors} from './mapColors';
import {OrientationLayer} from './OrientationLayer';
import {PlaceLabel} from './PlaceLabel';
import {TerrainLayer} from './TerrainLayer';

export interface BasemapProps {
  tileset: Tileset;
  camera: Camera;
  size: Size;
  markers: MarkerFootprint[];
  /** The center of the distance rings that a close view shows. */
  ringOrigin?: GeoPoint;
}

/** A still picture of the map, as one SVG. */
export const Basemap = memo(function Basemap({
  tileset,
  camera,
  size,
  markers,
  ringOrigin,
}: BasemapProps): ReactElement {
  const {land} = useMapColors();
  const towns = useMemo(
    () => findVisibleTowns(tileset, camera, size),
    [tileset, camera, size],
  );
  const rings = createDistanceRings(ringOrigin, camera, size);
  const {countries} = tileset;
  const labels = layOutMapLabels({
    camera,
    size,
    markers,
    rings,
    countries,
    towns,
  });

  return (
    <View aria-hidden pointerEvents="none" style={{backgroundColor: land}}>
      <Svg {...size}>
        <TerrainLayer
          tileset={tileset}
          towns={towns}
          camera={camera}
          size={size}
        />
        <OrientationLayer rings={rings} camera={camera} size={size} />
        {labels.map((label, index) => (
          <PlaceLabel key={index} {...label} />
        ))}
      </Svg>
    </View>
  );
});
