import {screen} from '@testing-library/react-native';

import {createRecipePage} from '@dev/fakes/createFakePageFetcher';
import {readStoredItems} from '@dev/testing/importActions';
import {
  advanceTimers,
  fillField,
  pressButton,
  renderApp,
} from '@dev/testing/renderApp';

async function openRecipeLink(modes) {
  const services = await renderApp({modes, drawerScreen: 'Meals'});
  await pressButton('Link');
  return services;
}

async function submitLink(text = 'https://recipes.example/shakshuka') {
  await fillField('Recipe link', text);
  await pressButton('Get ingredients');
}

it("adds a page's ingredients, labelled with its title", async () => {
  const services = await openRecipeLink();
  await submitLink();

  await pressButton('Confirm');

  expect(await readStoredItems(services)).toContainEqual(
    expect.objectContaining({
      name: 'Eggs',
      quantity: '6',
      source: 'recipe',
      mealNames: ['Shakshuka'],
    }),
  );
});

it('refuses text that is not a link without a request', async () => {
  const {pageFetcher} = await openRecipeLink();
  const fetchPage = jest.spyOn(pageFetcher, 'fetchPage');

  await submitLink('lentil soup');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Enter a web link/);
  expect(fetchPage).not.toHaveBeenCalled();
});

it('shows progress while the page loads', async () => {
  await openRecipeLink({pageFetcher: 'timeout'});

  await submitLink();

  expect(screen.getByText('Reading the page…')).toBeVisible();
});

it.each([
  [{connectivity: 'offline'}, "You're offline"],
  [{pageFetcher: 'noRecipe'}, 'No recipe on that page'],
  [{pageFetcher: 'unreachable'}, "Couldn't reach that site"],
  [{pageFetcher: 'httpError'}, "That page didn't open"],
  [{pageFetcher: 'insecure'}, "That page isn't secure"],
  [{pageFetcher: 'timeout'}, /didn't load in 10 seconds/],
  [{pageFetcher: 'tooLarge'}, /up to 8 MB/],
])('reports %j as %s', async (modes, expected) => {
  await openRecipeLink(modes);

  await submitLink();
  await advanceTimers(11_000);

  expect(screen.getByText(expected)).toBeVisible();
});

it('refuses ingredients that are longer than the import limit', async () => {
  const {pageFetcher} = await openRecipeLink();
  const html = createRecipePage('Feast', ['z'.repeat(100_001)]);
  jest
    .spyOn(pageFetcher, 'fetchPage')
    .mockResolvedValue({status: 'fetched', html});

  await submitLink();

  expect(screen.getByText(/up to 100,000 characters/)).toBeVisible();
});

it('offers to paste the text when the page has no recipe', async () => {
  await openRecipeLink({pageFetcher: 'noRecipe'});
  await submitLink();

  await pressButton('Paste the text');

  expect(screen.getByLabelText('Your list or recipe')).toBeVisible();
});
