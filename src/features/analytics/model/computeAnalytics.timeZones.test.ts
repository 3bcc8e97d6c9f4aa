/** @jest-environment ./dev/testing/TimeZoneEnvironment.js */
import {createTrip} from '@dev/scenarios/sampleTrips';

import {computeAnalytics} from './computeAnalytics';

/** Times without an offset are local. */
function analyzeTrips(startTimes, now) {
  const trips = startTimes.map(time =>
    createTrip(0, ['Milk'], {startedAt: new Date(time).toISOString()}),
  );
  return computeAnalytics(trips, 'thirtyDays', new Date(now));
}

// Each row has a Sunday on which the zone's clocks change, with the Mondays
// before and after it. Santiago's change skips midnight.
describe.each([
  ['America/New_York', '2026-03-02', '2026-03-08', '2026-03-09'],
  ['America/New_York', '2026-10-26', '2026-11-01', '2026-11-02'],
  ['Europe/London', '2026-03-23', '2026-03-29', '2026-03-30'],
  ['Europe/London', '2026-10-19', '2026-10-25', '2026-10-26'],
  ['Australia/Lord_Howe', '2026-03-30', '2026-04-05', '2026-04-06'],
  ['America/Santiago', '2026-08-31', '2026-09-06', '2026-09-07'],
])(
  'a streak in %s in the week of %s',
  (timeZone, monday, sunday, nextMonday) => {
    beforeEach(() => setTimeZone(timeZone));

    it('counts its first and last minutes as one week', () => {
      const {streak} = analyzeTrips(
        [`${sunday}T23:59`, `${monday}T00:00`],
        `${nextMonday}T12:00`,
      );

      expect(streak.currentWeekCount).toBe(1);
    });

    it('starts the next week at midnight', () => {
      const {streak} = analyzeTrips(
        [`${nextMonday}T00:00`, `${monday}T00:00`],
        `${nextMonday}T12:00`,
      );

      expect(streak.currentWeekCount).toBe(2);
    });
  },
);

describe('a streak', () => {
  it.each(['Pacific/Kiritimati', 'UTC', 'Pacific/Pago_Pago'])(
    "continues over a 53-week year's end in %s",
    timeZone => {
      setTimeZone(timeZone);

      const {streak} = analyzeTrips(
        [
          '2027-01-04T00:00',
          '2027-01-01T10:00',
          '2026-12-31T10:00',
          '2026-12-27T23:59',
        ],
        '2027-01-05T12:00',
      );

      expect(streak.currentWeekCount).toBe(3);
    },
  );

  it.each([
    ['America/Los_Angeles', 2],
    ['Asia/Kathmandu', 1],
  ])('places one instant in the local week of %s', (timeZone, expected) => {
    setTimeZone(timeZone);

    const {streak} = analyzeTrips(
      ['2027-01-06T12:00Z', '2027-01-03T20:00Z'],
      '2027-01-07T12:00Z',
    );

    expect(streak.currentWeekCount).toBe(expected);
  });
});

describe.each([
  ['America/New_York', '2026-03-20T00:10', '2026-02-18', '2026-02-17'],
  ['America/New_York', '2026-11-20T23:50', '2026-10-21', '2026-10-20'],
  ['Australia/Lord_Howe', '2026-04-20T23:50', '2026-03-21', '2026-03-20'],
  ['America/Santiago', '2026-10-06T00:10', '2026-09-06', '2026-09-05'],
  ['Pacific/Kiritimati', '2027-01-09T00:10', '2026-12-10', '2026-12-09'],
  ['Pacific/Pago_Pago', '2028-03-10T23:50', '2028-02-09', '2028-02-08'],
])('the 30-day window in %s at %s', (timeZone, now, firstDay, previousDay) => {
  beforeEach(() => setTimeZone(timeZone));

  it(`includes the first minute of ${firstDay}`, () => {
    expect(analyzeTrips([`${firstDay}T00:00`], now).tripCount).toBe(1);
  });

  it(`excludes the last minute of ${previousDay}`, () => {
    expect(analyzeTrips([`${previousDay}T23:59`], now).tripCount).toBe(0);
  });
});
