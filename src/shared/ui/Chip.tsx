import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';

import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {radii, spacing} from '@/shared/theme/tokens';

import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  'aria-label'?: string;
  role?: 'button' | 'radio' | 'checkbox';
  /** Tints the chip. A selected radio or checkbox also shows a check mark. */
  isSelected?: boolean;
  emoji?: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

export function Chip({
  label,
  onPress,
  'aria-label': ariaLabel = label,
  role = 'button',
  isSelected = false,
  emoji,
  icon,
  trailingIcon,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'text';
  const isChecked = role === 'button' ? undefined : isSelected;
  const endIcon = isChecked ? Check : trailingIcon;

  return (
    <Touchable
      role={role}
      aria-label={ariaLabel}
      aria-checked={isChecked}
      hitSlop={2}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}>
      {icon && <Icon icon={icon} size="sm" color={color} />}
      {!!emoji && <AppText variant="label">{emoji}</AppText>}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
      {endIcon && <Icon icon={endIcon} size="sm" color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    minHeight: 40,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  selected: {
    borderColor: colors.accentTint,
    backgroundColor: colors.accentTint,
  },
  label: {flexShrink: 1},
}));
