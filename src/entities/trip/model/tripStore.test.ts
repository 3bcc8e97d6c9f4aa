import {createPersistence} from '@/shared/storage/Persistence';
import {createFakeStorage} from '@dev/fakes/createFakeStorage';
import {createStorageEntries} from '@dev/scenarios/createStorageEntries';
import {createTrip} from '@dev/scenarios/sampleTrips';

import {createTripStore} from './tripStore';

const JANUARY_TRIP = createTrip(1, ['Tea']);
const DECEMBER_TRIP = createTrip(20, ['Jam']);

async function openTripStore(rawEntries = {}) {
  const storage = createFakeStorage(
    createStorageEntries({trips: [DECEMBER_TRIP, JANUARY_TRIP], rawEntries}),
  );
  const {getState} = await createTripStore(createPersistence(storage));
  return {storage, getState};
}

it('opens without loading any month', async () => {
  const {getState} = await openTripStore();

  expect(getState()).toMatchObject({trips: [], loadStatus: 'loading'});
});

it('loads trips newest first', async () => {
  const {getState} = await openTripStore();

  await getState().loadAllTrips();

  expect(getState().trips).toEqual([JANUARY_TRIP, DECEMBER_TRIP]);
});

it('refuses to write a month that is not loaded', async () => {
  const {getState} = await openTripStore();

  expect(() => getState().saveTrip(createTrip(2, []))).toThrow(
    'Month "2027-01" must be loaded',
  );
});

it('rebuilds a corrupt index from the stored keys', async () => {
  const {getState} = await openTripStore({tripIndex: '{'});

  await getState().loadAllTrips();

  expect(getState().trips).toEqual([JANUARY_TRIP, DECEMBER_TRIP]);
});

it('loads the other months when one is corrupt', async () => {
  const {getState} = await openTripStore({'trips/2026-12': '{'});

  await getState().loadAllTrips();

  expect(getState().trips).toEqual([JANUARY_TRIP]);
});

it('reports a failed read instead of an empty history', async () => {
  const {storage, getState} = await openTripStore();
  storage.mode.set('failingReads');

  await getState().loadAllTrips();

  expect(getState().loadStatus).toBe('failed');
});
