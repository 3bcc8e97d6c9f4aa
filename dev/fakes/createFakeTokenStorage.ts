import {SESSION_FORMAT} from '@/entities/account/model/sessionStore';
import type {TokenStorage} from '@/shared/services/CommunityServices';
import {encodeValue} from '@/shared/storage/StoredFormat';

import {SAMPLE_SESSION} from '../scenarios/sampleLayouts';
import {
  createModeControl,
  SLOW_RESPONSE_MS,
  waitForDelay,
  type ModeControl,
} from './ModeControl';

export interface FakeTokenStorage extends TokenStorage {
  /** `signedIn` holds the sample session until the app writes or clears it. */
  mode: ModeControl<'signedOut' | 'signedIn' | 'slow' | 'failing'>;
}

const SECRET_KEY = 'fakeTokenStorage/secret';

/** Stores the secret as a property of `entries`, which may be `sessionStorage`. */
export function createFakeTokenStorage(
  entries: Record<string, string> = {},
): FakeTokenStorage {
  const mode = createModeControl(['signedOut', 'signedIn', 'slow', 'failing']);

  async function simulateKeychain(): Promise<void> {
    if (mode.get() === 'failing') {
      throw new Error('Fake token storage is in mode "failing".');
    }
    if (mode.get() === 'slow') {
      await waitForDelay(SLOW_RESPONSE_MS);
    }
  }

  async function write(secret: string): Promise<void> {
    await simulateKeychain();
    entries[SECRET_KEY] = secret;
  }

  return {
    mode,
    write,
    clear: () => write(''),
    async read() {
      await simulateKeychain();
      const initialSecret =
        mode.get() === 'signedIn'
          ? encodeValue(SESSION_FORMAT, SAMPLE_SESSION)
          : '';
      return (entries[SECRET_KEY] ?? initialSecret) || undefined;
    },
  };
}
