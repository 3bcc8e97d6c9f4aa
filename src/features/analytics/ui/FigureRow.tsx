import type {ReactElement} from 'react';
import {View} from 'react-native';

import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {radii, spacing} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';

interface FigureRowProps {
  figures: {label: string; value: string}[];
}

/** Labelled figures under a chart, inside its card. */
export function FigureRow({figures}: FigureRowProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      {figures.map(({label, value}) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.figure}>
          <AppText variant="caption" color="secondaryText">
            {label}
          </AppText>
          <AppText variant="heading">{value}</AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  figure: {
    flexGrow: 1,
    minWidth: '45%',
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.inset,
  },
}));
