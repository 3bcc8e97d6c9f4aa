import {screen} from '@testing-library/react-native';

import {waitForDelay} from '@dev/fakes/ModeControl';
import {
  CHILI,
  createSampleMeals,
  SAMPLE_MEALS,
} from '@dev/scenarios/sampleMeals';
import {getControlLabels, readStoredItems} from '@dev/testing/importActions';
import {
  advanceTimers,
  fillField,
  getControl,
  openDrawerScreen,
  pressButton,
  renderApp,
} from '@dev/testing/renderApp';

import {RECIPE_SEARCH_TIMEOUT_MS} from '../model/useRecipeSearch';

const UNAVAILABLE_MESSAGE = /^Recipe search is unavailable/;
const ONE_ONION = {name: 'Onion', quantity: '1'};

async function openMeals(scenario) {
  const services = await renderApp({meals: [CHILI], ...scenario});
  await openDrawerScreen('Meals');
  return services;
}

async function searchFor(query) {
  await fillField('Search meals and recipes', query);
}

describe('saved meals', () => {
  it('opens from Add', async () => {
    await renderApp({meals: [CHILI], stack: [{name: 'Add'}]});

    await pressButton('Recipe');

    expect(getControl('button', 'Add Chili')).toBeVisible();
  });

  it('explains Quick Meals when there are none', async () => {
    await openMeals({meals: []});

    expect(screen.getByText('No Quick Meals yet')).toBeVisible();
  });

  it("merges a tapped meal's ingredients into the list", async () => {
    const services = await openMeals({items: [ONE_ONION]});

    await pressButton('Add Chili');

    expect(await readStoredItems(services)).toMatchObject([
      {name: 'Onion', quantity: '3'},
      {name: 'Ground beef', categoryId: 'meat-seafood', source: 'recipe'},
      {name: 'Kidney beans'},
      {name: 'Cumin'},
    ]);
  });

  it('restores the list on Undo', async () => {
    const services = await openMeals({items: [ONE_ONION]});
    await pressButton('Add Chili');

    await pressButton('Undo');

    expect(await readStoredItems(services)).toMatchObject([ONE_ONION]);
  });

  it('shows on the list which meal an item is for', async () => {
    await openMeals();
    await pressButton('Add Chili');

    await openDrawerScreen('List');

    expect(getControl('button', 'Cumin')).toHaveTextContent(/for Chili/);
  });

  it("opens the Paywall for a free user's fourth meal", async () => {
    await openMeals({meals: SAMPLE_MEALS});

    await pressButton('New meal');

    expect(screen.getByRole('button', {name: 'Subscribe'})).toBeVisible();
  });

  it("opens the editor for a Pro user's fourth meal", async () => {
    await openMeals({meals: SAMPLE_MEALS, isPro: true});

    await pressButton('New meal');

    expect(screen.getByLabelText('Meal name')).toBeVisible();
  });

  it('keeps every meal available after Pro lapses', async () => {
    await openMeals({meals: createSampleMeals(5), modes: {billing: 'lapsed'}});

    expect(getControlLabels('button', /^Add .* ingredients$/)).toHaveLength(5);
  });

  it('mounts only the meals near the viewport', async () => {
    await openMeals({meals: createSampleMeals(200), isPro: true});

    expect(
      screen.getAllByLabelText(/^Add .* ingredients$/).length,
    ).toBeLessThan(30);
  });
});

describe('search', () => {
  it('filters the saved meals', async () => {
    await openMeals({meals: SAMPLE_MEALS});

    await searchFor('pancake');

    expect(getControlLabels('button', /^Add .* ingredients$/)).toEqual([
      'Add Sunday pancakes, 5 ingredients',
    ]);
  });

  it("reviews a result's ingredients", async () => {
    await openMeals();
    await searchFor('lentil');

    await pressButton('Lentil soup');

    expect(
      screen.getByRole('button', {name: /^Carrots, .*, 2$/}),
    ).toBeVisible();
  });

  it.each([
    ['builtIn', /^built in/],
    ['empty', 'No recipes found'],
    ['error', UNAVAILABLE_MESSAGE],
    ['slow', 'Searching recipes…'],
  ])('reports a source in mode %s as %s', async (recipeSource, expected) => {
    await openMeals({modes: {recipeSource}});

    expect(await screen.findByText(expected)).toBeVisible();
  });

  it('is unavailable once a slow source passes the timeout', async () => {
    await openMeals({modes: {recipeSource: 'slow'}});

    await advanceTimers(RECIPE_SEARCH_TIMEOUT_MS);

    expect(await screen.findByText(UNAVAILABLE_MESSAGE)).toBeVisible();
  });

  it('leaves saved meals working while it is unavailable', async () => {
    await openMeals({modes: {recipeSource: 'error'}});

    await pressButton('Add Chili');

    expect(screen.getByText('4 items added for Chili')).toBeVisible();
  });

  it('recovers on Retry', async () => {
    const {recipeSource} = await openMeals({modes: {recipeSource: 'error'}});
    await screen.findByText(UNAVAILABLE_MESSAGE);
    recipeSource.mode.set('canned');

    await pressButton('Retry');

    expect(await screen.findByText('Lentil soup')).toBeVisible();
  });

  it('never replaces a newer response with a late one', async () => {
    const {recipeSource} = await openMeals();
    jest.spyOn(recipeSource, 'search').mockImplementationOnce(async () => {
      await waitForDelay(1000);
      return [{title: 'Leek soup', ingredients: ['2 leeks']}];
    });
    await searchFor('le');
    await searchFor('lentil');

    await advanceTimers(2000);

    expect(getControlLabels('button', /soup, /)).toEqual([
      expect.stringMatching(/^Lentil soup, /),
    ]);
  });
});
