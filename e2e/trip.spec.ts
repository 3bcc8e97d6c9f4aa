import {expect, test} from '@playwright/test';

import {getControl, openScenario} from './support/scenario';
import {dragBy, getCenter, longPress, moveFingers} from './support/touch';

test('a new user shops a list and finds the trip in History after a relaunch', async ({
  page,
}) => {
  await page.goto('/');
  await getControl(page, 'Add').tap();
  for (const text of ['2 lb apples', 'milk', 'sourdough bread', 'oats']) {
    await getControl(page, 'Item name').fill(text);
    await page.keyboard.press('Enter');
    await expect(getControl(page, 'Item name')).toHaveValue('');
  }
  await getControl(page, 'Save').tap();
  await getControl(page, "Today's store: Choose a store").tap();
  await getControl(page, 'Aldi').tap();
  await longPress(getControl(page, 'Oats'));
  await getControl(page, 'Aisle A3').tap();
  await getControl(page, 'Start Trip').tap();

  await getControl(page, 'Apples, 2 lb').tap();
  await getControl(page, 'Oats in A3').tap();
  await page.reload();
  await expect(page.getByText('2 of 4 in the cart')).toBeVisible();
  await getControl(page, 'Aisle done').tap();
  await getControl(page, 'Aisle done').tap();
  await getControl(page, 'Finish trip').tap();
  await getControl(page, 'Save trip').tap();
  await expect(page.getByText('Add your first item')).toBeVisible();

  await page.reload();
  await getControl(page, 'Open menu').tap();
  await getControl(page, 'History').tap();
  await expect(page.getByRole('button', {name: /Aldi, 4 items/})).toBeVisible();
});

test('dragging from a chip checks nothing', async ({page}) => {
  await openScenario(page, 'trip-map');

  await dragBy(getControl(page, 'Honey in A3'), {x: 20, y: 0});
  await getControl(page, 'Granola in A3').tap();

  await expect(getControl(page, 'Granola in A3')).toBeChecked();
  await expect(getControl(page, 'Honey in A3')).not.toBeChecked();
});

test('pinching out shows the chips that a count stood for', async ({page}) => {
  await openScenario(page, 'trip-map-40-aisles');
  const {x, y} = await getCenter(page.getByTestId('store-canvas'));

  await moveFingers(page, [
    {from: {x: x - 15, y}, to: {x: x - 170, y}},
    {from: {x: x + 15, y}, to: {x: x + 170, y}},
  ]);

  await expect(
    page.getByTestId('store-canvas').getByRole('checkbox'),
  ).toHaveCount(60);
});

test('checking a row and opening a sheet keep the scroll offset', async ({
  page,
}) => {
  await openScenario(page, 'list-during-trip');
  const row = getControl(page, 'Milk, 2');
  await row.scrollIntoViewIfNeeded();
  await getControl(page, 'Milk in the cart').tap({trial: true});
  const expectedBox = await row.boundingBox();

  await getControl(page, 'Milk in the cart').tap();
  await row.tap();
  await getControl(page, 'Close').tap();
  await expect(page.getByRole('dialog')).toBeHidden();

  expect(await row.boundingBox()).toEqual(expectedBox);
});

test('dismissing the edit sheet with an invalid name reopens it with the text', async ({
  page,
}) => {
  await openScenario(page, 'list-edit-item');
  await getControl(page, 'Name').fill('x'.repeat(61));

  await page.touchscreen.tap(200, 28);
  await expect(page.getByRole('dialog')).not.toBeInViewport({ratio: 1});

  await expect(page.getByRole('dialog')).toBeInViewport({ratio: 1});
  await expect(getControl(page, 'Name')).toHaveValue('x'.repeat(61));
});
