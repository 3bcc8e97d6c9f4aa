import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {SvgXml} from 'react-native-svg';

import {APP_ICON_IDS, type AppIconId} from '@/shared/services/AppIconSwitcher';
import {APP_ICON_DESIGNS, createAppIconSvg} from '@/shared/theme/brandArtwork';
import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {radii, spacing} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Icon} from '@/shared/ui/Icon';
import {Touchable} from '@/shared/ui/Touchable';

import type {SettingField} from '../model/useSettingsScreen';

const ICON_SIZE = 56;

export function AppIconPicker({
  value,
  isLocked,
  onChange,
}: SettingField<AppIconId>): ReactElement {
  const styles = useStyles();

  return (
    <>
      <AppText>App icon</AppText>
      <View role="radiogroup" aria-label="App icon" style={styles.group}>
        {APP_ICON_IDS.map(iconId => {
          const design = APP_ICON_DESIGNS[iconId];
          const isSelected = iconId === value;
          return (
            <Touchable
              key={iconId}
              role="radio"
              aria-label={`${design.name} icon`}
              aria-checked={isSelected}
              accessibilityHint={
                isLocked(iconId) ? 'Needs Aisleway Pro' : undefined
              }
              onPress={() => onChange(iconId)}
              style={styles.option}>
              <View aria-hidden>
                <View style={styles.artwork}>
                  <SvgXml
                    xml={createAppIconSvg(design)}
                    width={ICON_SIZE}
                    height={ICON_SIZE}
                  />
                </View>
                {isSelected && (
                  <View style={[styles.badge, styles.selectedBadge]}>
                    <Icon icon={Check} size="sm" color="onAccent" />
                  </View>
                )}
                {isLocked(iconId) && (
                  <View style={styles.badge}>
                    <Icon icon={Lock} size="sm" color="secondaryText" />
                  </View>
                )}
              </View>
              <AppText
                variant="label"
                color={isSelected ? 'accent' : 'secondaryText'}>
                {design.name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: {flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md},
  option: {minWidth: '24%', flexGrow: 1, alignItems: 'center', gap: spacing.sm},
  artwork: {
    overflow: 'hidden',
    borderRadius: radii.lg,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    padding: 3,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
  selectedBadge: {backgroundColor: colors.accent},
}));
