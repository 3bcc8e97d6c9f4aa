import * as fc from 'fast-check';

import {loadAppStores} from '@/app/loadAppStores';
import {SAMPLE_NOW} from '@dev/fakes/createFakeClock';
import {createFakeServices} from '@dev/fakes/createFakeServices';
import {createStorageEntries} from '@dev/scenarios/createStorageEntries';
import {createSampleItems} from '@dev/scenarios/sampleItems';
import {CORNER_FRESH, createGridStore} from '@dev/scenarios/sampleStores';
import {createTrip} from '@dev/scenarios/sampleTrips';
import {WEEKLY_LIST} from '@dev/scenarios/tripScenarios';

import {BackupError} from './Backup';
import {parseBackup, serializeBackup} from './backupFile';
import {readBackupData} from './backupStores';

const TRIP = createTrip(1, ['Milk']);
const OVERLAPPING_STORE = {
  ...CORNER_FRESH,
  aisles: CORNER_FRESH.aisles.map(aisle => ({
    ...aisle,
    rect: {x: 0, y: 0, w: 2, h: 2},
  })),
};

async function createBackupText(
  seed = {...WEEKLY_LIST, trips: [TRIP]},
  overrides = {},
) {
  const services = createFakeServices(createStorageEntries(seed));
  const data = await readBackupData(await loadAppStores(services));
  return serializeBackup({
    createdAt: SAMPLE_NOW,
    data: {...data, ...overrides},
  });
}

it('reads a file that a text editor has reformatted', async () => {
  const text = await createBackupText();
  const indentedText = JSON.stringify(JSON.parse(text), null, 2);

  expect(
    parseBackup(`\ufeff${indentedText.replaceAll('\n', '\r\n')}\r\n`),
  ).toEqual(parseBackup(text));
});

it('accepts an editor draft that does not pass validation', async () => {
  const editorDraft = {draft: OVERLAPPING_STORE};

  const {data} = parseBackup(await createBackupText({}, {editorDraft}));

  expect(data.editorDraft).toEqual(editorDraft);
});

it('rejects a file truncated at any length', async () => {
  const text = await createBackupText();

  await fc.assert(
    fc.property(fc.nat(text.length - 1), length => {
      expect(() => parseBackup(text.slice(0, length))).toThrow(BackupError);
    }),
    {seed: 2027},
  );
});

it.each(['', 'milk\neggs', '%PDF-1.7', 'null', '[]', '7', '{"version":1}'])(
  'rejects %j as foreign',
  text => {
    expect(() => parseBackup(text)).toThrow(new BackupError('foreign'));
  },
);

it.each([
  ['a newer file', '"version":1', '"version":2', 'newerVersion'],
  [
    'a newer section',
    '"meals":{"version":1',
    '"meals":{"version":99',
    'newerVersion',
  ],
  ['a missing section', '"meals":', '"recipes":', 'corrupt'],
  ['no sections', '"sections":', '"parts":', 'corrupt'],
  ['an invalid date', SAMPLE_NOW, 'yesterday', 'corrupt'],
  ['an unknown category', '"produce"', '"toys"', 'corrupt'],
  ['markup in a color', '"color":"#', '"color":"<b>#', 'corrupt'],
])('rejects %s', async (_, original, replacement, expectedKind) => {
  const text = (await createBackupText()).replace(original, replacement);

  expect(() => parseBackup(text)).toThrow(new BackupError(expectedKind));
});

it.each([
  ['overlapping aisles', {stores: [OVERLAPPING_STORE]}],
  ['151 aisles', {stores: [createGridStore(151)]}],
  ["another store's aisles", {stores: [{...CORNER_FRESH, id: 'other'}]}],
  ['a repeated trip id', {trips: [TRIP, TRIP]}],
  ['a blank item name', {items: [{name: ' '}]}],
  ['1,001 items', {items: createSampleItems(1001)}],
])('rejects a file with %s', async (_, seed) => {
  const text = await createBackupText(seed);

  expect(() => parseBackup(text)).toThrow(new BackupError('corrupt'));
});
