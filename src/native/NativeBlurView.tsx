import {BlurView} from '@sbaiahmed1/react-native-blur';
import type {ReactElement} from 'react';

import type {BlurViewProps} from '@/shared/services/BlurView';

export function NativeBlurView({
  colorScheme,
  style,
}: BlurViewProps): ReactElement {
  return <BlurView blurType={colorScheme} blurAmount={60} style={style} />;
}
