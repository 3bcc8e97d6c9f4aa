import dayjs from 'dayjs';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {formatAmount} from '@/entities/trip/model/formatAmount';
import {getBoughtItems, type Trip} from '@/entities/trip/model/Trip';
import {formatDuration} from '@/shared/lib/dates';
import {formatCount, joinLabelParts} from '@/shared/lib/text';
import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {COMPACT_FONT_SCALE, radii, spacing} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';

interface TripRowProps {
  trip: Trip;
  onPress: (trip: Trip) => void;
}

/** Formats "14 items", or "12 of 14 items" when some were not bought. */
function formatItemCount(trip: Trip): string {
  const boughtCount = getBoughtItems(trip).length;
  const total = formatCount(trip.items.length, 'item');
  return boughtCount < trip.items.length ? `${boughtCount} of ${total}` : total;
}

export function TripRow({trip, onPress}: TripRowProps): ReactElement {
  const styles = useStyles();
  const date = dayjs(trip.startedAt);
  const subtitle = `${formatItemCount(trip)} · ${formatDuration(trip.startedAt, trip.endedAt)}`;
  const total =
    trip.receiptTotal !== undefined && formatAmount(trip.receiptTotal);

  return (
    <ListRow
      aria-label={joinLabelParts(
        date.format('ddd D'),
        trip.storeName,
        subtitle,
        total,
      )}
      title={trip.storeName}
      subtitle={subtitle}
      leading={
        <View style={styles.dateTile}>
          <AppText variant="caption" color="accent" allowFontScaling={false}>
            {date.format('ddd')}
          </AppText>
          <AppText variant="heading" color="accent" allowFontScaling={false}>
            {date.date()}
          </AppText>
        </View>
      }
      trailing={
        <View style={styles.trailing}>
          {total !== false && (
            <AppText variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {total}
            </AppText>
          )}
          <Icon icon={ChevronRight} color="secondaryText" />
        </View>
      }
      onPress={() => onPress(trip)}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  dateTile: {
    width: 48,
    height: 52,
    borderRadius: radii.md,
    backgroundColor: colors.accentTint,
    alignItems: 'center',
    justifyContent: 'center',
  },
  trailing: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
}));
