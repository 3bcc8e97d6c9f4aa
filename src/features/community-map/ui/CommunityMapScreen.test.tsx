import {act, screen} from '@testing-library/react-native';

import {SLOW_RESPONSE_MS, waitForDelay} from '@dev/fakes/ModeControl';
import {
  createLondonScenario,
  createMapScenario,
} from '@dev/scenarios/communityScenarios';
import {createSampleLayout} from '@dev/scenarios/sampleLayouts';
import {
  flushRequests,
  OFFLINE_MESSAGE,
  pressAndFlush,
} from '@dev/testing/communityActions';
import {
  advanceTimers,
  openDrawerScreen,
  relaunchApp,
  renderApp,
} from '@dev/testing/renderApp';

const PARIS = createMapScenario(48.86, 2.36, 13);
const NEW_LAYOUT = createSampleLayout(['New Grocer', 'Hoxton', 51.532, -0.092]);

async function openMap(scenario = createLondonScenario()) {
  const services = await renderApp(scenario);
  await flushRequests();
  return services;
}

async function runAndFlush(action) {
  await act(action);
  await flushRequests();
}

function queryPin(storeName) {
  return screen.queryByRole('button', {name: `Pin: ${storeName}`});
}

describe('location', () => {
  it('shows the world with no location and no last search', async () => {
    await openMap({drawerScreen: 'Community'});

    expect(screen.getByText('19 layouts in this area')).toBeVisible();
  });

  it('does not ask for permission on opening', async () => {
    const {location} = await openMap();

    expect(location.mode.get()).toBe('prompt');
  });

  it('opens near the user once permission is granted', async () => {
    await openMap({...PARIS, modes: {location: 'granted'}});

    expect(queryPin('Green Basket')).toBeVisible();
  });

  it('searches around the user on "Near me"', async () => {
    await openMap(PARIS);

    await pressAndFlush('Near me');

    expect(queryPin('Green Basket')).toBeVisible();
  });

  it('stays on the last searched area when permission is denied', async () => {
    await openMap({...PARIS, modes: {location: 'denied'}});

    await pressAndFlush('Near me');

    expect(screen.getByText(/^Location is off/)).toBeVisible();
    expect(queryPin('Le Petit Marché')).toBeVisible();
  });

  it('keeps a moved map in place when the position arrives late', async () => {
    await openMap({...PARIS, modes: {location: 'slow'}});
    await pressAndFlush('Zoom out');

    await advanceTimers(SLOW_RESPONSE_MS);
    await flushRequests();

    expect(queryPin('Le Petit Marché')).toBeVisible();
  });
});

describe('searching', () => {
  it('lists results nearest first', async () => {
    await openMap();

    const rows = screen.getAllByRole('button', {name: /^(Canal|Daily|Green)/});
    expect(rows[0]).toHaveAccessibleName(/^Green Basket, /);
    expect(rows[2]).toHaveAccessibleName(/^Canal Larder, /);
  });

  it('does not offer "Search this area" until the map moves', async () => {
    await openMap();

    expect(screen.queryByText('Search this area')).toBeNull();
  });

  it('reopens on the last searched area', async () => {
    const services = await openMap();
    await pressAndFlush('Zoom out');
    await pressAndFlush('Search this area');

    await relaunchApp(services, {drawerScreen: 'Community'});
    await flushRequests();

    expect(queryPin('Corner Fresh')).toBeVisible();
  });

  it('never lets a slow earlier search replace a later one', async () => {
    const {communityApi} = await openMap({
      ...PARIS,
      modes: {communityApi: 'slow'},
    });
    communityApi.mode.set('working');
    await pressAndFlush('Near me');

    await advanceTimers(SLOW_RESPONSE_MS);

    expect(queryPin('Green Basket')).toBeVisible();
    expect(queryPin('Le Petit Marché')).toBeNull();
  });

  it('says to zoom in when the area has more than 50 layouts', async () => {
    await openMap(createLondonScenario({communityApi: 'crowded'}));

    expect(screen.getByText('Zoom in for more')).toBeVisible();
  });

  it('finds a pin across the antimeridian', async () => {
    await openMap(createMapScenario(-17, 179.5, 7));

    expect(queryPin('Island Market')).toBeVisible();
  });

  it('retries after a server failure', async () => {
    const {communityApi} = await openMap(
      createLondonScenario({communityApi: 'server'}),
    );
    communityApi.mode.set('working');

    await pressAndFlush('Retry');

    expect(queryPin('Green Basket')).toBeVisible();
  });

  it('says when the device is offline', async () => {
    await openMap(createLondonScenario({connectivity: 'offline'}));

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeVisible();
  });

  it('searches when the network returns', async () => {
    const {connectivity} = await openMap(
      createLondonScenario({connectivity: 'offline'}),
    );

    await runAndFlush(() => connectivity.mode.set('online'));

    expect(queryPin('Green Basket')).toBeVisible();
  });
});

describe('clusters', () => {
  it('zooms in until a tapped cluster splits', async () => {
    await openMap(createMapScenario(40.72, -73.98, 6));

    await pressAndFlush('Group of 3 layouts');

    expect(queryPin('Harvest Foods')).toBeVisible();
  });

  it('lists the layouts of a cluster that no zoom splits', async () => {
    await openMap();

    await pressAndFlush('Group of 2 layouts');

    expect(screen.getByText('2 layouts at this spot')).toBeVisible();
  });
});

describe('live pins', () => {
  const event = {type: 'published', pin: NEW_LAYOUT};

  it('adds a layout as it is published', async () => {
    const {communitySocket} = await openMap();

    await runAndFlush(() => communitySocket.emitLayoutEvent(event));

    expect(queryPin('New Grocer')).toBeVisible();
  });

  it('keeps a layout whose event overtakes the search response', async () => {
    const {communityApi, communitySocket} = await openMap(PARIS);
    communityApi.searchPins = () =>
      waitForDelay(SLOW_RESPONSE_MS).then(() => ({
        layouts: [],
        hasMore: false,
      }));
    await pressAndFlush('Near me');
    await runAndFlush(() => communitySocket.emitLayoutEvent(event));

    await advanceTimers(SLOW_RESPONSE_MS);

    expect(queryPin('New Grocer')).toBeVisible();
  });

  it('catches up after the socket reconnects', async () => {
    const {communityApi, communitySocket} = await openMap(
      createLondonScenario({communitySocket: 'disconnected'}),
    );
    communityApi.layoutsById.set(NEW_LAYOUT.recordId, NEW_LAYOUT);

    await runAndFlush(() => communitySocket.mode.set('connected'));

    expect(queryPin('New Grocer')).toBeVisible();
  });

  it('closes the socket when the user leaves the screen', async () => {
    const {communitySocket} = await openMap();
    expect(communitySocket.openConnections.size).toBe(1);

    await openDrawerScreen('List');

    expect(communitySocket.openConnections.size).toBe(0);
  });
});
