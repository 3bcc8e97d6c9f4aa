import dayjs from 'dayjs';

const MORNING_HOUR = 9;
const EVENING_HOUR = 18;

export interface ReminderPreset {
  label: string;
  time: Date;
}

/** Returns the suggested times that are after `now`. */
export function getReminderPresets(now: Date): ReminderPreset[] {
  const start = dayjs(now).startOf('minute');
  return [
    {label: 'In 1 hour', time: start.add(1, 'hour')},
    {label: 'This evening', time: start.hour(EVENING_HOUR).minute(0)},
    {
      label: 'Tomorrow',
      time: start.add(1, 'day').hour(MORNING_HOUR).minute(0),
    },
  ]
    .filter(({time}) => time.isAfter(now))
    .map(({label, time}) => ({label, time: time.toDate()}));
}

function formatDay(time: Date, now: Date): string {
  if (dayjs(now).isSame(time, 'day')) {
    return 'today';
  }
  return dayjs(now).add(1, 'day').isSame(time, 'day')
    ? 'tomorrow'
    : dayjs(time).format('ddd D MMM');
}

export function describeReminder(time: Date, now: Date): string {
  return time > now
    ? `Reminder set for ${formatDay(time, now)}, ${dayjs(time).format('h:mm a')}`
    : 'Your list is in your notifications';
}
