import {readFile} from 'node:fs/promises';

import {expect, test, type Page} from '@playwright/test';
import sharp from 'sharp';

import {SPECIAL_NAMES} from '@dev/scenarios/shareScenarios';

import {getControl, openScenario} from './support/scenario';

/** Presses a control, and returns the path of the file that the preview downloads. */
async function downloadFile(page: Page, label: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getControl(page, label).tap(),
  ]);
  const filePath = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(filePath);
  return filePath;
}

async function openPrintablePage(page: Page, scenarioName: string) {
  await openScenario(page, scenarioName);
  const html = await readFile(await downloadFile(page, 'PDF'), 'utf8');
  const printablePage = await page.context().newPage();
  await printablePage.setContent(html);
  return printablePage;
}

for (const [scenarioName, expectedWidth] of [
  ['share-free', 720],
  ['share-special-names', 1440],
  ['share-150-items', 2160],
] as const) {
  test(`exports ${scenarioName} as an image ${expectedWidth} px wide`, async ({
    page,
  }) => {
    await openScenario(page, scenarioName);

    const imagePath = await downloadFile(page, 'Image');

    expect((await sharp(imagePath).metadata()).width).toBe(expectedWidth);
  });
}

for (const [scenarioName, itemCount, maxPageCount] of [
  ['share-special-names', 5, 1],
  ['share-150-items', 150, 5],
] as const) {
  test(`prints ${itemCount} items on at most ${maxPageCount} pages`, async ({
    page,
  }) => {
    const printablePage = await openPrintablePage(page, scenarioName);

    const pdf = await printablePage.pdf({
      path: test.info().outputPath('list.pdf'),
      preferCSSPageSize: true,
    });

    await expect(printablePage.getByRole('cell')).toHaveCount(itemCount);
    expect(
      pdf.toString('latin1').match(/\/Type \/Page\b/g)!.length,
    ).toBeLessThanOrEqual(maxPageCount);
  });
}

test('keeps markup, paths, emoji and right-to-left names as text in the PDF', async ({
  page,
}) => {
  const printablePage = await openPrintablePage(page, 'share-special-names');

  const names = await printablePage.locator('.name').allTextContents();

  expect(names).toEqual(SPECIAL_NAMES);
});

test('restores a saved backup file on a fresh install', async ({page}) => {
  await openScenario(page, 'backup');
  const backupPath = await downloadFile(page, 'Save backup');
  await openScenario(page, 'backup-fresh-install');
  page.on('filechooser', chooser => chooser.setFiles(backupPath));

  await getControl(page, 'Restore').tap();
  await getControl(page, 'Replace my data').tap();
  await page.getByText('Backup restored').waitFor();
  await getControl(page, 'Back').tap();

  await expect(getControl(page, 'Onions')).toBeVisible();
});
