import {screen} from '@testing-library/react-native';

import {SLOW_RESPONSE_MS} from '@dev/fakes/ModeControl';
import {readStoredItems} from '@dev/testing/importActions';
import {advanceTimers, pressButton, renderApp} from '@dev/testing/renderApp';

async function openPhotoImport(modes) {
  const services = await renderApp({modes, stack: [{name: 'Add'}]});
  await pressButton('Photo');
  return services;
}

async function takePhoto(modes) {
  const services = await openPhotoImport(modes);
  await pressButton('Take photo');
  return services;
}

it('adds the items of a two-column note in reading order', async () => {
  const services = await takePhoto();

  await pressButton('Confirm');

  const names = ['Apples', 'Spinach', 'Lemons', 'Milk', 'Butter', 'Dish soap'];
  expect(await readStoredItems(services)).toMatchObject(
    names.map(name => ({name, source: 'photo'})),
  );
});

it.each([
  ['Take photo', 'camera'],
  ['Library', 'library'],
])('%s opens the %s', async (buttonName, source) => {
  const {photoPicker} = await openPhotoImport();
  const pickPhoto = jest.spyOn(photoPicker, 'pickPhoto');

  await pressButton(buttonName);

  expect(pickPhoto).toHaveBeenCalledWith(expect.objectContaining({source}));
});

it.each([
  [{textRecognizer: 'slow'}, 'Reading your photo…'],
  [{photoPicker: 'cancelled'}, 'No photo chosen. Nothing was added.'],
  [{photoPicker: 'denied'}, 'Aisleway needs access'],
  [{photoPicker: 'failed'}, "Couldn't read that photo"],
  [{textRecognizer: 'error'}, "Couldn't read that photo"],
  [{textRecognizer: 'empty'}, 'No items found'],
])('reports %j as "%s"', async (modes, expected) => {
  await takePhoto(modes);

  expect(screen.getByText(expected)).toBeVisible();
});

it('links to the system settings when access is denied', async () => {
  const {links} = await takePhoto({photoPicker: 'denied'});
  const openSystemSettings = jest.spyOn(links, 'openSystemSettings');

  await pressButton('Open settings');

  expect(openSystemSettings).toHaveBeenCalled();
});

it('offers text entry when no items are found', async () => {
  await takePhoto({textRecognizer: 'empty'});

  await pressButton('Type the items');

  expect(screen.getByLabelText('Your list or recipe')).toBeVisible();
});

it('ignores a result that arrives after the user has left', async () => {
  await takePhoto({textRecognizer: 'slow'});
  await pressButton('Back');

  await advanceTimers(SLOW_RESPONSE_MS);

  expect(screen.getByRole('heading', {name: 'Add items'})).toBeVisible();
});
