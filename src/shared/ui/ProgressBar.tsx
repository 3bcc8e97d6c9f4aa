import type {ReactElement} from 'react';
import {View} from 'react-native';

import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {radii} from '@/shared/theme/tokens';

/** Draws `fraction` (0 to 1). Adjacent text must state the value. */
export function ProgressBar({fraction}: {fraction: number}): ReactElement {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, {width: `${fraction * 100}%`}]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {height: 8, borderRadius: radii.pill, backgroundColor: colors.border},
  fill: {height: 8, borderRadius: radii.pill, backgroundColor: colors.accent},
}));
