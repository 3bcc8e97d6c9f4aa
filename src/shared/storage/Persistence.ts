import {createStore, type StoreApi} from 'zustand';

import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {KeyValueStorage} from '@/shared/services/KeyValueStorage';

import {createWriteQueue} from './createWriteQueue';
import {
  decodeValue,
  encodeValue,
  type DecodeFailure,
  type StoredFormat,
} from './StoredFormat';

export interface PersistenceStatus {
  hasWriteFailure: boolean;
  decodeFailure?: DecodeFailure;
}

export interface Persistence {
  /**
   * Resolves to `undefined` when the key is absent or its value was quarantined.
   * Rejects when the storage itself fails.
   */
  read<Data>(format: StoredFormat<Data>): Promise<Data | undefined>;
  /** Writes made in the same tick are stored in one transaction. */
  write<Data>(format: StoredFormat<Data>, data: Data): void;
  /** Resolves to whether every write made so far is stored. */
  flush(): Promise<boolean>;
  getAllKeys(): Promise<string[]>;
  status: StoreApi<PersistenceStatus>;
}

export function createPersistence(storage: KeyValueStorage): Persistence {
  const status = createStore<PersistenceStatus>(() => ({
    hasWriteFailure: false,
  }));
  const queue = createWriteQueue(storage, isStored =>
    status.setState({hasWriteFailure: !isStored}),
  );

  /** Enqueues a copy of `text`, so no later write to `key` is stored without it. */
  async function quarantineValue(key: string, text: string): Promise<void> {
    for (let copyIndex = 0; ; copyIndex++) {
      const copyKey = `quarantine/${key}/${copyIndex}`;
      const existingCopy = await storage.getItem(copyKey);
      if (existingCopy === null || existingCopy === text) {
        queue.enqueue(copyKey, () => text);
        return;
      }
    }
  }

  return {
    async read(format) {
      const text = await storage.getItem(format.key);
      if (text === null) {
        return undefined;
      }
      const result = decodeValue(format, text);
      if (result.status === 'decoded') {
        return result.data;
      }
      await quarantineValue(format.key, text);
      status.setState({decodeFailure: result.status});
      return undefined;
    },
    write: (format, data) =>
      queue.enqueue(format.key, () => encodeValue(format, data)),
    flush: queue.flush,
    getAllKeys: () => storage.getAllKeys(),
    status,
  };
}

export const [PersistenceProvider, usePersistence] =
  createRequiredContext<Persistence>('Persistence');
