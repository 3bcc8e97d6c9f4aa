import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';

import {useTheme} from '@/shared/theme/ThemeProvider';
import {spacing} from '@/shared/theme/tokens';

const WIDTH = 208;
const HEIGHT = 120;

interface IllustrationProps {
  icon: LucideIcon;
  tone: 'accent' | 'danger';
}

/** Draws `icon` as a stop on a route between shelves. */
export function Illustration({
  icon: Glyph,
  tone,
}: IllustrationProps): ReactElement {
  const {colors} = useTheme();
  const color = colors[tone];

  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Rect x={2} y={34} width={14} height={56} rx={6} fill={colors.border} />
        <Rect
          x={36}
          y={34}
          width={14}
          height={56}
          rx={6}
          fill={colors.border}
        />
        <Rect
          x={158}
          y={30}
          width={14}
          height={56}
          rx={6}
          fill={colors.border}
        />
        <Rect
          x={192}
          y={30}
          width={14}
          height={56}
          rx={6}
          fill={colors.border}
        />
        <Path
          d="M26 104V32q0-12 12-12h36M134 100h36q12 0 12-12V18"
          fill="none"
          stroke={color}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="0.1 7"
        />
        <Circle cx={26} cy={104} r={5} fill={color} />
        <Circle
          cx={182}
          cy={16}
          r={5}
          fill={colors.card}
          stroke={color}
          strokeWidth={3}
        />
        <Circle
          cx={WIDTH / 2}
          cy={HEIGHT / 2}
          r={46}
          fill={colors[`${tone}Tint`]}
        />
      </Svg>
      <View style={styles.glyph}>
        <Glyph size={44} strokeWidth={1.75} color={color} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
  },
  glyph: {position: 'absolute'},
});
