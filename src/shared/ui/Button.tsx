import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import type {ColorName} from '@/shared/theme/createTheme';
import {useTheme} from '@/shared/theme/ThemeProvider';
import {COMPACT_FONT_SCALE, radii, spacing} from '@/shared/theme/tokens';

import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

const VARIANT_COLORS: Record<
  ButtonVariant,
  {background?: ColorName; foreground: ColorName}
> = {
  primary: {background: 'accent', foreground: 'onAccent'},
  secondary: {background: 'accentTint', foreground: 'accent'},
  danger: {background: 'dangerTint', foreground: 'danger'},
  text: {foreground: 'accent'},
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const {colors} = useTheme();
  const {background, foreground} = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && {backgroundColor: colors[background]},
        style,
      ]}>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      )}
      {!isLoading && icon && <Icon icon={icon} color={foreground} />}
      <AppText
        variant="strong"
        color={foreground}
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
  label: {flexShrink: 1},
});
