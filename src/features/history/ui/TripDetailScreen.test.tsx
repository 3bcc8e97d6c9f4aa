import {screen} from '@testing-library/react-native';

import {LIST_FULL_MESSAGE} from '@/entities/list/model/ShoppingList';
import {createSampleItems} from '@dev/scenarios/sampleItems';
import {CORNER_FRESH} from '@dev/scenarios/sampleStores';
import {createTrip} from '@dev/scenarios/sampleTrips';
import {pressButton, relaunchApp, renderApp} from '@dev/testing/renderApp';

const KEFIR = {name: 'Kefir', categoryId: 'dairy-eggs', quantity: '2'};
const CAPERS = {name: 'Capers', categoryId: 'canned', quantity: '1 jar'};
const TRIP = createTrip(1, [], {
  items: [
    {...CAPERS, checked: false},
    {...KEFIR, checked: true},
  ],
});

async function openTrip(scenario = {}) {
  const services = await renderApp({
    drawerScreen: 'History',
    stores: [CORNER_FRESH],
    trips: [TRIP],
    ...scenario,
  });
  await pressButton(/\d, Corner Fresh, /);
  return services;
}

describe('a trip', () => {
  it('lists the bought items before the others', async () => {
    await openTrip();

    const texts = screen.getAllByText(/^(Kefir|Not bought|Capers)$/);

    expect(texts.map(text => text.props.children)).toEqual([
      'Kefir',
      'Not bought',
      'Capers',
    ]);
  });

  it('keeps the name of a deleted store', async () => {
    await openTrip({stores: []});

    expect(screen.getByText('Corner Fresh')).toBeVisible();
  });
});

describe('Shop this again', () => {
  it('opens the list with the items and their quantities', async () => {
    await openTrip();

    await pressButton('Shop this again');

    expect(screen.getByRole('button', {name: 'Kefir, 2'})).toBeVisible();
  });

  it('leaves the quantity of a carried item unchanged', async () => {
    await openTrip({items: [CAPERS]});

    await pressButton('Shop this again');

    expect(screen.getByRole('button', {name: 'Capers, 1 jar'})).toBeVisible();
  });

  it.each([
    ['an empty list', 'Corner Fresh', []],
    ['a list with items', 'Aldi', [CAPERS]],
  ])('leaves %s for Aldi at %s', async (_, expectedStoreName, items) => {
    await openTrip({items, storeId: 'builtin-aldi'});

    await pressButton('Shop this again');

    expect(
      screen.getByRole('button', {
        name: new RegExp(`^Today's store: ${expectedStoreName}, `),
      }),
    ).toBeVisible();
  });

  it('is reverted by Undo', async () => {
    await openTrip();
    await pressButton('Shop this again');

    await pressButton('Undo');

    expect(screen.getByText('Add your first item')).toBeVisible();
  });

  it('says so when every item is already listed', async () => {
    await openTrip({items: [KEFIR, CAPERS]});

    await pressButton('Shop this again');

    expect(screen.getByText(/already on your list/)).toBeVisible();
  });

  it('names the limit of a full list', async () => {
    await openTrip({items: createSampleItems(999)});

    await pressButton('Shop this again');

    expect(screen.getByText(LIST_FULL_MESSAGE)).toBeVisible();
  });
});

describe('deleting a trip', () => {
  it('removes it from storage', async () => {
    const services = await openTrip();

    await pressButton('Delete trip');
    await relaunchApp(services, {drawerScreen: 'History'});

    expect(screen.getByText('No trips yet')).toBeVisible();
  });

  it('is reverted by Undo', async () => {
    await openTrip();
    await pressButton('Delete trip');

    await pressButton('Undo');

    expect(screen.getByText('1 of 2 items · 24 min')).toBeVisible();
  });
});
