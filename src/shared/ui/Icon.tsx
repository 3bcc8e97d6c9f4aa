import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {ColorName} from '@/shared/theme/createTheme';
import {useTheme} from '@/shared/theme/ThemeProvider';
import {iconSizes} from '@/shared/theme/tokens';

interface IconProps {
  icon: LucideIcon;
  size?: keyof typeof iconSizes;
  color?: ColorName;
}

export function Icon({
  icon: Glyph,
  size = 'md',
  color = 'text',
}: IconProps): ReactElement {
  const {colors} = useTheme();

  return (
    <View aria-hidden>
      <Glyph size={iconSizes[size]} color={colors[color]} />
    </View>
  );
}
