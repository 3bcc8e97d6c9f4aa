import {object, string, type InferType} from 'yup';
import {createStore, type StoreApi} from 'zustand';

import {createStoreContext} from '@/shared/lib/createStoreContext';
import type {TokenStorage} from '@/shared/services/CommunityServices';
import {
  decodeValue,
  encodeValue,
  type StoredFormat,
} from '@/shared/storage/StoredFormat';

const sessionSchema = object({
  email: string().required(),
  authorId: string().required(),
  token: string().required(),
});

export type Session = InferType<typeof sessionSchema>;

export const SESSION_FORMAT: StoredFormat<Session> = {
  key: 'session',
  schema: sessionSchema,
};

export interface SessionState {
  session?: Session;
  /** False until the keychain has answered. */
  isRestored: boolean;
  /** Applies at once, and resolves to whether the keychain stored the change. */
  setSession(session: Session | undefined): Promise<boolean>;
}

async function readSession(
  tokenStorage: TokenStorage,
): Promise<Session | undefined> {
  // An unreadable session costs only a new sign-in.
  const text = await tokenStorage.read().catch(() => undefined);
  const result = decodeValue(SESSION_FORMAT, text ?? '');
  return result.status === 'decoded' ? result.data : undefined;
}

/** Returns at once, and restores the stored session in the background. */
export function createSessionStore(
  tokenStorage: TokenStorage,
): StoreApi<SessionState> {
  const store = createStore<SessionState>(set => ({
    isRestored: false,
    setSession(session) {
      set({session, isRestored: true});
      const storing = session
        ? tokenStorage.write(encodeValue(SESSION_FORMAT, session))
        : tokenStorage.clear();
      return storing.then(
        () => true,
        () => false,
      );
    },
  }));

  readSession(tokenStorage).then(session => {
    if (!store.getState().isRestored) {
      store.setState({session, isRestored: true});
    }
  });
  return store;
}

export const [SessionStoreProvider, useSessionStore, useSessionStoreApi] =
  createStoreContext<SessionState>('SessionStore');
