import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {ProgressBar} from '@/shared/ui/ProgressBar';

export interface RankedBar {
  name: string;
  leading: ReactNode;
  value: number;
  valueText: string;
  /** The value with its unit, for screen readers. */
  valueDescription: string;
}

/** A horizontal bar chart, scaled to its largest value. */
export function RankedBars({bars}: {bars: RankedBar[]}): ReactElement {
  const maxValue = Math.max(...bars.map(bar => bar.value));

  return (
    <View style={styles.chart}>
      {bars.map((bar, index) => (
        <View
          key={index}
          accessible
          role="img"
          aria-label={`${bar.name}: ${bar.valueDescription}`}
          style={styles.row}>
          {bar.leading}
          <View style={styles.body}>
            <View style={styles.row}>
              <AppText style={styles.name}>{bar.name}</AppText>
              <AppText variant="strong">{bar.valueText}</AppText>
            </View>
            <ProgressBar fraction={bar.value / maxValue} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {gap: spacing.lg},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  body: {flex: 1, gap: spacing.xs},
  name: {flex: 1},
});
