import {expect, test, type Page} from '@playwright/test';

import {getControl, openScenario} from './support/scenario';
import {dragBy, getCenter, moveFingers} from './support/touch';

const MAX_TOUCH_COUNT = 20;
const DEPARTMENTS = ['Produce', 'Bakery', 'Meat', 'Dairy', 'Frozen'];

/** Returns a counter of the taps and drags that reach the page. */
async function countTouches(page: Page) {
  const counter = {touchCount: 0};
  await page.exposeFunction('reportTouch', () => counter.touchCount++);
  await page.addInitScript(
    "addEventListener('touchstart', () => reportTouch(), {capture: true})",
  );
  return counter;
}

async function getAisleBox(page: Page, name: string) {
  const aisle = getControl(page, `Aisle ${name}`);
  await (await aisle.elementHandle())!.waitForElementState('stable');
  return (await aisle.boundingBox())!;
}

test('a new user maps 20 aisles and 5 departments within 20 touches, then shops there', async ({
  page,
}) => {
  const counter = await countTouches(page);
  await page.goto('/');

  await test.step('map the store', async () => {
    await getControl(page, 'Open menu').tap();
    await getControl(page, 'Stores').tap();
    await getControl(page, 'New custom store').tap();
    await getControl(page, 'Add aisles').tap();
    await getControl(page, '20').tap();
    await getControl(page, 'Add 20 aisles').tap();
    for (const name of DEPARTMENTS) {
      await getControl(page, `Add ${name}`).tap();
    }
    await dragBy(getControl(page, 'Aisle Frozen'), {x: 0, y: 120});
    await expect(getControl(page, 'Aisle Frozen')).toBeChecked();
    await dragBy(getControl(page, 'Checkout'), {x: 87, y: 0});
    await expect(page.getByText('Column 32, row 46')).toBeVisible();
    await getControl(page, 'Save').tap();
    await getControl(page, 'Store name').tap();
    await page.keyboard.type('Mill Road');
    await getControl(page, 'Save store').tap();
    await getControl(page, 'Done').tap();

    await expect(page.getByText('Your layout · 25 aisles')).toBeVisible();
    expect(counter.touchCount).toBeLessThanOrEqual(MAX_TOUCH_COUNT);
  });

  await test.step('shop in it', async () => {
    await page.reload();
    await getControl(page, 'Add').tap();
    await getControl(page, 'Item name').fill('milk');
    await getControl(page, 'Save').tap();
    await getControl(page, 'Start Trip').tap();
    await getControl(page, 'Milk in Dairy').tap();
    await getControl(page, 'Finish').tap();
    await getControl(page, 'Save trip').tap();
    await getControl(page, 'Open menu').tap();
    await getControl(page, 'History').tap();

    await expect(
      page.getByRole('button', {name: /\d, Mill Road/}),
    ).toContainText('1 item');
  });
});

test('dragging a corner resizes the selected aisle by whole cells', async ({
  page,
}) => {
  await openScenario(page, 'editor-selected');
  const {x, y, width, height} = await getAisleBox(page, 'A3');
  const cellSize = width / 3;
  const corner = {x: x + width, y: y + height};

  await moveFingers(page, [
    {from: corner, to: {x: corner.x, y: corner.y - 5.3 * cellSize}},
  ]);

  await expect
    .poll(async () => (await getAisleBox(page, 'A3')).height)
    .toBeCloseTo(height - 5 * cellSize, 0);
});

test('the selected aisle follows the finger while zoomed in', async ({
  page,
}) => {
  await openScenario(page, 'editor-zoomed');
  const cellSize = (await getAisleBox(page, 'A5')).width / 3;

  await dragBy(getControl(page, 'Aisle Frozen'), {x: 0, y: 4 * cellSize});

  await expect
    .poll(
      async () =>
        (await getAisleBox(page, 'Frozen')).y -
        (await getAisleBox(page, 'A5')).y,
    )
    .toBeCloseTo(4 * cellSize, 0);
});

test('dragging another aisle pans the map while zoomed in', async ({page}) => {
  await openScenario(page, 'editor-zoomed');
  const {x} = await getAisleBox(page, 'A4');

  await dragBy(getControl(page, 'Aisle A4'), {x: 150, y: 0});

  expect((await getAisleBox(page, 'A4')).x).toBeGreaterThan(x + 100);
  await expect(getControl(page, 'Undo')).toBeDisabled();
});

test('pinching on an aisle zooms without moving it', async ({page}) => {
  await openScenario(page, 'editor');
  const {x, y} = await getCenter(getControl(page, 'Aisle A3'));

  await moveFingers(page, [
    {from: {x, y: y - 20}, to: {x, y: y - 120}},
    {from: {x, y: y + 20}, to: {x, y: y + 60}},
  ]);

  await expect(getControl(page, 'Show whole store')).toBeVisible();
  await expect(getControl(page, 'Undo')).toBeDisabled();
});

test('the colour wheel changes the colour only once it is touched', async ({
  page,
}) => {
  await openScenario(page, 'editor-colour-wheel');
  await expect(page.getByText('A3 is Teal')).toBeVisible();

  await dragBy(getControl(page, 'Colour wheel'), {x: 50, y: -40});

  await expect(page.getByText(/^A3 is #[0-9A-F]{6}$/)).toBeVisible();
});
