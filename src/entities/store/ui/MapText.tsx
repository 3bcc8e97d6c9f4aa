import type {ReactElement} from 'react';
import {Text} from 'react-native-svg';

import type {Point} from '@/shared/lib/geometry';
import {fonts} from '@/shared/theme/tokens';

/** Half of Roboto's cap height, in em. */
const BASELINE_OFFSET = 0.355;

interface MapTextProps {
  text: string;
  center: Point;
  fontSize: number;
  color: string;
}

export function MapText({
  text,
  center,
  fontSize,
  color,
}: MapTextProps): ReactElement {
  return (
    <Text
      x={center.x}
      y={center.y + fontSize * BASELINE_OFFSET}
      textAnchor="middle"
      fontFamily={fonts.bold}
      fontSize={fontSize}
      fill={color}>
      {text}
    </Text>
  );
}
