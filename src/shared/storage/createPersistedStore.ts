import {createStore, type StoreApi} from 'zustand';

import type {Persistence} from './Persistence';
import type {StoredFormat} from './StoredFormat';

type SetData<Data> = (changes: Partial<Data>) => void;

/** Loads `format` into a zustand store that writes each change back. */
export async function createPersistedStore<Data extends object, Actions>(
  persistence: Persistence,
  format: StoredFormat<Data>,
  defaultData: NoInfer<Data>,
  createActions: (set: SetData<Data>, get: () => Data) => Actions,
): Promise<StoreApi<Data & Actions>> {
  const data = (await persistence.read(format)) ?? defaultData;
  const store = createStore<Data & Actions>((set, get) => ({
    ...data,
    ...createActions(set as SetData<Data>, get),
  }));
  // Actions are functions, which JSON serialization omits.
  store.subscribe(state => persistence.write(format, state));
  return store;
}
