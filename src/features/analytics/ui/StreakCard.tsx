import dayjs from 'dayjs';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {formatCount} from '@/shared/lib/text';
import {spacing} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Card} from '@/shared/ui/Card';

import type {Streak, StreakWeek} from '../model/computeStreak';
import {TripCountChart} from './TripCountChart';

function formatMonday({monday}: StreakWeek): string {
  return dayjs(monday).format('D MMM');
}

export function StreakCard({streak}: {streak: Streak}): ReactElement {
  const {currentWeekCount, longestWeekCount, recentWeeks} = streak;

  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" variant="overline" color="secondaryText">
          Shopping streak
        </AppText>
        <View style={styles.row}>
          <AppText variant="display">
            {formatCount(currentWeekCount, 'week')}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            Longest: {formatCount(longestWeekCount, 'week')}
          </AppText>
        </View>
        {currentWeekCount <= 1 && (
          <AppText variant="caption" color="secondaryText">
            One trip a week, Monday to Sunday, builds a streak.
          </AppText>
        )}
      </View>
      <TripCountChart
        label="Trips by week"
        columns={recentWeeks.map(week => ({
          name: `Week of ${formatMonday(week)}`,
          tripCount: week.tripCount,
          isMuted: !week.isInCurrentStreak,
        }))}
      />
      <View aria-hidden style={styles.row}>
        <AppText variant="caption" color="secondaryText">
          {formatMonday(recentWeeks[0])}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          This week
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.xs},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
