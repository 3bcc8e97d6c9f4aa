import {screen} from '@testing-library/react-native';

import {ACTIVE_TRIP, WEEKLY_LIST} from '@dev/scenarios/tripScenarios';
import {
  createScenarioServices,
  getControl,
  pressButton,
  relaunchApp,
  renderApp,
} from '@dev/testing/renderApp';

it('shows the list when billing never answers', async () => {
  const services = createScenarioServices({
    ...WEEKLY_LIST,
    modes: {connectivity: 'offline'},
  });
  services.billing.getEntitlement = () => new Promise(() => {});

  await renderApp({}, services);

  expect(getControl('button', 'Onions')).toBeVisible();
});

it.each(['working', 'failingReads'])(
  'hides the splash screen with storage in mode %s',
  async mode => {
    const services = createScenarioServices({modes: {storage: mode}});
    jest.spyOn(services.splash, 'hide');

    await renderApp({}, services);

    expect(services.splash.hide).toHaveBeenCalled();
  },
);

describe('a failed read at launch', () => {
  const scenario = {...WEEKLY_LIST, modes: {storage: 'failingReads'}};

  it('is reported instead of an empty list', async () => {
    await renderApp(scenario);

    expect(screen.getByText("Couldn't open your list")).toBeVisible();
  });

  it('can be retried', async () => {
    const {storage} = await renderApp(scenario);

    storage.mode.set('working');
    await pressButton('Try again');

    expect(getControl('button', 'Onions')).toBeVisible();
  });
});

describe('a failed write', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp(WEEKLY_LIST);
    services.storage.mode.set('failingWrites');
    await pressButton('Start Trip');
  });

  it('is shown', () => {
    expect(screen.getByText(/aren't saved yet/)).toBeVisible();
  });

  it('is stored by Retry', async () => {
    services.storage.mode.set('working');

    await pressButton('Retry');
    await relaunchApp(services);

    expect(screen.getByText('0 of 14 in the cart')).toBeVisible();
  });
});

it('reports a corrupt value and opens the other data', async () => {
  await renderApp({...WEEKLY_LIST, rawEntries: {meals: '{'}});

  expect(screen.getByText(/couldn't be read/)).toBeVisible();
  expect(getControl('button', 'Onions')).toBeVisible();
});

it('does not overwrite a newer-version value at launch', async () => {
  const list = '{"version":99,"data":{}}';

  const {storage} = await renderApp({rawEntries: {list}});

  expect(storage.entries.list).toBe(list);
});

it('recovers from a rendering error with Try again', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const services = createScenarioServices(ACTIVE_TRIP);
  jest.spyOn(services.keepAwake, 'activate').mockImplementationOnce(() => {
    throw new Error('Simulated failure.');
  });
  await renderApp({}, services);

  await pressButton('Try again');

  expect(screen.getByText('5 of 14 in the cart')).toBeVisible();
});
