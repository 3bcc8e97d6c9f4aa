import type {ReactElement} from 'react';
import {Circle, G, Path} from 'react-native-svg';

import type {Size} from '@/shared/lib/geometry';

import {MIN_CLOSE_ZOOM, type DistanceRing} from '../model/createDistanceRings';
import {getWorldSize, type Camera} from '../model/projection';
import {useMapColors} from './mapColors';

const MIN_GRID_SPACING = 40;

interface OrientationLayerProps {
  rings: DistanceRing[];
  camera: Camera;
  size: Size;
}

function createGridPath(camera: Camera, {width, height}: Size): string {
  const spacing = MIN_GRID_SPACING * 2 ** (camera.zoom % 1);

  function getLineOffsets(center: number, length: number): string[] {
    const start = (center * getWorldSize(camera.zoom) - length / 2) % spacing;
    return Array.from({length: Math.ceil(length / spacing) + 1}, (_, index) =>
      (index * spacing - start).toFixed(1),
    );
  }

  return [
    ...getLineOffsets(camera.x, width).map(x => `M${x} 0V${height}`),
    ...getLineOffsets(camera.y, height).map(y => `M0 ${y}H${width}`),
  ].join('');
}

/** Stands in for streets: a grid fixed to the ground, and distance rings. */
export function OrientationLayer({
  rings,
  camera,
  size,
}: OrientationLayerProps): ReactElement | null {
  const colors = useMapColors();

  if (camera.zoom < MIN_CLOSE_ZOOM) {
    return null;
  }
  return (
    <>
      <Path
        d={createGridPath(camera, size)}
        fill="none"
        stroke={colors.grid}
        strokeOpacity={0.05}
      />
      <G fill="none" stroke={colors.userPosition} strokeOpacity={0.28}>
        {rings.map(({center, radius}) => (
          <Circle key={radius} cx={center.x} cy={center.y} r={radius} />
        ))}
      </G>
      {rings.length > 0 && (
        <Circle
          cx={rings[0].center.x}
          cy={rings[0].center.y}
          r={2}
          fill={colors.userPosition}
        />
      )}
    </>
  );
}
