import {fireEvent, screen} from '@testing-library/react-native';

import {CORNER_FRESH, createGridStore} from '@dev/scenarios/sampleStores';
import {
  createEditorScenario,
  NEW_STORE_EDITOR,
} from '@dev/scenarios/storeScenarios';
import {readStoredLayouts} from '@dev/testing/editorActions';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '@dev/testing/renderApp';

const EDITOR = createEditorScenario(CORNER_FRESH);

function getAisleNames() {
  return screen
    .queryAllByRole('radio', {name: /^Aisle /})
    .map(target => target.props.accessibilityLabel.replace('Aisle ', ''));
}

async function saveAndGetAisle(services, aisleName) {
  await pressButton('Save');
  const {stores} = await readStoredLayouts(services);
  return stores[0].aisles.find(aisle => aisle.name === aisleName);
}

async function renderWithA3Selected() {
  const services = await renderApp(EDITOR);
  await pressControl('radio', 'Aisle A3');
  return services;
}

describe('shortcuts', () => {
  it("adds a row in the store's own numbering", async () => {
    await renderApp(NEW_STORE_EDITOR);
    await pressButton('Add row of aisles');
    await fillField('Number of aisles', '3');
    await fillField('First aisle', 'G9');

    await pressButton('Add 3 aisles');

    expect(getAisleNames()).toEqual(['G9', 'G10', 'G11']);
  });

  it.each([
    ['2.5', 'Enter a whole number from 1 to 150'],
    ['40', /^Not enough free floor/],
    ['141', 'A store holds up to 150 aisles'],
  ])('refuses a row of %s and says why', async (count, message) => {
    await renderApp(EDITOR);
    await pressButton('Add row of aisles');

    await fillField('Number of aisles', count);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText('Add row')).toBeDisabled();
  });

  it('refuses a 151st aisle', async () => {
    await renderApp(createEditorScenario(createGridStore(150)));

    await pressButton('Add aisle');

    expect(screen.getByText('A store holds up to 150 aisles')).toBeVisible();
    expect(getAisleNames()).toHaveLength(150);
  });

  it('mirrors the layout', async () => {
    const services = await renderApp(EDITOR);

    await pressButton('Mirror');

    expect((await saveAndGetAisle(services, 'Produce')).rect.x).toBe(32);
  });

  it('tags one category with each tap on an aisle', async () => {
    const services = await renderApp(EDITOR);
    await pressButton('Tag categories');

    await pressControl('radio', 'Aisle A3');
    await pressButton('Skip');
    await pressControl('radio', 'Aisle A3');

    expect((await saveAndGetAisle(services, 'A3')).categoryIds).toEqual([
      'breakfast',
      'alcohol',
      'pets',
    ]);
  });

  it('keeps a wall department on its wall when the store grows', async () => {
    const services = await renderApp(EDITOR);
    await pressButton('Store name and size');

    await fillField('Width', '50');
    await pressButton('Done');

    expect((await saveAndGetAisle(services, 'Frozen')).rect.x).toBe(46);
  });

  it.each(['9', '121', ''])('refuses a store width of "%s"', async width => {
    await renderApp(EDITOR);
    await pressButton('Store name and size');

    await fillField('Width', width);
    await pressButton('Done');

    expect(
      screen.getByText('Enter a whole number from 10 to 120'),
    ).toBeVisible();
  });
});

describe('the selected aisle', () => {
  it('is duplicated under the next free number', async () => {
    await renderWithA3Selected();

    await pressButton('Duplicate aisle');

    expect(screen.getByRole('radio', {name: 'Aisle A6'})).toBeChecked();
  });

  it('is deleted', async () => {
    await renderWithA3Selected();

    await pressButton('Delete aisle');

    expect(getAisleNames()).not.toContain('A3');
  });

  it('comes back on Undo', async () => {
    await renderWithA3Selected();
    await pressButton('Delete aisle');

    await pressButton('Undo');

    expect(getAisleNames()).toContain('A3');
  });

  it('keeps its edited name and tags when the sheet is closed', async () => {
    const services = await renderWithA3Selected();
    await pressButton('Edit aisle');
    await fillField('Aisle name', '  Ice  cream ');
    await pressControl('checkbox', 'Frozen');

    await pressButton('Close');

    expect(await saveAndGetAisle(services, 'Ice cream')).toMatchObject({
      categoryIds: ['breakfast', 'frozen'],
      cold: true,
    });
  });

  it('refuses a name of 31 characters and keeps the text', async () => {
    await renderWithA3Selected();
    await pressButton('Edit aisle');

    await fillField('Aisle name', 'x'.repeat(31));
    await pressButton('Done');

    expect(screen.getByText(/30 characters or fewer/)).toBeVisible();
    expect(screen.getByLabelText('Aisle name')).toHaveDisplayValue(
      'x'.repeat(31),
    );
  });

  it('takes a palette colour', async () => {
    const services = await renderWithA3Selected();
    await pressButton('Aisle colour: Teal');

    await pressControl('radio', 'Pink');
    await pressButton('Done');

    expect((await saveAndGetAisle(services, 'A3')).color).toBe('#EE85C0');
  });

  it('shows a custom colour by its code', async () => {
    await renderWithA3Selected();
    await pressButton('Aisle colour: Teal');
    await pressButton('Custom');

    await fireEvent(
      screen.getByLabelText('Colour wheel'),
      'accessibilityAction',
      {
        nativeEvent: {actionName: 'increment'},
      },
    );

    expect(screen.getByText(/^A3 is #[0-9A-F]{6}$/)).toBeVisible();
  });
});
