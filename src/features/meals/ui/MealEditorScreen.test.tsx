import {screen} from '@testing-library/react-native';

import {CHILI} from '@dev/scenarios/sampleMeals';
import {readStoredMeals, submitField} from '@dev/testing/importActions';
import {
  fillField,
  getControl,
  pressButton,
  relaunchApp,
  renderApp,
} from '@dev/testing/renderApp';

const MEALS_SCREEN = {drawerScreen: 'Meals'};

let services;

describe('a new meal', () => {
  beforeEach(async () => {
    services = await renderApp(MEALS_SCREEN);
    await pressButton('New meal');
    await fillField('Meal name', 'Omelette');
  });

  it('is listed after a relaunch', async () => {
    await submitField('New ingredient', '3 eggs');
    await submitField('New ingredient', 'butter');
    await pressButton('Save');

    await relaunchApp(services, MEALS_SCREEN);

    expect(getControl('button', 'Add Omelette')).toHaveTextContent(
      /2 ingredients/,
    );
  });

  it('includes an ingredient that is typed but not yet added', async () => {
    await fillField('New ingredient', '3 eggs');

    await pressButton('Save');

    expect(await readStoredMeals(services)).toMatchObject([
      {ingredients: [{name: 'Eggs', quantity: '3'}]},
    ]);
  });

  it('needs an ingredient', async () => {
    await pressButton('Save');

    expect(screen.getByText('Add at least one ingredient')).toBeVisible();
  });

  it('needs a name', async () => {
    await fillField('Meal name', ' ');

    await pressButton('Save');

    expect(screen.getByText('Enter a name for the meal')).toBeVisible();
  });

  it('refuses an overlong ingredient and keeps its text', async () => {
    const text = 'z'.repeat(61);

    await submitField('New ingredient', text);

    expect(screen.getByRole('alert')).toHaveTextContent(/60 characters/);
    expect(screen.getByLabelText('New ingredient')).toHaveDisplayValue(text);
  });

  it('asks before it is discarded', async () => {
    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });
});

describe('a saved meal', () => {
  beforeEach(async () => {
    services = await renderApp({...MEALS_SCREEN, meals: [CHILI]});
    await pressButton('Edit Chili');
  });

  it('is renamed without another change', async () => {
    await fillField('Meal name', 'Beef chili');

    await pressButton('Save');

    expect(await readStoredMeals(services)).toEqual([
      {...CHILI, name: 'Beef chili'},
    ]);
  });

  it('keeps an edited ingredient', async () => {
    await pressButton('Cumin');
    await fillField('Quantity', '2 tsp');
    await pressButton('Save changes');

    await pressButton('Save');

    const [{ingredients}] = await readStoredMeals(services);
    expect(ingredients).toContainEqual({name: 'Cumin', quantity: '2 tsp'});
  });

  it('drops a removed ingredient', async () => {
    await pressButton('Remove Ground beef');

    await pressButton('Save');

    const [{ingredients}] = await readStoredMeals(services);
    expect(ingredients).toEqual(CHILI.ingredients.slice(1));
  });

  it('is deleted after a question', async () => {
    await pressButton('Delete meal');

    await pressButton('Delete');

    expect(screen.getByText('No Quick Meals yet')).toBeVisible();
  });

  it('closes without a question when nothing changed', async () => {
    await pressButton('Back');

    expect(screen.getByRole('heading', {name: 'Meals'})).toBeVisible();
  });
});
