import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '@/shared/theme/ThemeProvider';
import {
  COMPACT_FONT_SCALE,
  fonts,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
} from '@/shared/theme/tokens';

import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const TONES = {
  info: {icon: Info, foreground: 'secondaryText', background: 'inset'},
  success: {icon: CircleCheck, foreground: 'accent', background: 'accentTint'},
  warning: {
    icon: TriangleAlert,
    foreground: 'warning',
    background: 'warningTint',
  },
  danger: {icon: CircleAlert, foreground: 'danger', background: 'dangerTint'},
} as const;

interface BannerProps {
  tone: keyof typeof TONES;
  message: string;
  icon?: LucideIcon;
  action?: {label: string; onPress: () => void};
}

export function Banner({
  tone,
  message,
  icon,
  action,
}: BannerProps): ReactElement {
  const {colors} = useTheme();
  const {icon: toneIcon, foreground, background} = TONES[tone];

  return (
    <View style={[styles.banner, {backgroundColor: colors[background]}]}>
      <Icon icon={icon ?? toneIcon} color={foreground} />
      <AppText
        role={tone === 'info' ? undefined : 'alert'}
        aria-live="polite"
        variant="label"
        color={foreground}
        style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          aria-label={action.label}
          onPress={() => action.onPress()}
          style={styles.action}>
          <AppText
            variant="label"
            color={foreground}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.lg,
  },
  message: {flex: 1, paddingVertical: spacing.md},
  action: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionLabel: {fontFamily: fonts.bold, textDecorationLine: 'underline'},
});
