import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useCheckedItemIds} from '@/entities/list/model/listSelectors';
import {useListStore} from '@/entities/list/model/listStore';
import {formatDuration} from '@/shared/lib/dates';
import {useServices} from '@/shared/services/Services';
import {COMPACT_FONT_SCALE, spacing} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {ProgressBar} from '@/shared/ui/ProgressBar';

const CLOCK_INTERVAL_MS = 10_000;

export function TripProgress(): ReactElement {
  const {clock} = useServices();
  const checkedCount = useCheckedItemIds().size;
  const itemCount = useListStore(state => state.items.length);
  const startedAt = useListStore(state => state.list.startedAt);
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <AppText
          aria-live="polite"
          variant="strong"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {checkedCount} of {itemCount} in the cart
        </AppText>
        <AppText
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {formatDuration(startedAt ?? now, now)}
        </AppText>
      </View>
      <ProgressBar fraction={checkedCount / Math.max(1, itemCount)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
