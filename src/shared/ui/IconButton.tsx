import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';

import type {ColorName} from '@/shared/theme/createTheme';
import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {MIN_TOUCH_TARGET, radii} from '@/shared/theme/tokens';

import {Icon} from './Icon';
import {Touchable} from './Touchable';

type IconButtonVariant = 'plain' | 'header' | 'tinted' | 'floating';

const ICON_COLORS: Record<IconButtonVariant, ColorName> = {
  plain: 'secondaryText',
  header: 'onHeader',
  tinted: 'accent',
  floating: 'text',
};

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}>
      <Icon
        icon={icon}
        size={variant === 'header' ? 'lg' : 'md'}
        color={ICON_COLORS[variant]}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  plain: {},
  header: {width: 48, height: 48},
  tinted: {backgroundColor: colors.accentTint},
  floating: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
}));
