import {BlurView} from '@sbaiahmed1/react-native-blur';
import type {ReactElement} from 'react';

import type {BlurViewProps} from '@/shared/services/BlurView';
import {useTheme} from '@/shared/theme/ThemeProvider';

export function NativeBlurView({
  colorScheme,
  style,
}: BlurViewProps): ReactElement {
  const {colors} = useTheme();

  return (
    <BlurView
      blurType={colorScheme}
      blurAmount={60}
      reducedTransparencyFallbackColor={colors.card}
      style={style}
    />
  );
}
