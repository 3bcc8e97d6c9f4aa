import type {KeyValueStorage} from '@/shared/services/KeyValueStorage';

export const WRITE_RETRY_DELAY_MS = 5000;

export interface WriteQueue {
  /** `serialize` runs when the write starts, so replaced values cost nothing. */
  enqueue(key: string, serialize: () => string): void;
  /** Writes what is pending, and resolves to whether all of it is stored. */
  flush(): Promise<boolean>;
}

/**
 * Runs one `setMany` at a time, each holding every pending key. Keys enqueued
 * in the same tick are therefore stored together or not at all.
 */
export function createWriteQueue(
  storage: KeyValueStorage,
  onSettled: (isStored: boolean) => void,
): WriteQueue {
  let pending = new Map<string, () => string>();
  let lastWrite = Promise.resolve(true);
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function writePending(): Promise<boolean> {
    if (pending.size === 0) {
      return true;
    }
    const batch = pending;
    pending = new Map();
    clearTimeout(retryTimer);
    try {
      await storage.setMany(
        Object.fromEntries(
          [...batch].map(([key, serialize]) => [key, serialize()]),
        ),
      );
    } catch {
      // Values enqueued during the failed write are newer and take precedence.
      pending = new Map([...batch, ...pending]);
      retryTimer = setTimeout(flush, WRITE_RETRY_DELAY_MS);
      onSettled(false);
      return false;
    }
    onSettled(true);
    return true;
  }

  function flush(): Promise<boolean> {
    lastWrite = lastWrite.then(writePending);
    return lastWrite;
  }

  function enqueue(key: string, serialize: () => string): void {
    pending.set(key, serialize);
    flush();
  }

  return {enqueue, flush};
}
