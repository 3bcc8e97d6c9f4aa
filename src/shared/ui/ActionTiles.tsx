import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {COMPACT_FONT_SCALE, radii, spacing} from '@/shared/theme/tokens';

import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface ActionTilesProps {
  actions: {icon: LucideIcon; label: string; onPress: () => void}[];
}

/** A row of equally wide buttons, each an icon above a short label. */
export function ActionTiles({actions}: ActionTilesProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      {actions.map(({icon, label, onPress}) => (
        <Touchable
          key={label}
          aria-label={label}
          onPress={() => onPress()}
          style={styles.tile}>
          <Icon icon={icon} size="lg" color="accent" />
          <AppText variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', gap: spacing.sm},
  tile: {
    flex: 1,
    minHeight: 78,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
}));
