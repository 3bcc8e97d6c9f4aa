import {screen} from '@testing-library/react-native';

import {CORNER_FRESH} from '@dev/scenarios/sampleStores';
import {ACTIVE_TRIP, WEEKLY_LIST} from '@dev/scenarios/tripScenarios';
import {
  fillField,
  longPressButton,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '@dev/testing/renderApp';

const MILK = {name: 'Milk', categoryId: 'dairy-eggs'};
const MILK_IN_CUSTOM_STORE = {
  items: [MILK],
  stores: [CORNER_FRESH],
  storeId: CORNER_FRESH.id,
};

function getAisleHeadings() {
  return screen
    .getAllByRole('heading')
    .slice(1)
    .map(heading => heading.props.children);
}

async function assignAisle(itemLabel, aisleName) {
  await longPressButton(itemLabel);
  await pressControl('radio', `Aisle ${aisleName}`);
}

async function chooseStore(name) {
  await pressButton(/^Today's store/);
  await pressControl('radio', name);
}

describe('grouping', () => {
  it('invites the first item on a fresh install', async () => {
    await renderApp();

    expect(screen.getByText('Add your first item')).toBeVisible();
  });

  it('groups items by aisle in route order, with Unassigned last', async () => {
    await renderApp({
      ...MILK_IN_CUSTOM_STORE,
      items: [{name: 'Candles'}, MILK, {name: 'Kale', categoryId: 'produce'}],
    });

    expect(getAisleHeadings()).toEqual(['Produce', 'Dairy', 'Unassigned']);
  });

  it('reorders when the store changes', async () => {
    await renderApp({
      ...MILK_IN_CUSTOM_STORE,
      items: [
        {name: 'Kale', categoryId: 'produce'},
        {name: 'Bread', categoryId: 'bakery'},
      ],
    });

    await chooseStore('Lidl');

    expect(getAisleHeadings()).toEqual(['Bakery', 'Produce']);
  });
});

describe('Assign aisle', () => {
  it('acceptance 2: moves Milk under A3 and highlights A3 on reopening', async () => {
    await renderApp(MILK_IN_CUSTOM_STORE);

    await assignAisle('Milk', 'A3');
    expect(getAisleHeadings()).toEqual(['A3']);

    await longPressButton('Milk');
    expect(screen.getByRole('radio', {checked: true})).toHaveAccessibleName(
      'Aisle A3',
    );
  });

  it('says Unassigned for an item with no aisle', async () => {
    await renderApp({...MILK_IN_CUSTOM_STORE, items: [{name: 'Candles'}]});

    await longPressButton('Candles');

    expect(screen.getByText('Candles · Unassigned')).toBeVisible();
  });

  it('asks for a store first when none is chosen', async () => {
    await renderApp({items: [MILK]});

    await longPressButton('Milk');
    await pressControl('radio', 'Aldi');

    expect(screen.getByText('Milk · Dairy')).toBeVisible();
  });

  it('assigns from the list of aisles', async () => {
    await renderApp(MILK_IN_CUSTOM_STORE);

    await longPressButton('Milk');
    await pressButton('Choose from a list');
    await pressControl('radio', 'A2');

    expect(getAisleHeadings()).toEqual(['A2']);
  });

  it('keeps a separate placement for each store', async () => {
    await renderApp(MILK_IN_CUSTOM_STORE);
    await assignAisle('Milk', 'A4');
    await chooseStore('Kroger');
    await assignAisle('Milk', 'A6');

    await chooseStore('Corner Fresh');

    expect(getAisleHeadings()).toEqual(['A4']);
  });

  it('remembers a placement after a relaunch', async () => {
    const services = await renderApp(MILK_IN_CUSTOM_STORE);
    await assignAisle('Milk', 'A3');

    await relaunchApp(services);

    expect(getAisleHeadings()).toEqual(['A3']);
  });

  it('returns to the category aisle when a placement is forgotten', async () => {
    await renderApp(MILK_IN_CUSTOM_STORE);
    await assignAisle('Milk', 'A3');

    await longPressButton('Milk');
    await pressButton('Forget this aisle');

    expect(getAisleHeadings()).toEqual(['Dairy']);
  });
});

describe('editing an item', () => {
  beforeEach(async () => {
    await renderApp(MILK_IN_CUSTOM_STORE);
    await pressButton('Milk');
  });

  it.each(['Save changes', 'Close'])(
    'keeps a typed quantity on %s',
    async buttonName => {
      await fillField('Quantity', '2 l');
      await pressButton(buttonName);

      expect(screen.getByRole('button', {name: 'Milk, 2 l'})).toBeVisible();
    },
  );

  it('moves the item when its category changes', async () => {
    await pressButton('Category: Dairy & Eggs');
    await pressControl('radio', 'Beverages');
    await pressButton('Save changes');

    expect(getAisleHeadings()).toEqual(['A4']);
  });

  it('names the limit as soon as the name passes it', async () => {
    await fillField('Name', 'x'.repeat(61));

    expect(
      screen.getByText('Keep the name to 60 characters or fewer'),
    ).toBeVisible();
  });

  it('deletes the item', async () => {
    await pressButton('Delete');

    expect(screen.getByText('Add your first item')).toBeVisible();
  });

  it('restores a deleted item with Undo', async () => {
    await pressButton('Delete');
    await pressButton('Undo');

    expect(screen.getByRole('button', {name: 'Milk'})).toBeVisible();
  });
});

describe('starting and cancelling a trip', () => {
  it('opens the trip map', async () => {
    await renderApp(WEEKLY_LIST);

    await pressButton('Start Trip');

    expect(screen.getByText('0 of 14 in the cart')).toBeVisible();
  });

  it('asks for a store when none is chosen, then starts', async () => {
    await renderApp({items: [MILK]});

    await pressButton('Start Trip');
    await pressControl('radio', 'Aldi');

    expect(screen.getByText('0 of 1 in the cart')).toBeVisible();
  });

  it('returns the list to a draft on Cancel', async () => {
    await renderApp(ACTIVE_TRIP);
    await pressButton('Back');

    await pressButton('Cancel trip');
    await pressButton('Yes, cancel');

    expect(screen.getByRole('button', {name: 'Start Trip'})).toBeVisible();
  });
});
