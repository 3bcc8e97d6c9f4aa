import type {KeyValueStorage} from '@/shared/services/KeyValueStorage';

import {createModeControl, type ModeControl} from './ModeControl';

export interface FakeStorage extends KeyValueStorage {
  mode: ModeControl<'working' | 'failingWrites' | 'failingReads'>;
  entries: Record<string, string>;
}

/** Stores values as properties of `entries`, which may be `localStorage`. */
export function createFakeStorage(
  entries: Record<string, string> = {},
): FakeStorage {
  const mode: FakeStorage['mode'] = createModeControl([
    'working',
    'failingWrites',
    'failingReads',
  ]);

  function throwInMode(failingMode: string): void {
    if (mode.get() === failingMode) {
      throw new Error(`Fake storage is in mode "${failingMode}".`);
    }
  }

  return {
    mode,
    entries,
    async getItem(key) {
      throwInMode('failingReads');
      return entries[key] ?? null;
    },
    async getAllKeys() {
      throwInMode('failingReads');
      return Object.keys(entries);
    },
    async setMany(changedEntries) {
      throwInMode('failingWrites');
      Object.assign(entries, changedEntries);
    },
  };
}
