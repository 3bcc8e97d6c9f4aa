import {screen} from '@testing-library/react-native';

import {createSampleTrips, createTrip} from '@dev/scenarios/sampleTrips';
import {
  openDrawerScreen,
  pressButton,
  pressControl,
  renderApp,
} from '@dev/testing/renderApp';

const TRIPS = [
  createTrip(7, ['Milk'], {receiptTotal: 10}),
  createTrip(14, ['Milk', 'Rice'], {receiptTotal: 30.5}),
  createTrip(70, [], {
    storeId: 'builtin-aldi',
    storeName: 'Aldi',
    items: [{name: 'Milk', categoryId: 'dairy-eggs', checked: true}],
  }),
];

function openAnalytics(scenario = {}) {
  return renderApp({drawerScreen: 'Analytics', trips: TRIPS, ...scenario});
}

describe('the free plan', () => {
  it('invites a first trip', async () => {
    await openAnalytics({trips: []});

    expect(screen.getByText('Nothing to chart yet')).toBeVisible();
  });

  it('shows five top items', async () => {
    await openAnalytics({trips: createSampleTrips(5)});

    expect(screen.getAllByRole('img', {name: /: bought/})).toHaveLength(5);
  });

  it('counts the last 30 days and says so', async () => {
    await openAnalytics();

    expect(screen.getByLabelText('Milk: bought 2 times')).toBeVisible();
    expect(screen.getByText('Times bought in the last 30 days')).toBeVisible();
  });

  it('hides the streak chart', async () => {
    await openAnalytics();

    expect(screen.queryByLabelText(/^Trips by week/)).toBeNull();
  });

  it('opens the Paywall from the list of what Pro adds', async () => {
    await openAnalytics();

    await pressButton('Unlock full analytics');

    expect(screen.getByRole('button', {name: 'Subscribe'})).toBeVisible();
  });
});

describe('the Pro dashboard', () => {
  it.each([
    /^Trips by week\. Week of 19 Oct: 0 trips, .*Week of 28 Dec: 1 trip, /,
    'Usual trip: 24 min',
    'Milk: bought 3 times',
    'Corner Fresh: 2 trips',
    /^Trips by day of the week\. Monday: 0 trips, .*day: 3 trips/,
    'Total spent: 40.50',
    'Average trip: 20.25',
    'Dairy & Eggs: 25%',
    /15 to 29: 3 trips/,
  ])('has the text alternative %s', async label => {
    await openAnalytics({isPro: true});

    expect(screen.getByLabelText(label)).toBeVisible();
  });

  it('recounts for the chosen period', async () => {
    await openAnalytics({isPro: true});

    await pressControl('radio', '30 days');

    expect(screen.getByLabelText('Milk: bought 2 times')).toBeVisible();
  });

  it('offers all time when the period has no trip', async () => {
    await openAnalytics({isPro: true, trips: [createTrip(400, ['Tea'])]});

    await pressButton('Show all time');

    expect(screen.getByLabelText('Tea: bought 1 time')).toBeVisible();
  });

  it('shows no amount when no total was entered', async () => {
    await openAnalytics({isPro: true, trips: [createTrip(1, ['Tea'])]});

    expect(screen.queryByLabelText(/^Total spent/)).toBeNull();
  });

  it('reflects a trip deleted while the screen was unfocused', async () => {
    await openAnalytics({isPro: true});
    await openDrawerScreen('History');
    await pressButton(/\d, Aldi, /);
    await pressButton('Delete trip');

    await openDrawerScreen('Analytics');

    expect(screen.getByLabelText('Milk: bought 2 times')).toBeVisible();
  });
});
