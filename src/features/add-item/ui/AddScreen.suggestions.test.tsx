import {screen} from '@testing-library/react-native';

import {createTrip} from '@dev/scenarios/sampleTrips';
import {getControlLabels, readStoredItems} from '@dev/testing/importActions';
import {
  fillField,
  getControl,
  pressButton,
  renderApp,
} from '@dev/testing/renderApp';

const ADD_WITH_HISTORY = {
  stack: [{name: 'Add'}],
  trips: [
    createTrip(1, ['Bread', 'Coffee', 'Chicory']),
    createTrip(2, ['Bread', 'Coffee', 'Chicory']),
    createTrip(3, ['Broccoli']),
    createTrip(4, ['Bread', 'Coffee']),
    createTrip(90, ['Crème fraîche']),
  ],
};

describe('Staples', () => {
  it('acceptance 7: offers Bread, bought in 3 of the last 5 trips', async () => {
    await renderApp({trips: ADD_WITH_HISTORY.trips});

    await pressButton('Add');

    expect(screen.getByRole('heading', {name: 'Staples'})).toBeVisible();
    expect(getControlLabels('button', /^Add staple/)).toEqual([
      'Add staple Bread',
      'Add staple Coffee',
    ]);
  });

  it('moves a tapped staple from the strip to the list', async () => {
    const services = await renderApp(ADD_WITH_HISTORY);

    await pressButton('Add staple Bread');

    expect(getControlLabels('button', /^Add staple/)).toEqual([
      'Add staple Coffee',
    ]);
    expect(await readStoredItems(services)).toMatchObject([
      {name: 'Bread', source: 'staple'},
    ]);
  });

  it('filters the strip by a misspelt name', async () => {
    await renderApp(ADD_WITH_HISTORY);

    await fillField('Item name', 'cofee');

    expect(getControlLabels('button', /^Add staple/)).toEqual([
      'Add staple Coffee',
    ]);
  });
});

describe('search', () => {
  it('lists past items before catalog items', async () => {
    await renderApp(ADD_WITH_HISTORY);

    await fillField('Item name', 'chic');

    expect(getControlLabels('button', /^Add Chic/).slice(0, 2)).toEqual([
      expect.stringMatching(/^Add Chicory/),
      expect.stringMatching(/^Add Chick/),
    ]);
  });

  it.each([
    ['brocol', 'Broccoli'],
    ['creme', 'Crème fraîche'],
  ])('finds a past purchase by "%s"', async (query, name) => {
    await renderApp(ADD_WITH_HISTORY);

    await fillField('Item name', query);

    expect(getControl('button', `Add ${name}`)).toHaveTextContent(
      /Bought 1 time/,
    );
  });

  it('adds a suggestion with the typed quantity', async () => {
    const services = await renderApp(ADD_WITH_HISTORY);
    await fillField('Item name', '2 lb broc');

    await pressButton('Add Broccoli');

    expect(await readStoredItems(services)).toMatchObject([
      {name: 'Broccoli', quantity: '2 lb', source: 'history'},
    ]);
  });

  it('marks a suggestion that is on the list', async () => {
    await renderApp({...ADD_WITH_HISTORY, items: [{name: 'Broccoli'}]});

    await fillField('Item name', 'broc');

    expect(getControl('button', 'Add more Broccoli')).toHaveTextContent(
      /On list/,
    );
  });

  it('refuses a suggestion whose typed quantity is too long', async () => {
    const services = await renderApp(ADD_WITH_HISTORY);
    await fillField('Item name', 'broc');
    await pressButton('Add a quantity');
    await fillField('Quantity', '1'.repeat(41));

    await pressButton('Add Broccoli');

    expect(await readStoredItems(services)).toEqual([]);
  });
});
