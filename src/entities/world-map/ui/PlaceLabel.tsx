import type {ReactElement} from 'react';
import {Circle, Text} from 'react-native-svg';

import {getRectCenter} from '@/shared/lib/geometry';
import {useTheme} from '@/shared/theme/ThemeProvider';
import {fonts} from '@/shared/theme/tokens';

import {LABEL_METRICS, type MapLabel} from '../model/layOutMapLabels';
import {useMapColors} from './mapColors';

/** The baseline's distance from the top of a line, as a fraction of its height. */
const BASELINE_FRACTION = 0.79;

export function PlaceLabel({kind, text, rect, dot}: MapLabel): ReactElement {
  const {colors} = useTheme();
  const mapColors = useMapColors();
  const {color, fontFamily} = {
    marker: {color: colors.accent, fontFamily: fonts.bold},
    ring: {color: mapColors.userPosition, fontFamily: fonts.medium},
    country: {color: colors.secondaryText, fontFamily: fonts.bold},
    city: {color: colors.text, fontFamily: fonts.medium},
    town: {color: colors.secondaryText, fontFamily: fonts.medium},
  }[kind];
  const textProps = {
    x: getRectCenter(rect).x,
    y: rect.y + rect.h * BASELINE_FRACTION,
    textAnchor: 'middle',
    fontSize: LABEL_METRICS[kind].fontSize,
    fontFamily,
  } as const;

  return (
    <>
      {dot && (
        <Circle
          cx={dot.x}
          cy={dot.y}
          r={kind === 'city' ? 2.8 : 2}
          fill={colors.card}
          stroke={color}
          strokeWidth={1.2}
        />
      )}
      {/* react-native-svg has no paint-order, so the halo is a second text. */}
      <Text
        {...textProps}
        fill="none"
        stroke={mapColors.labelHalo}
        strokeWidth={3}
        strokeLinejoin="round">
        {text}
      </Text>
      <Text {...textProps} fill={color}>
        {text}
      </Text>
    </>
  );
}
