import dayjs from 'dayjs';

import type {Trip} from '@/entities/trip/model/Trip';
import {groupBy} from '@/shared/lib/groupBy';

import {getWeekdayIndex, getWeekIndex} from './calendarIndexes';

const CHART_WEEK_COUNT = 12;

export interface StreakWeek {
  monday: Date;
  tripCount: number;
  isInCurrentStreak: boolean;
}

/** A streak is a run of consecutive local weeks that each have a trip. */
export interface Streak {
  currentWeekCount: number;
  longestWeekCount: number;
  /** Oldest first, ending with the current week. */
  recentWeeks: StreakWeek[];
}

/** Maps each of `weekIndexes` to the length of the streak that ends in it. */
function getStreakLengths(weekIndexes: number[]): Map<number, number> {
  const lengths = new Map<number, number>();
  for (const index of [...weekIndexes].sort(
    (first, second) => first - second,
  )) {
    lengths.set(index, (lengths.get(index - 1) ?? 0) + 1);
  }
  return lengths;
}

export function computeStreak(trips: Trip[], now: Date): Streak {
  const tripsByWeek = groupBy(trips, trip =>
    getWeekIndex(new Date(trip.startedAt)),
  );
  const lengths = getStreakLengths([...tripsByWeek.keys()]);
  const currentIndex = getWeekIndex(now);
  // The current week is not over, so it cannot break a streak.
  const endIndex = lengths.has(currentIndex) ? currentIndex : currentIndex - 1;
  const currentWeekCount = lengths.get(endIndex) ?? 0;
  const currentMonday = dayjs(now).subtract(getWeekdayIndex(now), 'day');

  return {
    currentWeekCount,
    longestWeekCount: Math.max(0, ...lengths.values()),
    recentWeeks: Array.from({length: CHART_WEEK_COUNT}, (_, weeksAgo) => {
      const index = currentIndex - weeksAgo;
      return {
        monday: currentMonday.subtract(weeksAgo, 'week').toDate(),
        tripCount: tripsByWeek.get(index)?.length ?? 0,
        isInCurrentStreak:
          index <= endIndex && index > endIndex - currentWeekCount,
      };
    }).reverse(),
  };
}
