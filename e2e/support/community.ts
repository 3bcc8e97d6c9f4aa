import {randomUUID} from 'node:crypto';

import {expect, type Page} from '@playwright/test';

import {
  createStorageEntries,
  type SeedData,
} from '@dev/scenarios/createStorageEntries';
import {CORNER_FRESH} from '@dev/scenarios/sampleStores';

import {getControl} from './scenario';

export const API_PORT = process.env.TEST_API_PORT ?? '5051';

function isInOpeningSheet(element: Element) {
  const sheetBox = element.closest('[role="dialog"]')?.getBoundingClientRect();
  return sheetBox !== undefined && sheetBox.bottom > window.innerHeight + 1;
}

/** Waits for each control's sheet to finish opening, so that no tap misses. */
export async function tapControls(page: Page, ...labels: string[]) {
  for (const label of labels) {
    const control = getControl(page, label);
    await expect.poll(() => control.evaluate(isInOpeningSheet)).toBe(false);
    await control.tap();
  }
}

/** Opens the app with `seed` in its storage, connected to the real server. */
export async function launchConnectedApp(
  page: Page,
  seed: SeedData,
  query = '',
) {
  await page.addInitScript(entries => {
    if (localStorage.length === 0) {
      Object.assign(localStorage, entries);
    }
  }, createStorageEntries(seed));
  await page.goto(`/?${query}`);
}

export async function fillPublishForm(
  page: Page,
  storeName: string,
  coordinates: string,
) {
  await tapControls(
    page,
    'Open menu',
    'Stores',
    `Options for ${CORNER_FRESH.name}`,
    'Publish',
  );
  await getControl(page, 'Store name').fill(storeName);
  await getControl(page, 'Area').fill('Old Town');
  await tapControls(page, 'Set position', 'Paste coordinates');
  await getControl(page, 'Coordinates').fill(coordinates);
  await tapControls(
    page,
    'Show on map',
    'Confirm position',
    'I accept the guidelines',
  );
}

/** Signs in as a new user, with the code that the server's SMTP sink received. */
export async function signInAsNewUser(page: Page) {
  const email = `${randomUUID()}@aisleway.example`;
  await getControl(page, 'Email').fill(email);
  await getControl(page, 'Send code').tap();
  await expect(getControl(page, 'Sign-in code')).toBeVisible();
  const inbox = await page.request.get(
    `http://127.0.0.1:${API_PORT}/dev/inbox`,
    {params: {email}},
  );
  const [message] = await inbox.json();
  await getControl(page, 'Sign-in code').pressSequentially(
    message.body.match(/\d{6}/)[0],
  );
  await expect(getControl(page, 'Sign-in code')).toBeHidden();
}
