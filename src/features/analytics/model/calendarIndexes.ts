const DAY_MS = 24 * 60 * 60 * 1000;

/** 1 January 1970 was a Thursday, three days after a Monday. */
const EPOCH_WEEKDAY_INDEX = 3;

export const DAYS_PER_WEEK = 7;

/** Numbers local calendar days consecutively, whatever their length in hours. */
export function getDayIndex(date: Date): number {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
}

/** Numbers local Monday-to-Sunday weeks consecutively. */
export function getWeekIndex(date: Date): number {
  return Math.floor((getDayIndex(date) + EPOCH_WEEKDAY_INDEX) / DAYS_PER_WEEK);
}

/** Returns 0 for a local Monday and 6 for a Sunday. */
export function getWeekdayIndex(date: Date): number {
  return (date.getDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
}
