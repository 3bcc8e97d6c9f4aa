import {screen} from '@testing-library/react-native';

import {createReviewScenario} from '@dev/scenarios/importScenarios';
import {SAMPLE_MEALS} from '@dev/scenarios/sampleMeals';
import {
  readStoredItems,
  readStoredMeals,
  setSwitch,
} from '@dev/testing/importActions';
import {fillField, pressButton, renderApp} from '@dev/testing/renderApp';

const INGREDIENTS = [{name: 'Onions', quantity: '2'}, {name: 'Eggs'}];

async function nameMeal(mealName, meals = []) {
  const services = await renderApp({
    ...createReviewScenario('2 onions\neggs'),
    meals,
  });
  await setSwitch('Save as a Quick Meal', true);
  await fillField('Meal name', mealName);
  return services;
}

describe('saving a Quick Meal', () => {
  it('saves the meal and adds its items on Confirm', async () => {
    const services = await nameMeal('omelette');

    await pressButton('Confirm');

    expect(screen.getAllByText('for Omelette')).toHaveLength(2);
    expect(await readStoredMeals(services)).toMatchObject([
      {name: 'Omelette', ingredients: INGREDIENTS},
    ]);
  });

  it('leaves the list unchanged on Save meal only', async () => {
    const services = await nameMeal('Omelette');

    await pressButton('Save meal only');

    expect(await readStoredMeals(services)).toHaveLength(1);
    expect(await readStoredItems(services)).toEqual([]);
  });

  it.each([
    [' ', 'Enter a name for the meal'],
    ['z'.repeat(101), 'Keep the meal name to 100 characters or fewer'],
  ])('refuses the name "%s"', async (mealName, message) => {
    const services = await nameMeal(mealName);

    await pressButton('Confirm');

    expect(screen.getByText(message)).toBeVisible();
    expect(await readStoredItems(services)).toEqual([]);
  });

  it('needs no name once it is switched off again', async () => {
    const services = await nameMeal('');
    await setSwitch('Save as a Quick Meal', false);

    await pressButton('Confirm');

    expect(await readStoredItems(services)).toMatchObject(INGREDIENTS);
  });
});

describe("a free user's fourth meal", () => {
  let services;

  beforeEach(async () => {
    services = await nameMeal('Omelette', SAMPLE_MEALS);
    await pressButton('Confirm');
  });

  it('adds the items, then opens the Paywall', async () => {
    expect(await readStoredItems(services)).toMatchObject(INGREDIENTS);
    expect(screen.getByRole('button', {name: 'Subscribe'})).toBeVisible();
  });

  it('is saved after subscribing, without adding its items twice', async () => {
    await pressButton('Subscribe');

    expect(await readStoredMeals(services)).toHaveLength(4);
    expect(await readStoredItems(services)).toMatchObject(INGREDIENTS);
  });

  it('is reported as not saved after the Paywall is closed', async () => {
    await pressButton('Back');

    expect(screen.getByText(/^Omelette isn't saved/)).toBeVisible();
    expect(await readStoredMeals(services)).toHaveLength(3);
  });
});
