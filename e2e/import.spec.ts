import {expect, test} from '@playwright/test';

import {getControl, openScenario} from './support/scenario';

test('types a list without leaving the keyboard', async ({page}) => {
  await page.goto('/');
  await getControl(page, 'Add').tap();
  await expect(getControl(page, 'Item name')).toBeFocused();

  await page.keyboard.type('2 onions\nmilk\n1 onion\n');
  await getControl(page, 'Save').tap();

  await expect(getControl(page, 'Onions, 3')).toBeVisible();
  await expect(getControl(page, 'Milk')).toBeVisible();
});

test('returns the focus to the name after a quantity', async ({page}) => {
  await openScenario(page, 'add-quantity');

  await page.keyboard.type('1 bunch\n');

  await expect(getControl(page, 'Item name')).toBeFocused();
});

test('keeps a meal imported from text after a relaunch', async ({page}) => {
  await page.goto('/');
  await getControl(page, 'Add').tap();
  await getControl(page, 'Text').tap();
  await getControl(page, 'Your list or recipe').fill('2 onions\neggs');
  await getControl(page, 'Review items').tap();
  await getControl(page, 'Save as a Quick Meal').tap();
  await getControl(page, 'Meal name').fill('Omelette');
  await getControl(page, 'Confirm').tap();
  await expect(getControl(page, 'Onions, for Omelette, 2')).toBeVisible();

  await page.reload();
  await getControl(page, 'Add').tap();
  await getControl(page, 'Recipe').tap();

  await expect(getControl(page, 'Add Omelette')).toContainText('2 ingredients');
});

test('imports a two-column photo in reading order', async ({page}) => {
  await openScenario(page, 'import-photo');

  await getControl(page, 'Take photo').tap();
  await getControl(page, 'Confirm').tap();

  await expect(getControl(page, 'Start Trip')).toBeVisible();
  await expect(page.getByRole('button')).toContainText([
    'Apples',
    'Spinach',
    'Lemons',
    'Milk',
    'Butter',
    'Dish soap',
  ]);
});

test('adds the checked ingredients of a linked recipe', async ({page}) => {
  await openScenario(page, 'import-link-review');

  await getControl(page, 'Include Olive oil').tap();
  await getControl(page, 'Confirm').tap();

  await expect(page.getByText('for Shakshuka')).toHaveCount(5);
});

test('mounts a screenful of a 1,000-row review', async ({page}) => {
  await openScenario(page, 'import-review-1000-rows');

  await expect(page.getByText('1,000 items to add')).toBeVisible();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(40);
});

test('types a meal without leaving the keyboard', async ({page}) => {
  await openScenario(page, 'meals-empty');
  await getControl(page, 'New meal').tap();
  await getControl(page, 'Meal name').pressSequentially('Omelette\n');
  await expect(getControl(page, 'New ingredient')).toBeFocused();

  await page.keyboard.type('3 eggs\nbutter\nchives\n');
  await getControl(page, 'Save').tap();

  await expect(getControl(page, 'Add Omelette')).toContainText('3 ingredients');
});
