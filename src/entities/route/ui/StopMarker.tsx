import {memo, type ReactElement} from 'react';
import {Circle, G, Path} from 'react-native-svg';

import {MapText} from '@/entities/store/ui/MapText';
import {getRectCenter, type Rect} from '@/shared/lib/geometry';
import {useTheme} from '@/shared/theme/ThemeProvider';

interface StopMarkerProps {
  number: number;
  rect: Rect;
  isSelected?: boolean;
  isDone?: boolean;
}

export const StopMarker = memo(function StopMarker({
  number,
  rect,
  isSelected,
  isDone,
}: StopMarkerProps): ReactElement {
  const {colors} = useTheme();
  const center = getRectCenter(rect);

  return (
    <G>
      <Circle
        cx={center.x}
        cy={center.y}
        r={rect.w / 2 - 1}
        fill={isSelected || isDone ? colors.accent : colors.card}
        stroke={colors.accent}
        strokeWidth={1.5}
      />
      {isDone ? (
        <Path
          d={`M${center.x - 4} ${center.y}l3 3 5-6`}
          fill="none"
          stroke={colors.onAccent}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ) : (
        <MapText
          text={String(number)}
          center={center}
          fontSize={number < 100 ? 11 : 9}
          color={isSelected ? colors.onAccent : colors.accent}
        />
      )}
    </G>
  );
});
