import {screen, userEvent} from '@testing-library/react-native';

import {FADED_AISLE_OPACITY} from '@/entities/store/ui/AisleShape';
import {waitForDelay} from '@dev/fakes/ModeControl';
import {createSampleItems} from '@dev/scenarios/sampleItems';
import {CORNER_FRESH} from '@dev/scenarios/sampleStores';
import {ACTIVE_TRIP} from '@dev/scenarios/tripScenarios';
import {
  advanceTimers,
  createScenarioServices,
  fillField,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '@dev/testing/renderApp';

const TRIP = {
  ...ACTIVE_TRIP,
  items: [
    {name: 'Oats', categoryId: 'breakfast'},
    {name: 'Honey', categoryId: 'breakfast'},
    {name: 'Milk', categoryId: 'dairy-eggs'},
    {name: 'Capers', categoryId: 'other'},
  ],
};

const COLD_AISLE_AT_ENTRANCE = {
  ...TRIP,
  isTripActive: false,
  stores: [{...CORNER_FRESH, entrance: {x: 30, y: 5}}],
};

function getAisleOpacity(name) {
  return screen
    .getAllByTestId(`aisle-${name}`, {includeHiddenElements: true})
    .at(-1).props.fillOpacity;
}

function getChip(name) {
  return screen.getByRole('checkbox', {name});
}

async function pressChips(...names) {
  for (const name of names) {
    await pressControl('checkbox', name);
  }
}

describe('the route', () => {
  it('acceptance 4: visits a cold aisle at the entrance last under coldLast', async () => {
    await renderApp(COLD_AISLE_AT_ENTRANCE);

    await pressButton('Start Trip');

    expect(screen.getByRole('heading', {name: 'A3'})).toBeVisible();
    expect(screen.getByRole('button', {name: 'Next: Dairy'})).toBeVisible();
  });

  it('starts at the nearest aisle for a free user', async () => {
    await renderApp({...COLD_AISLE_AT_ENTRANCE, isPro: false});

    await pressButton('Start Trip');

    expect(screen.getByRole('heading', {name: 'Dairy'})).toBeVisible();
  });

  it('keeps its Pro order when Pro lapses during the trip', async () => {
    const services = await renderApp(COLD_AISLE_AT_ENTRANCE);
    await pressButton('Start Trip');

    services.billing.mode.set('lapsed');
    await relaunchApp(services);

    expect(screen.getByRole('heading', {name: 'A3'})).toBeVisible();
  });
});

describe('checking items', () => {
  it('acceptance 5: greys both chips and fades A3', async () => {
    await renderApp(TRIP);

    await pressChips('Oats in A3', 'Honey in A3');

    expect(getChip('Oats in A3')).toBeChecked();
    expect(getChip('Honey in A3')).toBeChecked();
    expect(getAisleOpacity('A3')).toBe(FADED_AISLE_OPACITY);
  });

  it('restores a faded aisle when its last item is tapped again', async () => {
    await renderApp(TRIP);

    await pressChips('Oats in A3', 'Honey in A3', 'Honey in A3');

    expect(getChip('Honey in A3')).not.toBeChecked();
    expect(getAisleOpacity('A3')).toBe(1);
  });

  it('checks the map chip from the panel', async () => {
    await renderApp(TRIP);

    await pressChips('Oats');

    expect(getChip('Oats in A3')).toBeChecked();
  });

  it('gives a light haptic', async () => {
    const {haptics} = await renderApp(TRIP);
    jest.spyOn(haptics, 'playLightImpact');

    await pressChips('Oats');

    expect(haptics.playLightImpact).toHaveBeenCalledTimes(1);
  });

  it('checks the whole aisle and moves on with Aisle done', async () => {
    await renderApp(TRIP);

    await pressButton('Aisle done');

    expect(screen.getByText('2 of 4 in the cart')).toBeVisible();
    expect(screen.getByRole('heading', {name: 'Dairy'})).toBeVisible();
  });

  it('undoes Aisle done in one step, keeping earlier checks', async () => {
    await renderApp(TRIP);
    await pressChips('Oats');
    await pressButton('Aisle done');

    await pressButton('Undo');

    expect(getChip('Oats')).toBeChecked();
    expect(getChip('Honey')).not.toBeChecked();
  });

  it('leads back to a skipped aisle', async () => {
    await renderApp(TRIP);
    await pressButton('Next: Dairy');

    await pressButton('Aisle done');

    expect(screen.getByRole('heading', {name: 'A3'})).toBeVisible();
  });
});

describe('the Unassigned tray', () => {
  beforeEach(async () => {
    await renderApp(TRIP);
    await pressChips('Oats');
    await pressControl('radio', 'Aisle A1');
    await pressButton('Unassigned (1)');
  });

  it('checks and places an item with Found it here', async () => {
    await pressButton('Found it here: Capers');

    expect(getChip('Capers in A1')).toBeChecked();
  });

  it('returns the item to the tray on Undo', async () => {
    await pressButton('Found it here: Capers');

    await pressButton('Undo');

    expect(screen.getByRole('button', {name: 'Unassigned (1)'})).toBeVisible();
  });

  it('adds an assigned aisle to the route and keeps the checks', async () => {
    await userEvent.longPress(getChip('Capers'));
    await pressButton('Choose from a list');
    await pressControl('radio', 'A5');

    expect(getChip('Capers in A5')).not.toBeChecked();
    expect(getChip('Oats in A3')).toBeChecked();
  });
});

it('reaches the end of a long Unassigned tray with Show more', async () => {
  await renderApp({
    ...TRIP,
    items: createSampleItems(31).map(({name}) => ({name})),
  });
  await pressButton('Unassigned (31)');

  await pressButton('Show more');

  expect(screen.getAllByRole('checkbox')).toHaveLength(31);
});

describe('continuity', () => {
  it('keeps the checks when an item is added', async () => {
    await renderApp(TRIP);
    await pressChips('Oats');

    await pressButton('Add');
    await fillField('Item name', 'apples');
    await pressButton('Save');

    expect(screen.getByText('1 of 5 in the cart')).toBeVisible();
  });

  it('keeps the checks when the store changes', async () => {
    await renderApp(TRIP);
    await pressChips('Oats');

    await pressButton('Back');
    await pressButton(/^Today's store/);
    await pressControl('radio', 'Aldi');
    await pressButton('Resume Trip');

    expect(screen.getByText('1 of 4 in the cart')).toBeVisible();
  });

  it('resumes with all of 20 fast checks made over slow, uneven storage', async () => {
    const items = createSampleItems(20).map(({name}) => ({
      name,
      categoryId: 'breakfast',
    }));
    const services = await renderApp({...TRIP, items});
    const {setMany} = services.storage;
    const delays = [900, 10, 600, 50, 1200];
    services.storage.setMany = entries =>
      waitForDelay(delays.shift() ?? 5).then(() => setMany(entries));

    await pressChips(...items.map(item => item.name));
    await advanceTimers(3000);
    await relaunchApp(services);

    expect(screen.getByText('20 of 20 in the cart')).toBeVisible();
  });

  it('keeps the screen on only while the map is open', async () => {
    const services = createScenarioServices(TRIP);
    const calls = [];
    services.keepAwake = {
      activate: () => calls.push('activate'),
      deactivate: () => calls.push('deactivate'),
    };
    await renderApp(TRIP, services);

    await pressButton('Back');

    expect(calls).toEqual(['activate', 'deactivate']);
  });

  it('asks for a store when the trip has lost its own', async () => {
    await renderApp({...TRIP, stores: []});

    await pressButton('Choose a store');
    await pressControl('radio', 'Aldi');

    expect(screen.getByText('0 of 4 in the cart')).toBeVisible();
  });
});
