import {screen} from '@testing-library/react-native';

import {createTrip} from '@dev/scenarios/sampleTrips';
import {ACTIVE_TRIP} from '@dev/scenarios/tripScenarios';
import {
  createScenarioServices,
  openDrawerScreen,
  pressButton,
  relaunchApp,
  renderApp,
} from '@dev/testing/renderApp';
import {stubStorageRead} from '@dev/testing/stubStorageRead';

const HISTORY = {
  drawerScreen: 'History',
  trips: [
    createTrip(1, ['Milk', 'Eggs'], {receiptTotal: 1234.5}),
    createTrip(20, ['Rice'], {storeName: 'Aldi'}),
    createTrip(45, ['Tea'], {storeName: 'Lidl'}),
    createTrip(46, ['Tea'], {storeName: 'Lidl'}),
  ],
};

function getMonthHeadings() {
  return screen
    .getAllByRole('heading', {name: /\d{4}$/})
    .map(heading => heading.props.children);
}

async function renderWithStubbedRead(keyPattern, readValue) {
  const services = createScenarioServices(HISTORY);
  const stub = stubStorageRead(services, keyPattern, readValue);
  await renderApp(HISTORY, services);
  return stub;
}

describe('a finished trip', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp(ACTIVE_TRIP);
    await pressButton('Finish');
    await pressButton('Save trip');
  });

  it('acceptance 6: appears in History with its item count', async () => {
    await openDrawerScreen('History');

    expect(
      screen.getByRole('button', {name: /\d, Corner Fresh, /}),
    ).toHaveTextContent(/5 of 14 items · 12 min/);
  });

  it('is still in History after a relaunch', async () => {
    await relaunchApp(services, {drawerScreen: 'History'});

    expect(screen.getByText('5 of 14 items · 12 min')).toBeVisible();
  });
});

describe('the list of trips', () => {
  it('leads to the list when there is no trip', async () => {
    await renderApp({drawerScreen: 'History'});

    await pressButton('Go to my list');

    expect(screen.getByText('Add your first item')).toBeVisible();
  });

  it('groups trips by month, newest first', async () => {
    await renderApp({...HISTORY, isPro: true});

    expect(getMonthHeadings()).toEqual([
      'January 2027',
      'December 2026',
      'November 2026',
    ]);
  });

  it('shows a receipt total without a currency', async () => {
    await renderApp(HISTORY);

    expect(screen.getByText('1,234.50')).toBeVisible();
  });

  it('hides trips older than 30 days on the free plan', async () => {
    await renderApp(HISTORY);

    expect(getMonthHeadings()).toEqual(['January 2027', 'December 2026']);
  });

  it('tells a free user how many older trips are kept', async () => {
    await renderApp(HISTORY);

    expect(screen.getByText('2 older trips kept')).toBeVisible();
  });
});

describe('loading', () => {
  it('shows progress while the trips load', async () => {
    await renderWithStubbedRead(/^trips\//, () => new Promise(() => {}));

    expect(screen.getByText('Loading your trips…')).toBeVisible();
  });

  it('reports a failed read instead of an empty history', async () => {
    await renderWithStubbedRead(/^trips\//);

    expect(screen.getByText("Couldn't load your trips")).toBeVisible();
  });

  it('loads a failed month on Retry', async () => {
    const stub = await renderWithStubbedRead(/^trips\/2026-12/);
    stub.mockRestore();

    await pressButton('Retry');

    expect(screen.getByText('Aldi')).toBeVisible();
  });
});
