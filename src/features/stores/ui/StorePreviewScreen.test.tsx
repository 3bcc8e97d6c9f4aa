import {screen} from '@testing-library/react-native';

import {CORNER_FRESH} from '@dev/scenarios/sampleStores';
import {
  getControl,
  pressButton,
  pressControl,
  renderApp,
} from '@dev/testing/renderApp';

async function openPreview(storeName) {
  await renderApp({stores: [CORNER_FRESH], drawerScreen: 'Stores'});
  await pressButton(storeName);
}

it('says that a built-in layout is only typical', async () => {
  await openPreview('Aldi');

  expect(
    screen.getByText('Typical layout. Your branch may differ.'),
  ).toBeVisible();
});

it('offers no way to change a built-in layout', async () => {
  await openPreview('Aldi');

  await pressButton('Store options');

  expect(screen.queryByRole('button', {name: /Edit|Rename|Delete/})).toBeNull();
});

it('lists each aisle with its categories', async () => {
  await openPreview('Corner Fresh');

  expect(screen.getByLabelText(/^A4, /)).toHaveTextContent(/Snacks, Beverages/);
});

it('highlights an aisle chosen in the list on the map', async () => {
  await openPreview('Corner Fresh');

  await pressControl('radio', 'A4');

  expect(screen.getByLabelText('Aisle A4')).toBeChecked();
});

it('sets the store for today', async () => {
  await openPreview('Aldi');

  await pressButton('Set for today');
  await pressButton('Open my list');

  expect(getControl('button', "Today's store: Aldi")).toBeVisible();
});

it('says so when its store is deleted', async () => {
  await openPreview('Corner Fresh');
  await pressButton('Store options');

  await pressButton('Delete');

  expect(screen.getByText('This store was deleted')).toBeVisible();
});
