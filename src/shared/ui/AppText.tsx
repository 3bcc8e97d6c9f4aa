import type {ReactElement} from 'react';
import {Text, type TextProps} from 'react-native';

import type {ColorName} from '@/shared/theme/createTheme';
import {useTheme} from '@/shared/theme/ThemeProvider';
import {typography} from '@/shared/theme/tokens';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align = 'left',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const {colors} = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        typography[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}
