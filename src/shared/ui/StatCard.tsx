import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '@/shared/theme/tokens';

import {AppText} from './AppText';
import {Card} from './Card';

interface StatCardProps {
  label: string;
  value: string;
}

/** One figure in a `StatGrid`. */
export function StatCard({label, value}: StatCardProps): ReactElement {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={styles.card}>
      <AppText variant="overline" color="secondaryText">
        {label}
      </AppText>
      <AppText variant="display">{value}</AppText>
    </Card>
  );
}

export function StatGrid({children}: {children: ReactNode}): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  card: {flexGrow: 1, minWidth: '45%', gap: spacing.xs},
});
