import * as fc from 'fast-check';

import {loadAppStores} from '@/app/loadAppStores';
import {WRITE_RETRY_DELAY_MS} from '@/shared/storage/createWriteQueue';
import {SAMPLE_NOW} from '@dev/fakes/createFakeClock';
import {createFakeServices} from '@dev/fakes/createFakeServices';
import {createStorageEntries} from '@dev/scenarios/createStorageEntries';
import {createSampleTrips, createTrip} from '@dev/scenarios/sampleTrips';
import {WEEKLY_LIST} from '@dev/scenarios/tripScenarios';
import {backupDataArbitrary} from '@dev/testing/backupDataArbitrary';
import {stubStorageRead} from '@dev/testing/stubStorageRead';

import {SECTION_NAMES} from './Backup';
import {parseBackup, serializeBackup} from './backupFile';
import {readBackupData, restoreBackupData} from './backupStores';

const PROPERTY_OPTIONS = {seed: 2027, numRuns: 50};

async function launchApp(storageEntries = {}) {
  const services = createFakeServices(storageEntries);
  return {services, stores: await loadAppStores(services)};
}

async function launchWithData(data) {
  const app = await launchApp();
  await restoreBackupData(app.stores, data);
  return app;
}

async function readAfterRelaunch({services}) {
  return readBackupData(await loadAppStores(services));
}

async function createBackupText(app) {
  const data = await readAfterRelaunch(app);
  return serializeBackup({createdAt: SAMPLE_NOW, data});
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe('a round trip', () => {
  it('restores any data after a wipe', async () => {
    await fc.assert(
      fc.asyncProperty(backupDataArbitrary, async data => {
        const text = await createBackupText(await launchWithData(data));
        const wipedApp = await launchApp();

        await restoreBackupData(wipedApp.stores, parseBackup(text).data);

        expect(await readAfterRelaunch(wipedApp)).toEqual(data);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('leaves nothing of the data that it replaces', async () => {
    await fc.assert(
      fc.asyncProperty(
        backupDataArbitrary,
        backupDataArbitrary,
        async (data, otherData) => {
          const text = serializeBackup({createdAt: SAMPLE_NOW, data});
          const otherApp = await launchWithData(otherData);

          await restoreBackupData(otherApp.stores, parseBackup(text).data);

          expect(await readAfterRelaunch(otherApp)).toEqual(data);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('a backup', () => {
  it('has a section for every store but the entitlement and the session', async () => {
    const {stores} = await launchApp();

    expect(
      Object.keys(stores).filter(name => !SECTION_NAMES.includes(name)),
    ).toEqual(['persistence', 'entitlement', 'session']);
  });

  it('is refused while a month of trips cannot be read', async () => {
    const {services, stores} = await launchApp(
      createStorageEntries({trips: createSampleTrips(20)}),
    );
    stubStorageRead(services, /^trips\/2026-12/);

    await expect(readBackupData(stores)).rejects.toMatchObject({
      kind: 'historyUnavailable',
    });
  });
});

describe('a restore', () => {
  let app, previousData, backupData;

  beforeEach(async () => {
    app = await launchApp(
      createStorageEntries({
        items: [{name: 'Tea'}],
        trips: [createTrip(400, ['Tea'])],
      }),
    );
    previousData = await readAfterRelaunch(app);
    backupData = await readAfterRelaunch(
      await launchApp(
        createStorageEntries({...WEEKLY_LIST, trips: createSampleTrips(20)}),
      ),
    );
  });

  it('keeps an action that a field of the file is named after', async () => {
    const list = {...backupData.list, addItems: 'text'};

    await restoreBackupData(app.stores, {...backupData, list});

    expect(app.stores.list.getState().addItems).toBeInstanceOf(Function);
  });

  describe('interrupted by the end of the process', () => {
    let setMany, storeEntries;

    beforeEach(() => {
      storeEntries = app.services.storage.setMany;
      setMany = jest
        .spyOn(app.services.storage, 'setMany')
        .mockImplementation(() => new Promise(() => {}));
    });

    it('has changed nothing before its first write completes', async () => {
      restoreBackupData(app.stores, backupData);
      await jest.advanceTimersByTimeAsync(0);

      expect(setMany).toHaveBeenCalled();
      expect(await readAfterRelaunch(app)).toEqual(previousData);
    });

    it('has applied everything after its first write completes', async () => {
      setMany.mockImplementationOnce(storeEntries);

      restoreBackupData(app.stores, backupData);
      await jest.advanceTimersByTimeAsync(0);

      expect(await readAfterRelaunch(app)).toEqual(backupData);
    });
  });

  describe('whose write fails', () => {
    let error;

    beforeEach(async () => {
      app.services.storage.mode.set('failingWrites');
      error = await restoreBackupData(app.stores, backupData).catch(
        reason => reason,
      );
    });

    it('rejects', () => {
      expect(error.kind).toBe('writeFailed');
    });

    it('leaves memory as it was', async () => {
      expect(await readBackupData(app.stores)).toEqual(previousData);
    });

    it('is not applied by a later retry', async () => {
      app.services.storage.mode.set('working');

      await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);

      expect(await readAfterRelaunch(app)).toEqual(previousData);
    });
  });
});
