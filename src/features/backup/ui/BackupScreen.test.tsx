import {screen} from '@testing-library/react-native';

import {createSampleTrips} from '@dev/scenarios/sampleTrips';
import {WEEKLY_LIST} from '@dev/scenarios/tripScenarios';
import {getControl, pressButton, renderApp} from '@dev/testing/renderApp';

const SOURCE_PHONE = {...WEEKLY_LIST, trips: createSampleTrips(3)};

function openBackupScreen(scenario) {
  return renderApp({...scenario, stack: [{name: 'Backup'}]});
}

describe('saving', () => {
  it('saves one dated JSON file and says so', async () => {
    const {documentPicker} = await openBackupScreen(SOURCE_PHONE);

    await pressButton('Save backup');

    expect(documentPicker.file.fileName).toMatch(
      /^aisleway-backup-2027-01-\d\d\.json$/,
    );
    expect(screen.getByText('Backup saved')).toBeVisible();
  });
});

describe('the file dialog', () => {
  it.each(['Save backup', 'Restore'])(
    'shows no message when %s is cancelled',
    async buttonName => {
      await openBackupScreen({modes: {documentPicker: 'cancelled'}});

      await pressButton(buttonName);

      expect(screen.queryByRole('alert')).toBeNull();
    },
  );

  it.each([
    ['Save backup', 'failing', /Couldn't save the backup/],
    ['Restore', 'failing', /Couldn't open that file/],
    ['Restore', 'tooLarge', /50 MB limit/],
  ])('reports %s in mode %s', async (buttonName, mode, expectedMessage) => {
    await openBackupScreen({modes: {documentPicker: mode}});

    await pressButton(buttonName);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });
});

describe('restoring on another phone', () => {
  let services, previousEntries;

  beforeEach(async () => {
    const {documentPicker} = await openBackupScreen(SOURCE_PHONE);
    await pressButton('Save backup');
    await screen.unmount();
    services = await openBackupScreen({items: [{name: 'Tea'}]});
    services.documentPicker.file = documentPicker.file;
    previousEntries = {...services.storage.entries};
  });

  it('says what it will replace', async () => {
    await pressButton('Restore');

    expect(screen.getByLabelText('List items: 1 now, 14 after')).toBeVisible();
    expect(screen.getByLabelText('Trips: 0 now, 3 after')).toBeVisible();
  });

  it('shows the restored list', async () => {
    await pressButton('Restore');
    await pressButton('Replace my data');
    await pressButton('Back');

    expect(getControl('button', 'Onions')).toBeVisible();
  });

  it('does not bring Pro from the other phone', async () => {
    await pressButton('Restore');
    await pressButton('Replace my data');

    expect(services.storage.entries.entitlement).toContain('"pro":false');
  });

  it('changes nothing on Cancel', async () => {
    await pressButton('Restore');
    await pressButton('Cancel');

    expect(services.storage.entries).toEqual(previousEntries);
  });

  it('reports a failed write', async () => {
    services.storage.mode.set('failingWrites');

    await pressButton('Restore');
    await pressButton('Replace my data');

    expect(screen.getByText(/Couldn't restore the backup/)).toBeVisible();
  });

  it.each([
    ['truncated', text => text.slice(0, -100), /damaged or incomplete/],
    ['foreign', () => '{"name":"package"}', /isn't an Aisleway backup/],
    [
      'newer',
      text => text.replace('"version":1', '"version":2'),
      /Update the app/,
    ],
  ])(
    'refuses a %s file and changes nothing',
    async (_, editText, expectedMessage) => {
      const {file} = services.documentPicker;
      file.text = editText(file.text);

      await pressButton('Restore');

      expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
      expect(services.storage.entries).toEqual(previousEntries);
    },
  );
});
