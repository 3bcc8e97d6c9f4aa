import {array, string} from 'yup';

import {createFakeStorage} from '@dev/fakes/createFakeStorage';
import {waitForDelay} from '@dev/fakes/ModeControl';

import {WRITE_RETRY_DELAY_MS} from './createWriteQueue';
import {createPersistence} from './Persistence';

const NAMES = {key: 'names', schema: array(string().required()).required()};
const TAGS = {...NAMES, key: 'tags'};

let storage;
let persistence;

beforeEach(() => {
  jest.useFakeTimers();
  storage = createFakeStorage();
  persistence = createPersistence(storage);
});

describe('read', () => {
  it('rejects when the storage fails', async () => {
    storage.mode.set('failingReads');

    await expect(persistence.read(NAMES)).rejects.toThrow();
  });

  it('applies only the migrations after the stored version', async () => {
    const migrations = [
      names => [...names, 'second'],
      names => [...names, 'third'],
    ];
    storage.entries.names = '{"version":2,"data":["stored"]}';

    expect(await persistence.read({...NAMES, migrations})).toEqual([
      'stored',
      'third',
    ]);
  });

  describe.each([
    ['truncated JSON', '{"version":1,"da', 'corrupt'],
    ['a wrong shape', '{"version":1,"data":[7]}', 'corrupt'],
    ['no version', '["tea"]', 'corrupt'],
    ['a newer version', '{"version":2,"data":["tea"]}', 'newerVersion'],
  ])('of %s', (_, text, expectedFailure) => {
    beforeEach(async () => {
      storage.entries.names = text;
      await persistence.read(NAMES);
    });

    it('reports the failure', () => {
      expect(persistence.status.getState().decodeFailure).toBe(expectedFailure);
    });

    it('keeps a copy after the key is written again', async () => {
      persistence.write(NAMES, []);
      await persistence.flush();

      expect(storage.entries['quarantine/names/0']).toBe(text);
    });
  });

  it('keeps one copy of each different unreadable value', async () => {
    for (const text of ['{first', '{first', '{second']) {
      storage.entries.names = text;
      await persistence.read(NAMES);
      await persistence.flush();
    }

    expect(storage.entries).toEqual({
      names: '{second',
      'quarantine/names/0': '{first',
      'quarantine/names/1': '{second',
    });
  });
});

describe('write', () => {
  it('stores the writes of one tick in one setMany', async () => {
    const setMany = jest.spyOn(storage, 'setMany');

    persistence.write(NAMES, ['tea']);
    persistence.write(TAGS, ['hot']);
    await persistence.flush();

    expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual(
      [['names', 'tags']],
    );
  });

  it('does not let a slow write replace a later one', async () => {
    const {setMany} = storage;
    jest
      .spyOn(storage, 'setMany')
      .mockImplementationOnce(entries =>
        waitForDelay(1000).then(() => setMany(entries)),
      );
    persistence.write(NAMES, ['old']);
    await jest.advanceTimersByTimeAsync(1);

    persistence.write(NAMES, ['new']);
    await jest.advanceTimersByTimeAsync(1000);

    expect(await persistence.read(NAMES)).toEqual(['new']);
  });

  describe('after a failure', () => {
    beforeEach(async () => {
      storage.mode.set('failingWrites');
      persistence.write(NAMES, ['tea']);
      await persistence.flush();
      storage.mode.set('working');
    });

    it('retries unaided', async () => {
      await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);

      expect(await persistence.read(NAMES)).toEqual(['tea']);
    });

    it('stores the failed value with the next write', async () => {
      persistence.write(TAGS, ['hot']);
      await persistence.flush();

      expect(await persistence.read(NAMES)).toEqual(['tea']);
    });
  });
});
