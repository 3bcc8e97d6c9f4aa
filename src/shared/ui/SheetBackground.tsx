import type {BottomSheetBackgroundProps} from '@gorhom/bottom-sheet';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useServices} from '@/shared/services/Services';
import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {useTheme} from '@/shared/theme/ThemeProvider';
import {radii} from '@/shared/theme/tokens';

export function SolidSheetBackground({
  style,
}: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.shape, styles.solid]} />;
}

export function FrostedSheetBackground({
  style,
}: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  const {colorScheme} = useTheme();
  const {BlurView} = useServices();

  return (
    <View style={[style, styles.shape]}>
      <BlurView colorScheme={colorScheme} style={StyleSheet.absoluteFill} />
      <View style={styles.tint} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  shape: {
    overflow: 'hidden',
    pointerEvents: 'none',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  solid: {backgroundColor: colors.card},
  tint: {flex: 1, opacity: 0.72, backgroundColor: colors.card},
}));
