import {SAMPLE_NOW} from '@dev/fakes/createFakeClock';
import {createTrip} from '@dev/scenarios/sampleTrips';

import {computeAnalytics} from './computeAnalytics';

function analyzeTrips(trips, period = 'allTime') {
  return computeAnalytics(trips, period, new Date(SAMPLE_NOW));
}

function createTrips(daysAgo) {
  return daysAgo.map(dayCount => createTrip(dayCount, ['Milk']));
}

describe('the streak', () => {
  it.each([
    ['is zero without trips', [], 0],
    ['counts a week once', [0, 1, 7], 2],
    ['survives a current week without a trip', [7, 14], 2],
    ['ends at a missed week', [0, 14, 21], 1],
    ['is zero after a missed last week', [14, 21], 0],
  ])('%s', (_, daysAgo, expected) => {
    const {streak} = analyzeTrips(createTrips(daysAgo));

    expect(streak.currentWeekCount).toBe(expected);
  });

  it('finds the longest run outside the period', () => {
    const {streak} = analyzeTrips(createTrips([0, 70, 77, 84]), 'thirtyDays');

    expect(streak.longestWeekCount).toBe(3);
  });

  it('marks only the weeks of the current run', () => {
    const {streak} = analyzeTrips(createTrips([7, 14, 28]));

    expect(
      streak.recentWeeks.slice(-5).map(week => week.isInCurrentStreak),
    ).toEqual([false, false, true, true, false]);
  });
});

describe('top items', () => {
  it('counts spellings of one name together, under the latest', () => {
    const {items} = analyzeTrips([
      createTrip(1, ['Milk', 'Bananas']),
      createTrip(2, ['banana']),
    ]);

    expect(items).toMatchObject([
      {name: 'Bananas', count: 2},
      {name: 'Milk', count: 1},
    ]);
  });

  it('counts two rows of one trip once', () => {
    const {items} = analyzeTrips([createTrip(1, ['Milk', 'Milk'])]);

    expect(items).toMatchObject([{name: 'Milk', count: 1}]);
  });

  it('leaves out an item that was not checked', () => {
    const unchecked = {name: 'Milk', categoryId: 'other', checked: false};

    const {items} = analyzeTrips([createTrip(1, [], {items: [unchecked]})]);

    expect(items).toEqual([]);
  });
});

describe('the other figures', () => {
  it.each([
    ['thirtyDays', 1],
    ['year', 2],
    ['allTime', 3],
  ])('limits the trips to %s', (period, expected) => {
    expect(analyzeTrips(createTrips([1, 100, 400]), period).tripCount).toBe(
      expected,
    );
  });

  it('counts a renamed store once, under its latest name', () => {
    const {stores} = analyzeTrips([
      createTrip(1, [], {storeName: 'Corner Market'}),
      createTrip(2, []),
    ]);

    expect(stores).toMatchObject([{name: 'Corner Market', count: 2}]);
  });

  it.each([
    ['a first trip today', [0], 1],
    ['three trips in a first fortnight', [0, 6, 13], 1.5],
    ['one trip in 31 days after earlier trips', [0, 100], 7 / 31],
  ])('gives the weekly rate of %s', (_, daysAgo, expected) => {
    const {tripsPerWeek} = analyzeTrips(createTrips(daysAgo), 'thirtyDays');

    expect(tripsPerWeek).toBeCloseTo(expected);
  });

  it('sums only the totals that were entered', () => {
    const {spend} = analyzeTrips(
      [40, undefined, 0].map(receiptTotal => createTrip(1, [], {receiptTotal})),
    );

    expect(spend).toEqual({total: 40, tripCount: 2});
  });

  it.each([
    [[10, 20, 600], 20],
    [[10, 20], 15],
    [[-60], 0],
  ])('takes the median of durations %j', (minuteCounts, expected) => {
    const trips = minuteCounts.map(minuteCount =>
      createTrip(0, [], {
        endedAt: new Date(
          Date.parse(SAMPLE_NOW) + minuteCount * 60_000,
        ).toISOString(),
      }),
    );

    expect(analyzeTrips(trips).medianDuration).toBe(expected);
  });
});
