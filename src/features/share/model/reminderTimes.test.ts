import {describeReminder, getReminderPresets} from './reminderTimes';

const EVENING = new Date('2026-12-31T19:20:30');

it('suggests only times that are ahead', () => {
  expect(getReminderPresets(EVENING)).toEqual([
    {label: 'In 1 hour', time: new Date('2026-12-31T20:20')},
    {label: 'Tomorrow', time: new Date('2027-01-01T09:00')},
  ]);
});

it.each([
  ['2026-12-31T19:00', 'Your list is in your notifications'],
  ['2026-12-31T23:59', 'Reminder set for today, 11:59 pm'],
  ['2027-01-01T00:00', 'Reminder set for tomorrow, 12:00 am'],
  ['2027-01-02T09:00', 'Reminder set for Sat 2 Jan, 9:00 am'],
])('describes a reminder at %s', (time, expected) => {
  expect(describeReminder(new Date(time), EVENING)).toBe(expected);
});
