import {screen} from '@testing-library/react-native';

import {CORNER_FRESH} from '@dev/scenarios/sampleStores';
import {
  createDraftEntries,
  createEditorScenario,
  createNamedStore,
  INVALID_DRAFT,
  NEW_STORE_EDITOR,
} from '@dev/scenarios/storeScenarios';
import {dragOnCanvas, readStoredLayouts} from '@dev/testing/editorActions';
import {
  fillField,
  longPressButton,
  openDrawerScreen,
  pressButton,
  pressControl,
  renderApp,
} from '@dev/testing/renderApp';

import {createBlankStore} from '../model/storeEdits';

const EDITOR = createEditorScenario(CORNER_FRESH);
const BLANK_STORE = createBlankStore(new Date(0));

function getHighlightedAisleIds() {
  return screen
    .getAllByTestId(/^aisle-/, {includeHiddenElements: true})
    .filter(shape => shape.props.stroke)
    .map(shape => shape.props.testID);
}

function renderDraft(draft) {
  return renderApp({...EDITOR, rawEntries: createDraftEntries(draft)});
}

async function saveNewStore(name) {
  await pressButton('Save');
  await fillField('Store name', name);
  await pressButton('Save store');
}

describe('a blocked save', () => {
  it('acceptance 3: blocks two overlapping aisles and highlights both', async () => {
    const services = await renderApp(NEW_STORE_EDITOR);
    await dragOnCanvas(BLANK_STORE, {x: 5, y: 5}, {x: 8, y: 20});
    await dragOnCanvas(BLANK_STORE, {x: 20, y: 10}, {x: 6, y: 13});
    await dragOnCanvas(BLANK_STORE, {x: 30, y: 5}, {x: 33, y: 20});

    await pressButton('Save');

    expect(screen.getByText('Not saved. A1 and A2 overlap.')).toBeVisible();
    expect(getHighlightedAisleIds()).toEqual(['aisle-A1', 'aisle-A2']);
    expect((await readStoredLayouts(services)).stores).toEqual([]);
  });

  it.each([
    ['Add at least one aisle', {aisles: []}],
    ['The entrance is outside the store', {entrance: {x: 36, y: 0}}],
    ['The checkout is outside the store', {checkout: {x: 0, y: -1}}],
    ['Dairy sticks out of the store', {width: 35}],
    [
      'An aisle needs a name of 1 to 30 characters',
      {aisles: [{...CORNER_FRESH.aisles[0], name: ' '}]},
    ],
  ])('says "%s"', async (message, changes) => {
    await renderDraft({...CORNER_FRESH, ...changes});

    await pressButton('Save');

    expect(screen.getByText(`Not saved. ${message}.`)).toBeVisible();
  });

  it('selects the aisle of a problem chosen from the list', async () => {
    await renderDraft(INVALID_DRAFT);
    await pressButton('Save');
    await pressButton('1 more');

    await pressButton('2 aisles are named A4');

    expect(
      screen.getByRole('radio', {name: 'Aisle A4', checked: true}),
    ).toBeVisible();
  });

  it('clears a highlight as soon as its problem is fixed', async () => {
    await renderDraft(INVALID_DRAFT);
    await pressButton('Save');
    await pressControl('radio', 'Aisle A2');

    await pressButton('Move right');

    expect(getHighlightedAisleIds()).toEqual(['aisle-A4', 'aisle-A4']);
  });

  it('does not go on to Publish', async () => {
    await renderDraft(INVALID_DRAFT);

    await pressButton('Publish');

    expect(screen.getByText('Not saved. A1 and A2 overlap.')).toBeVisible();
  });

  it('opens the Paywall for a draft that would pass the free limit', async () => {
    await renderApp({
      stores: [CORNER_FRESH],
      drawerScreen: 'Stores',
      rawEntries: createDraftEntries(createNamedStore('Second')),
    });
    await pressButton('Continue');

    await pressButton('Save');

    expect(screen.getByRole('heading', {name: 'Aisleway Pro'})).toBeVisible();
  });
});

describe('a successful save', () => {
  it('acceptance 2: assigns Milk to A3 of a store made in the editor', async () => {
    await renderApp({
      items: [{name: 'Milk', categoryId: 'dairy-eggs'}],
      drawerScreen: 'Stores',
    });
    await pressButton('New custom store');
    await pressButton('Add aisles');
    await pressButton('Add 6 aisles');
    await saveNewStore('High Street');
    await pressButton('Done');
    await openDrawerScreen('List');

    await longPressButton('Milk');
    await pressControl('radio', 'Aisle A3');
    expect(screen.getByRole('heading', {name: 'A3'})).toBeVisible();

    await longPressButton('Milk');
    expect(screen.getByRole('radio', {name: 'Aisle A3'})).toBeChecked();
  });

  it('names the categories that have no aisle yet', async () => {
    await renderApp(EDITOR);

    await pressButton('Save');

    expect(
      screen.getByText('No aisle yet for Alcohol, Baby, Pets'),
    ).toBeVisible();
  });

  it("does not replace today's store", async () => {
    await renderApp({...NEW_STORE_EDITOR, storeId: 'builtin-aldi'});
    await pressButton('Add Produce');

    await saveNewStore('High Street');
    await pressButton('Done');

    expect(screen.getByLabelText(/^Aldi, .*, Today$/)).toBeVisible();
  });

  it('clears the placements of a deleted aisle only', async () => {
    const placements = ['A2', 'A3'].map(name => ({
      itemNameKey: `item in ${name}`,
      storeId: CORNER_FRESH.id,
      aisleId: `corner-fresh-${name}`,
    }));
    const services = await renderApp({...EDITOR, placements});
    await pressControl('radio', 'Aisle A3');
    await pressButton('Delete aisle');

    await pressButton('Save');

    expect((await readStoredLayouts(services)).placements).toEqual([
      placements[0],
    ]);
  });

  it.each([
    ['imported', undefined],
    ['custom', 'c91f'],
  ])(
    'stores a(n) %s store as custom, with communityId %s',
    async (kind, expectedId) => {
      const services = await renderApp(
        createEditorScenario({...CORNER_FRESH, kind, communityId: 'c91f'}),
      );
      await pressButton('Mirror');

      await pressButton('Save');

      const [store] = (await readStoredLayouts(services)).stores;
      expect([store.kind, store.communityId]).toEqual(['custom', expectedId]);
    },
  );

  it('goes on to Publish', async () => {
    await renderApp(EDITOR);
    await pressButton('Mirror');

    await pressButton('Publish');

    expect(screen.getByRole('heading', {name: 'Publish layout'})).toBeVisible();
  });
});
