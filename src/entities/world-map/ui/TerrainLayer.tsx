import {memo, useId, type ReactElement} from 'react';
import {Circle, Defs, G, Path, RadialGradient, Stop} from 'react-native-svg';

import {clampNumber, type Size} from '@/shared/lib/geometry';

import {createLayerPaths} from '../model/createLayerPaths';
import {getMetersPerDp, getScreenPoint, type Camera} from '../model/projection';
import type {Tileset} from '../model/Tileset';
import type {Town} from '../model/towns';
import {useMapColors} from './mapColors';

/** Sizes the shading that suggests a town's built-up area. */
const SQUARE_METERS_PER_PERSON = 420;
const MAX_BUILT_UP_AREAS = 60;
const MAX_BUILT_UP_RADIUS = 520;
const MIN_WATER_OPACITY = 0.45;

interface TerrainLayerProps {
  tileset: Tileset;
  towns: Town[];
  camera: Camera;
  size: Size;
}

/** Falls from 1 to 0 over the two zoom levels that end at `endZoom`. */
function getFadeOpacity(zoom: number, endZoom: number): number {
  return clampNumber((endZoom - zoom) / 2, 0, 1);
}

/** Shores and rivers fade as the map zooms in past the accuracy of their data. */
export const TerrainLayer = memo(function TerrainLayer({
  tileset,
  towns,
  camera,
  size,
}: TerrainLayerProps): ReactElement {
  const colors = useMapColors();
  const gradientId = useId();
  const {zoom} = camera;
  const paths = createLayerPaths(tileset, camera, size);
  const metersPerDp = getMetersPerDp(camera);
  const builtUpAreas = towns
    .slice(0, MAX_BUILT_UP_AREAS)
    .map(town => ({
      ...getScreenPoint(town, camera, size),
      radius:
        Math.sqrt((town.population * SQUARE_METERS_PER_PERSON) / Math.PI) /
        metersPerDp,
    }))
    .filter(({radius}) => radius > 3 && radius < MAX_BUILT_UP_RADIUS);
  const lineWidth = clampNumber(zoom / 5, 0.4, 1.6);

  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0.45} stopColor={colors.builtUpArea} />
          <Stop offset={1} stopColor={colors.builtUpArea} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {builtUpAreas.map(({x, y, radius}, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={radius}
          fillOpacity={getFadeOpacity(zoom, 14.5)}
          fill={`url(#${gradientId})`}
        />
      ))}
      <G
        fill={colors.water}
        fillRule="evenodd"
        fillOpacity={Math.max(MIN_WATER_OPACITY, getFadeOpacity(zoom, 14))}>
        <Path d={`M0 0H${size.width}V${size.height}H0Z${paths.land}`} />
        <Path d={paths.lakes} />
      </G>
      <G fill="none" strokeLinejoin="round" strokeWidth={lineWidth}>
        <G strokeOpacity={zoom < 2 ? 0 : getFadeOpacity(zoom, 12)}>
          <Path
            d={paths.rivers}
            stroke={colors.water}
            strokeWidth={lineWidth * 1.4}
          />
          <Path d={paths.stateBorders} stroke={colors.stateBorder} />
        </G>
        <Path
          d={paths.countryBorders}
          stroke={colors.countryBorder}
          strokeOpacity={getFadeOpacity(zoom, 14)}
        />
      </G>
    </>
  );
});
