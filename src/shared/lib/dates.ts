import dayjs, {type ConfigType} from 'dayjs';
import {string} from 'yup';

const ISO_TIMESTAMP = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?Z$/;

/** An ISO 8601 instant in UTC, as `Date.toISOString` writes it. */
export const timestampSchema = string().test(
  'timestamp',
  '${path} must be an ISO 8601 timestamp in UTC',
  value =>
    value === undefined ||
    (ISO_TIMESTAMP.test(value) && !Number.isNaN(Date.parse(value))),
);

export function formatMinutes(minuteCount: number): string {
  if (minuteCount < 1) {
    return '<1 min';
  }
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`]
    .filter(Boolean)
    .join(' ');
}

export function formatDuration(start: ConfigType, end: ConfigType): string {
  return formatMinutes(dayjs(end).diff(start, 'minute'));
}
