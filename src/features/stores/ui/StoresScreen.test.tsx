import {screen} from '@testing-library/react-native';

import {CORNER_FRESH} from '@dev/scenarios/sampleStores';
import {
  createDraftEntries,
  createNamedStore,
  INVALID_DRAFT,
} from '@dev/scenarios/storeScenarios';
import {ACTIVE_TRIP} from '@dev/scenarios/tripScenarios';
import {readStoredLayouts} from '@dev/testing/editorActions';
import {
  fillField,
  getControl,
  openDrawerScreen,
  pressButton,
  relaunchApp,
  renderApp,
} from '@dev/testing/renderApp';

const PLACEMENT = {
  itemNameKey: 'milk',
  storeId: CORNER_FRESH.id,
  aisleId: 'corner-fresh-A3',
};
const LAYOUTS = {stores: [CORNER_FRESH], placements: [PLACEMENT]};
const STORES = {...LAYOUTS, drawerScreen: 'Stores'};

function getHeading(name) {
  return screen.getByRole('heading', {name});
}

async function chooseOption(storeName, option) {
  await pressButton(`Options for ${storeName}`);
  await pressButton(option);
}

describe('the free limit', () => {
  it('acceptance 8: opens the Paywall on New custom store', async () => {
    await renderApp(STORES);

    await pressButton('New custom store');

    expect(getHeading('Aisleway Pro')).toBeVisible();
  });

  it.each([
    ['Duplicate', 'Aldi'],
    ['Edit map', 'Imported'],
  ])('opens the Paywall on "%s" for %s', async (option, storeName) => {
    const imported = createNamedStore('Imported', 'imported');
    await renderApp({...STORES, stores: [CORNER_FRESH, imported]});

    await chooseOption(storeName, option);

    expect(getHeading('Aisleway Pro')).toBeVisible();
  });

  it('continues into the editor after subscribing', async () => {
    await renderApp(STORES);
    await pressButton('New custom store');

    await pressButton('Subscribe');

    expect(getHeading('New store')).toBeVisible();
  });

  it('does not count imported stores', async () => {
    await renderApp({...STORES, stores: [{...CORNER_FRESH, kind: 'imported'}]});

    await pressButton('New custom store');

    expect(getHeading('New store')).toBeVisible();
  });
});

describe('a lapse of Pro with 5 stores', () => {
  const stores = [
    CORNER_FRESH,
    ...['North', 'East', 'South', 'West'].map(name => createNamedStore(name)),
  ];
  let services;

  beforeEach(async () => {
    services = await renderApp({...STORES, stores, isPro: true});
    services.billing.mode.set('lapsed');
    await relaunchApp(services, {drawerScreen: 'Stores'});
  });

  it('loses no store and no placement', async () => {
    expect(screen.getAllByText('Your layout · 10 aisles')).toHaveLength(5);
    expect(await readStoredLayouts(services)).toEqual({...LAYOUTS, stores});
  });

  it('still edits and saves the fifth', async () => {
    await chooseOption('West', 'Edit map');
    await pressButton('Add aisle');

    await pressButton('Save');

    expect((await readStoredLayouts(services)).stores[4].aisles).toHaveLength(
      11,
    );
  });

  it('still sets the fifth for today', async () => {
    await chooseOption('West', 'Set for today');

    expect(screen.getByLabelText(/^West, .*, Today$/)).toBeVisible();
  });

  it('blocks a sixth', async () => {
    await pressButton('New custom store');

    expect(getHeading('Aisleway Pro')).toBeVisible();
  });
});

describe('Duplicate', () => {
  it('opens a custom copy of a built-in in the editor', async () => {
    await renderApp({drawerScreen: 'Stores'});

    await chooseOption('Aldi', 'Duplicate');

    expect(getHeading('Edit store')).toBeVisible();
    expect(screen.getByText('My Aldi')).toBeVisible();
  });

  it('copies the placements', async () => {
    const services = await renderApp({...STORES, isPro: true});

    await chooseOption('Corner Fresh', 'Duplicate');

    const {stores, placements} = await readStoredLayouts(services);
    expect(placements).toEqual([
      PLACEMENT,
      {...PLACEMENT, storeId: stores[1].id},
    ]);
  });
});

describe('Rename', () => {
  async function renameStore(name) {
    await chooseOption('Corner Fresh', 'Rename');
    await fillField('Store name', name);
    await pressButton('Save name');
  }

  it('shows the new name', async () => {
    await renderApp(STORES);

    await renameStore(' Mill  Road ');

    expect(screen.getByLabelText('Options for Mill Road')).toBeVisible();
  });

  it("also renames the store's unsaved draft", async () => {
    await renderApp({...STORES, rawEntries: createDraftEntries(INVALID_DRAFT)});

    await renameStore('Mill Road');

    expect(screen.getByText('Mill Road has unsaved changes')).toBeVisible();
  });

  it.each([
    ['Enter the store name', '  '],
    ['Keep the store name to 60 characters or fewer', 'x'.repeat(61)],
  ])('says "%s"', async (message, name) => {
    await renderApp(STORES);

    await renameStore(name);

    expect(screen.getByText(message)).toBeVisible();
  });
});

describe('Delete', () => {
  it('clears the store and its placements', async () => {
    const services = await renderApp(STORES);

    await chooseOption('Corner Fresh', 'Delete');

    expect(await readStoredLayouts(services)).toEqual({
      stores: [],
      placements: [],
    });
  });

  it('restores both on Undo', async () => {
    const services = await renderApp(STORES);
    await chooseOption('Corner Fresh', 'Delete');

    await pressButton('Undo');

    expect(await readStoredLayouts(services)).toEqual(LAYOUTS);
  });

  it.each([
    ['the open list uses the store', {storeId: CORNER_FRESH.id}],
    ['it has unsaved changes', {rawEntries: createDraftEntries(INVALID_DRAFT)}],
    ['it is published', {stores: [{...CORNER_FRESH, communityId: 'c91f'}]}],
  ])('asks first when %s', async (_, seed) => {
    const services = await renderApp({...STORES, ...seed});

    await chooseOption('Corner Fresh', 'Delete');

    expect(getHeading('Delete Corner Fresh?')).toBeVisible();
    expect((await readStoredLayouts(services)).stores).toHaveLength(1);
  });

  it('leaves the open list without a store', async () => {
    await renderApp({...STORES, storeId: CORNER_FRESH.id});
    await chooseOption('Corner Fresh', 'Delete');

    await pressButton('Delete store');
    await openDrawerScreen('List');

    expect(getControl('button', "Today's store: Choose a store")).toBeVisible();
  });

  it('keeps past trips to the store', async () => {
    await renderApp(ACTIVE_TRIP);
    await pressButton('Finish');
    await pressButton('Save trip');
    await openDrawerScreen('Stores');
    await chooseOption('Corner Fresh', 'Delete');

    await pressButton('Delete store');
    await openDrawerScreen('History');

    expect(
      screen.getByRole('button', {name: /\d, Corner Fresh, /}),
    ).toBeVisible();
  });
});

it('opens Publish for a custom store', async () => {
  await renderApp(STORES);

  await chooseOption('Corner Fresh', 'Publish');

  expect(getHeading('Publish layout')).toBeVisible();
});

it('links to the community map', async () => {
  await renderApp(STORES);

  await pressButton('Find your branch');

  expect(getHeading(/^Community/)).toBeVisible();
});
