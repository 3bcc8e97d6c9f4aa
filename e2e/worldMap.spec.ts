import {expect, test} from '@playwright/test';

import {getControl, openScenario} from './support/scenario';
import {dragBy, getCenter, moveFingers} from './support/touch';

const NEIGHBORHOOD = 'community-zoom-europe-neighbourhood';

test('the tiles are not loaded at launch', async ({page}) => {
  await openScenario(page, 'list');

  const urls = (await page.requests()).map(request => request.url());

  expect(urls.filter(url => url.includes('tiles'))).toEqual([]);
});

test('"Search this area" finds the layouts that panning brought into view', async ({
  page,
}) => {
  await openScenario(page, NEIGHBORHOOD);

  await moveFingers(page, [{from: {x: 20, y: 140}, to: {x: 300, y: 200}}]);
  await getControl(page, 'Search this area').tap();

  await expect(getControl(page, 'Pin: Corner Fresh')).toBeInViewport();
});

test('dragging from a pin pans instead of opening it', async ({page}) => {
  await openScenario(page, NEIGHBORHOOD);

  await dragBy(getControl(page, 'Pin: Green Basket'), {x: -60, y: 0});

  await expect(getControl(page, 'Search this area')).toBeVisible();
});

test('pinching in redraws the map with the surrounding towns', async ({
  page,
}) => {
  await openScenario(page, NEIGHBORHOOD);
  const {x, y} = await getCenter(page.getByTestId('world-map'));

  await moveFingers(page, [
    {from: {x, y: y - 200}, to: {x, y: y - 20}},
    {from: {x, y: y + 200}, to: {x, y: y + 20}},
  ]);

  await expect(page.getByText('Watford', {exact: true}).last()).toBeVisible();
});

test('the zoom button redraws the map once it has stopped moving', async ({
  page,
}) => {
  await openScenario(page, NEIGHBORHOOD);

  await getControl(page, 'Zoom out').tap();

  await expect(page.getByText('8 km', {exact: true}).last()).toBeAttached();
});

test("dragging the pin moves a store's position", async ({page}) => {
  await openScenario(page, 'community-publish-position');

  await dragBy(getControl(page, 'Store pin'), {x: -120, y: 0});
  // Chromium can consume a tap that closely follows a fast drag.
  await getControl(page, 'Confirm position').click();

  await expect(getControl(page, 'Area')).toHaveValue('Clerkenwell');
});
