import {array, string} from 'yup';

import type {StoredFormat} from '@/shared/storage/StoredFormat';

import {tripSchema, type Trip} from './Trip';

export const TRIP_MONTH_KEY_PREFIX = 'trips/';

/** The months that have a stored value. */
export const TRIP_INDEX_FORMAT: StoredFormat<string[]> = {
  key: 'tripIndex',
  schema: array(string().required()).required(),
};

/** One value a month, because Android may not read a value over about 2 MB. */
export function getTripMonthFormat(month: string): StoredFormat<Trip[]> {
  return {
    key: TRIP_MONTH_KEY_PREFIX + month,
    schema: array(tripSchema).required(),
  };
}

/** Returns the UTC month of `startedAt`, as "YYYY-MM". */
export function getTripMonth({startedAt}: Pick<Trip, 'startedAt'>): string {
  return startedAt.slice(0, 'YYYY-MM'.length);
}
