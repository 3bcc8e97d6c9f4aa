import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '@/shared/theme/ThemeProvider';
import {COMPACT_FONT_SCALE, radii, spacing} from '@/shared/theme/tokens';

import {AppText} from './AppText';

const TONES = {
  neutral: {foreground: 'text', background: 'inset'},
  accent: {foreground: 'accent', background: 'accentTint'},
  warning: {foreground: 'warning', background: 'warningTint'},
} as const;

interface BadgeProps {
  label: string;
  tone?: keyof typeof TONES;
}

export function Badge({label, tone = 'neutral'}: BadgeProps): ReactElement {
  const {colors} = useTheme();
  const {foreground, background} = TONES[tone];

  return (
    <View style={[styles.badge, {backgroundColor: colors[background]}]}>
      <AppText
        variant="label"
        color={foreground}
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: 128,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
  },
});
