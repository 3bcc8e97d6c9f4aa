import {screen} from '@testing-library/react-native';

import {getCatalogNames} from '@/entities/category/model/catalog';
import {createTrip} from '@dev/scenarios/sampleTrips';
import {getControlLabels, readStoredItems} from '@dev/testing/importActions';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '@dev/testing/renderApp';

const [FIRST_NAME] = getCatalogNames('produce');

async function openProduce(scenario) {
  const services = await renderApp({...scenario, stack: [{name: 'Add'}]});
  await pressButton('Produce');
  return services;
}

it('adds an item with one tap', async () => {
  const services = await openProduce();

  await pressControl('checkbox', FIRST_NAME);

  expect(screen.getByRole('checkbox', {name: FIRST_NAME})).toBeChecked();
  expect(await readStoredItems(services)).toMatchObject([
    {name: FIRST_NAME, categoryId: 'produce'},
  ]);
});

it('removes a listed item with one tap', async () => {
  const services = await openProduce({items: [{name: FIRST_NAME}]});

  await pressControl('checkbox', FIRST_NAME);

  expect(await readStoredItems(services)).toEqual([]);
});

it('restores a removed item with its quantity on Undo', async () => {
  const items = [{name: FIRST_NAME, quantity: '6'}];
  const services = await openProduce({items});
  await pressControl('checkbox', FIRST_NAME);

  await pressButton('Undo');

  expect(await readStoredItems(services)).toMatchObject(items);
});

it('lists recent purchases before the catalog', async () => {
  const items = [{name: 'Wild garlic', categoryId: 'produce', checked: true}];

  await openProduce({trips: [createTrip(1, [], {items})]});

  expect(getControlLabels('checkbox').slice(0, 2)).toEqual([
    'Wild garlic',
    FIRST_NAME,
  ]);
});

it('finds an item by name', async () => {
  await openProduce();

  await fillField('Search Produce', 'zucch');

  expect(screen.getByRole('checkbox', {name: 'Zucchini'})).toBeVisible();
});

it('says when no item matches', async () => {
  await openProduce();

  await fillField('Search Produce', 'xylophone');

  expect(screen.getByText('Nothing by that name')).toBeVisible();
});

it('mounts only the rows near the viewport', async () => {
  await openProduce();

  expect(getControlLabels('checkbox').length).toBeLessThan(30);
});

it('returns to the list on Done', async () => {
  await openProduce();

  await pressButton('Done');

  expect(screen.getByRole('heading', {name: 'My list'})).toBeVisible();
});

it('stops at Add on Done while a name is typed there', async () => {
  await renderApp({stack: [{name: 'Add'}]});
  await fillField('Item name', 'Capers');
  await pressButton('Produce');

  await pressButton('Done');

  expect(screen.getByLabelText('Item name')).toHaveDisplayValue('Capers');
});
