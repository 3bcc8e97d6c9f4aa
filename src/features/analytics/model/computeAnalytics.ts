import dayjs from 'dayjs';

import {
  FREE_PLAN,
  getHistoryStartTime,
} from '@/entities/entitlement/model/plans';
import type {Trip} from '@/entities/trip/model/Trip';
import {groupBy} from '@/shared/lib/groupBy';

import {DAYS_PER_WEEK, getDayIndex, getWeekdayIndex} from './calendarIndexes';
import {computeStreak, type Streak} from './computeStreak';
import {
  rankCategories,
  rankItems,
  rankStores,
  type RankedCategory,
  type RankedItem,
  type RankedStore,
} from './rankings';

const MINUTE_MS = 60_000;

export type Period = 'thirtyDays' | 'year' | 'allTime';

export interface Spend {
  total: number;
  /** The number of trips that have a receipt total. */
  tripCount: number;
}

export interface Analytics {
  /** Covers all trips. Every other field covers the period. */
  streak: Streak;
  tripCount: number;
  tripsPerWeek: number;
  /** Monday first. */
  tripCountsByWeekday: number[];
  /** The length of each trip in whole minutes, shortest first. */
  durations: number[];
  medianDuration: number;
  spend: Spend;
  items: RankedItem[];
  stores: RankedStore[];
  categories: RankedCategory[];
}

function getPeriodStartTime(period: Period, now: Date): number {
  switch (period) {
    case 'thirtyDays':
      return getHistoryStartTime(FREE_PLAN, now);
    case 'year':
      return dayjs(now).subtract(1, 'year').startOf('day').valueOf();
    case 'allTime':
      return -Infinity;
  }
}

/** Counts the period's weeks, at least one, leaving out any before the first trip. */
function countActiveWeeks(trips: Trip[], startTime: number, now: Date): number {
  const firstTripTime = new Date(trips.at(-1)?.startedAt ?? now).getTime();
  const start = new Date(Math.max(startTime, firstTripTime));
  const dayCount = getDayIndex(now) - getDayIndex(start) + 1;
  return Math.max(1, dayCount / DAYS_PER_WEEK);
}

function countTripsByWeekday(trips: Trip[]): number[] {
  const tripsByWeekday = groupBy(trips, trip =>
    getWeekdayIndex(new Date(trip.startedAt)),
  );
  return Array.from(
    {length: DAYS_PER_WEEK},
    (_, index) => tripsByWeekday.get(index)?.length ?? 0,
  );
}

/** Never negative, even if the phone's clock was set back during the trip. */
function getDurationMinutes({startedAt, endedAt}: Trip): number {
  const durationMs = Date.parse(endedAt) - Date.parse(startedAt);
  return Math.max(0, Math.floor(durationMs / MINUTE_MS));
}

function getRoundedMedian(sortedValues: number[]): number {
  const middleIndex = (sortedValues.length - 1) / 2;
  const lower = sortedValues.at(Math.floor(middleIndex)) ?? 0;
  const upper = sortedValues.at(Math.ceil(middleIndex)) ?? 0;
  return Math.round((lower + upper) / 2);
}

function sumReceiptTotals(trips: Trip[]): Spend {
  const totals = trips.flatMap(trip => trip.receiptTotal ?? []);
  return {
    total: totals.reduce((sum, total) => sum + total, 0),
    tripCount: totals.length,
  };
}

/** `allTrips` must be newest first. */
export function computeAnalytics(
  allTrips: Trip[],
  period: Period,
  now: Date,
): Analytics {
  const startTime = getPeriodStartTime(period, now);
  const trips = allTrips.filter(
    trip => Date.parse(trip.startedAt) >= startTime,
  );
  const durations = trips
    .map(getDurationMinutes)
    .sort((first, second) => first - second);

  return {
    streak: computeStreak(allTrips, now),
    tripCount: trips.length,
    tripsPerWeek: trips.length / countActiveWeeks(allTrips, startTime, now),
    tripCountsByWeekday: countTripsByWeekday(trips),
    durations,
    medianDuration: getRoundedMedian(durations),
    spend: sumReceiptTotals(trips),
    items: rankItems(trips),
    stores: rankStores(trips),
    categories: rankCategories(trips),
  };
}
