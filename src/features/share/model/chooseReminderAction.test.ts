import {chooseReminderAction} from './chooseReminderAction';

it.each([
  ['scheduled', -60, 'schedule'],
  ['none', -60, 'schedule'],
  ['scheduled', 60, 'schedule'],
  ['displayed', 60, 'update'],
  ['none', 1, 'none'],
  ['none', 60, 'clear'],
  ['denied', -60, 'clear'],
])(
  'maps status %s at %d s after the due time to %s',
  (status, seconds, expected) => {
    const now = new Date(seconds * 1000);

    expect(chooseReminderAction(status, new Date(0), now)).toBe(expected);
  },
);
