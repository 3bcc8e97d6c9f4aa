import type {StoreApi} from 'zustand';

import type {TripState} from '@/entities/trip/model/tripStore';
import type {Persistence} from '@/shared/storage/Persistence';

import {
  BackupError,
  SECTION_NAMES,
  type BackupData,
  type SectionName,
} from './Backup';

/** A store that `createPersistedStore` made: its data, and its actions. */
interface PersistedStore {
  getState(): object;
  setState(state: object, shouldReplace: true): void;
}

export interface BackupStores extends Record<
  Exclude<SectionName, 'trips'>,
  PersistedStore
> {
  trips: StoreApi<TripState>;
  persistence: Persistence;
}

const PERSISTED_STORE_NAMES = SECTION_NAMES.filter(name => name !== 'trips');

function splitState(state: object): {data: object; actions: object} {
  const entries = Object.entries(state);
  return {
    data: Object.fromEntries(
      entries.filter(([, value]) => typeof value !== 'function'),
    ),
    actions: Object.fromEntries(
      entries.filter(([, value]) => typeof value === 'function'),
    ),
  };
}

function getData(stores: BackupStores): BackupData {
  return Object.fromEntries([
    ...PERSISTED_STORE_NAMES.map(name => [
      name,
      splitState(stores[name].getState()).data,
    ]),
    ['trips', stores.trips.getState().trips],
  ]);
}

/** Runs in one tick, so that every section is stored in one transaction. */
function replaceData(stores: BackupStores, data: BackupData): void {
  for (const name of PERSISTED_STORE_NAMES) {
    const {actions} = splitState(stores[name].getState());
    // Replacing clears the optional fields that `data` lacks. The actions come
    // last, so that no field of a file can overwrite one.
    stores[name].setState({...data[name], ...actions}, true);
  }
  stores.trips.getState().replaceAllTrips(data.trips);
}

async function loadWholeHistory({trips}: BackupStores): Promise<void> {
  await trips.getState().loadAllTrips();
  if (trips.getState().loadStatus !== 'loaded') {
    throw new BackupError('historyUnavailable');
  }
}

/** Rejects rather than return a partly loaded history. */
export async function readBackupData(
  stores: BackupStores,
): Promise<BackupData> {
  await loadWholeHistory(stores);
  return getData(stores);
}

/** Applies all of `data`, or rejects and leaves everything as it was. */
export async function restoreBackupData(
  stores: BackupStores,
  data: BackupData,
): Promise<void> {
  const previousData = await readBackupData(stores);
  replaceData(stores, data);
  if (!(await stores.persistence.flush())) {
    // This also supersedes the failed writes, which the queue would retry.
    replaceData(stores, previousData);
    throw new BackupError('writeFailed');
  }
}
