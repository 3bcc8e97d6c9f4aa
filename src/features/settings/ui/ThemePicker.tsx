import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Settings} from '@/entities/settings/model/Settings';
import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {COMPACT_FONT_SCALE, radii, spacing} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Icon} from '@/shared/ui/Icon';
import {Touchable} from '@/shared/ui/Touchable';

import type {SettingField} from '../model/useSettingsScreen';

const OPTIONS = [
  {appearance: 'system', label: 'System', icon: Smartphone},
  {appearance: 'light', label: 'Light', icon: Sun},
  {appearance: 'dark', label: 'Dark', icon: Moon},
] as const;

export function ThemePicker({
  value,
  onChange,
}: SettingField<Settings['appearance']>): ReactElement {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label="Appearance" style={styles.group}>
      {OPTIONS.map(({appearance, label, icon}) => {
        const isSelected = appearance === value;
        const color = isSelected ? 'accent' : 'secondaryText';
        return (
          <Touchable
            key={appearance}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(appearance)}
            style={[styles.option, isSelected && styles.selected]}>
            <Icon icon={icon} color={color} />
            <AppText
              variant="label"
              color={color}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: {flexDirection: 'row', gap: spacing.sm},
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: colors.inset,
    borderRadius: radii.lg,
    backgroundColor: colors.inset,
  },
  selected: {borderColor: colors.accent, backgroundColor: colors.accentTint},
}));
