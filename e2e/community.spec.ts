import {randomInt, randomUUID} from 'node:crypto';

import {expect, test, type Browser, type Page} from '@playwright/test';

import {createMapScenario} from '@dev/scenarios/communityScenarios';
import {CORNER_FRESH} from '@dev/scenarios/sampleStores';

import {
  fillPublishForm,
  launchConnectedApp,
  signInAsNewUser,
  tapControls,
} from './support/community';
import {getControl} from './support/scenario';

/** The name and position are random, because the database may hold earlier runs. */
function createBranch() {
  return {
    name: `Branch ${randomUUID().slice(0, 8)}`,
    lat: randomInt(-6000, 6000) / 100,
    lon: randomInt(-17_000, 17_000) / 100,
  };
}

type Branch = ReturnType<typeof createBranch>;

async function openMapAsShopper(browser: Browser, {lat, lon}: Branch) {
  const page = await browser.newPage();
  await launchConnectedApp(page, {
    ...createMapScenario(lat, lon, 16),
    items: [{name: 'Oats', categoryId: 'breakfast'}],
  });
  await tapControls(page, 'Open menu', 'Community');
  await expect(page.getByText('No layouts here yet')).toBeVisible();
  return page;
}

async function publishAsNewUser(page: Page, {name, lat, lon}: Branch) {
  await launchConnectedApp(page, {stores: [CORNER_FRESH]});
  await fillPublishForm(page, name, `${lat}, ${lon}`);
  await tapControls(page, 'Photos', 'Publish');
  await signInAsNewUser(page);
  await tapControls(page, 'Publish');
  await expect(page.getByText(`${name} is on the community map`)).toBeVisible();
}

test("a published layout appears on a second user's open map, who imports it and shops in it", async ({
  browser,
  page: authorPage,
}) => {
  const branch = createBranch();
  const shopperPage = await openMapAsShopper(browser, branch);

  await publishAsNewUser(authorPage, branch);
  await tapControls(shopperPage, `Pin: ${branch.name}`);
  await expect(getControl(shopperPage, 'Storefront photo')).toBeVisible();
  await tapControls(shopperPage, 'Import', 'Open my list', 'Start Trip');
  await tapControls(shopperPage, 'Oats in A3', 'Finish', 'Save trip');
  await tapControls(shopperPage, 'Open menu', 'History');

  await expect(
    shopperPage.getByRole('button', {name: `${branch.name}, 1 item`}),
  ).toBeVisible();
  await shopperPage.close();
});

test('updating and unpublishing a layout change an open map', async ({
  browser,
  page: authorPage,
}) => {
  const branch = createBranch();
  const shopperPage = await openMapAsShopper(browser, branch);
  await publishAsNewUser(authorPage, branch);
  await tapControls(authorPage, 'Open menu', 'Settings', 'Account');

  await tapControls(authorPage, branch.name, 'Update', 'Remove photo');
  await getControl(authorPage, 'Store name').fill('Renamed');
  await tapControls(authorPage, 'Update');
  await expect(getControl(shopperPage, 'Pin: Renamed')).toBeVisible();
  await tapControls(authorPage, 'Renamed', 'Unpublish');
  await expect(authorPage.getByRole('dialog')).toHaveText([
    /^Unpublish Renamed/,
  ]);
  await tapControls(authorPage, 'Unpublish');

  await expect(shopperPage.getByText('No layouts here yet')).toBeVisible();
  await shopperPage.close();
});

test('deleting an account takes its layout off the map', async ({
  browser,
  page: authorPage,
}) => {
  const branch = createBranch();
  const shopperPage = await openMapAsShopper(browser, branch);
  await publishAsNewUser(authorPage, branch);
  await expect(getControl(shopperPage, `Pin: ${branch.name}`)).toBeVisible();

  await tapControls(authorPage, 'Open menu', 'Settings', 'Account');
  await tapControls(authorPage, 'Delete account', 'Delete for good');

  await expect(shopperPage.getByText('No layouts here yet')).toBeVisible();
  await shopperPage.close();
});
