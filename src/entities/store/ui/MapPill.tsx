import type {ReactElement} from 'react';
import {G, Rect as SvgRect} from 'react-native-svg';

import {getRectCenter, type Rect} from '@/shared/lib/geometry';

import {PILL_FONT_SIZE} from '../model/mapLabels';
import {MapText} from './MapText';

interface MapPillProps {
  text: string;
  rect: Rect;
  fill: string;
  textColor: string;
  stroke?: string;
}

export function MapPill({
  text,
  rect,
  fill,
  textColor,
  stroke = fill,
}: MapPillProps): ReactElement {
  return (
    <G>
      <SvgRect
        x={rect.x + 1}
        y={rect.y + 1}
        width={rect.w - 2}
        height={rect.h - 2}
        rx={rect.h / 2 - 1}
        fill={fill}
        stroke={stroke}
      />
      <MapText
        text={text}
        center={getRectCenter(rect)}
        fontSize={PILL_FONT_SIZE}
        color={textColor}
      />
    </G>
  );
}
