import {memo, type ReactElement} from 'react';
import {G, Polyline} from 'react-native-svg';

import {clampNumber, getCellCenter, type Point} from '@/shared/lib/geometry';
import {useTheme} from '@/shared/theme/ThemeProvider';

interface RouteLineProps {
  path: Point[];
  cellSize: number;
  /** The index in `path` up to which the line is dotted. */
  walkedIndex?: number;
}

function formatPoints(cells: Point[], cellSize: number): string {
  return cells
    .map(cell => getCellCenter(cell, cellSize))
    .map(({x, y}) => `${x.toFixed(1)},${y.toFixed(1)}`)
    .join(' ');
}

export const RouteLine = memo(function RouteLine({
  path,
  cellSize,
  walkedIndex = 0,
}: RouteLineProps): ReactElement | null {
  const {colors} = useTheme();
  if (path.length < 2) {
    return null;
  }
  const width = clampNumber(cellSize * 0.55, 1.25, 4);
  const remainingPoints = formatPoints(path.slice(walkedIndex), cellSize);

  return (
    <G
      fill="none"
      stroke={colors.accent}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round">
      {walkedIndex > 0 && (
        <Polyline
          points={formatPoints(path.slice(0, walkedIndex + 1), cellSize)}
          strokeOpacity={0.45}
          strokeDasharray={[0.1, width * 2]}
        />
      )}
      <Polyline
        points={remainingPoints}
        stroke={colors.mapFloor}
        strokeWidth={width * 1.75}
      />
      <Polyline testID="route-line" points={remainingPoints} />
    </G>
  );
});
