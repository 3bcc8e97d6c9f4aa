import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {radii} from '@/shared/theme/tokens';

import {Icon} from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: 'accent' | 'danger';
}

export function IconTile({icon, tone = 'accent'}: IconTileProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.tile, styles[tone]]}>
      <Icon icon={icon} color={tone} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  accent: {backgroundColor: colors.accentTint},
  danger: {backgroundColor: colors.dangerTint},
}));
