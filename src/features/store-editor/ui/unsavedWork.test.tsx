import {act, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';

import {CORNER_FRESH} from '@dev/scenarios/sampleStores';
import {createEditorScenario} from '@dev/scenarios/storeScenarios';
import {readStoredLayouts} from '@dev/testing/editorActions';
import {pressButton, relaunchApp, renderApp} from '@dev/testing/renderApp';

const EDITOR = {...createEditorScenario(CORNER_FRESH), isPro: true};
const DRAFT_NOTICE = 'Corner Fresh has unsaved changes';

async function renderWithUnsavedAisle() {
  const services = await renderApp(EDITOR);
  await pressButton('Add Alcohol');
  return services;
}

function getHeading(name) {
  return screen.getByRole('heading', {name});
}

describe('leaving', () => {
  it('does not ask when nothing changed', async () => {
    await renderApp(EDITOR);

    await pressButton('Back');

    expect(getHeading('My stores')).toBeVisible();
  });

  it('does not ask when every change was undone', async () => {
    await renderWithUnsavedAisle();
    await pressButton('Undo');

    await pressButton('Back');

    expect(getHeading('My stores')).toBeVisible();
  });

  it("asks first on Android's back button", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderWithUnsavedAisle();
    const listeners = addListener.mock.calls.map(([, listener]) => listener);

    await act(() => listeners.reverse().some(listener => listener()));

    expect(getHeading('Save your changes?')).toBeVisible();
  });

  it('saves on "Save and leave"', async () => {
    await renderWithUnsavedAisle();
    await pressButton('Back');

    await pressButton('Save and leave');

    expect(screen.getByText('Your layout · 11 aisles')).toBeVisible();
    expect(screen.queryByText(DRAFT_NOTICE)).toBeNull();
  });

  it('keeps the saved store and no draft on "Discard"', async () => {
    const services = await renderWithUnsavedAisle();
    await pressButton('Back');

    await pressButton('Discard');
    await relaunchApp(services, {drawerScreen: 'Stores'});

    expect((await readStoredLayouts(services)).stores).toEqual([CORNER_FRESH]);
    expect(screen.queryByText(DRAFT_NOTICE)).toBeNull();
  });

  it('offers the draft in Stores on "Finish later"', async () => {
    await renderWithUnsavedAisle();
    await pressButton('Back');

    await pressButton('Finish later');

    expect(screen.getByText(DRAFT_NOTICE)).toBeVisible();
  });
});

describe('after a relaunch', () => {
  beforeEach(async () => {
    await relaunchApp(await renderWithUnsavedAisle(), {drawerScreen: 'Stores'});
  });

  it('continues the unsaved work', async () => {
    await pressButton('Continue');

    expect(screen.getByLabelText('Aisle Alcohol')).toBeVisible();
  });

  it('opens the unsaved work when its store is edited', async () => {
    await pressButton('Options for Corner Fresh');
    await pressButton('Edit map');

    expect(screen.getByLabelText('Aisle Alcohol')).toBeVisible();
  });

  it('offers the unsaved work before opening another store', async () => {
    await pressButton('New custom store');

    await pressButton('Continue editing it');

    expect(screen.getByLabelText('Aisle Alcohol')).toBeVisible();
  });

  it('opens another store once the work is discarded', async () => {
    await pressButton('New custom store');

    await pressButton('Discard its changes');

    expect(getHeading('New store')).toBeVisible();
  });
});
