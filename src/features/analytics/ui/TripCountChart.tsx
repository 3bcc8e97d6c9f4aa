import type {ReactElement} from 'react';
import {View} from 'react-native';

import {formatCount} from '@/shared/lib/text';
import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {COMPACT_FONT_SCALE, spacing} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';

const MAX_BAR_HEIGHT = 80;

/** The smallest count that fills the chart, so that a single trip does not. */
const MIN_SCALE_COUNT = 3;

export interface ChartColumn {
  /** Names the column in the chart's text alternative. */
  name: string;
  /** Drawn under the column. */
  axisLabel?: string;
  tripCount: number;
  isMuted?: boolean;
}

interface TripCountChartProps {
  label: string;
  columns: ChartColumn[];
}

/** A column chart that prints each count over its bar. */
export function TripCountChart({
  label,
  columns,
}: TripCountChartProps): ReactElement {
  const styles = useStyles();
  const maxCount = Math.max(
    MIN_SCALE_COUNT,
    ...columns.map(column => column.tripCount),
  );
  const description = columns
    .map(({name, tripCount}) => `${name}: ${formatCount(tripCount, 'trip')}`)
    .join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}. ${description}`}
      style={styles.chart}>
      {columns.map(({name, axisLabel, tripCount, isMuted}) => (
        <View key={name} style={styles.column}>
          {tripCount > 0 && (
            <AppText
              variant="label"
              color={isMuted ? 'secondaryText' : 'text'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {tripCount}
            </AppText>
          )}
          <View
            style={[
              styles.bar,
              (isMuted || tripCount === 0) && styles.mutedBar,
              {height: (MAX_BAR_HEIGHT * tripCount) / maxCount},
            ]}
          />
          {!!axisLabel && (
            <AppText
              variant="caption"
              color="secondaryText"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {axisLabel}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  chart: {flexDirection: 'row', alignItems: 'flex-end', gap: 6},
  column: {flex: 1, alignItems: 'center', gap: spacing.xs},
  bar: {
    width: '100%',
    maxWidth: 44,
    minHeight: 4,
    borderRadius: 6,
    backgroundColor: colors.accent,
  },
  mutedBar: {backgroundColor: colors.border},
}));
