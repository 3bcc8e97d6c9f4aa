import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import type {Rect} from '@/shared/lib/geometry';

import {useMapColors} from './mapColors';

const RADIUS = 18;

export const USER_POSITION_RECT: Rect = {
  x: -RADIUS,
  y: -RADIUS,
  w: 2 * RADIUS,
  h: 2 * RADIUS,
};

export function UserPositionDot(): ReactElement {
  const {userPosition, markerOutline} = useMapColors();
  const circleProps = {cx: RADIUS, cy: RADIUS, fill: userPosition};

  return (
    <View accessible role="img" aria-label="Your position" pointerEvents="none">
      <Svg width={2 * RADIUS} height={2 * RADIUS}>
        <Circle {...circleProps} r={RADIUS} fillOpacity={0.18} />
        <Circle {...circleProps} r={8} stroke={markerOutline} strokeWidth={3} />
      </Svg>
    </View>
  );
}
