import {array, number, object, string, type InferType} from 'yup';
import type {StoreApi} from 'zustand';

import {createStoreContext} from '@/shared/lib/createStoreContext';
import {createPersistedStore} from '@/shared/storage/createPersistedStore';
import type {Persistence} from '@/shared/storage/Persistence';
import type {StoredFormat} from '@/shared/storage/StoredFormat';

const communityPreferencesSchema = object({
  /** `storeName` is the layout from which the user hid the author. */
  hiddenAuthors: array(
    object({authorId: string().required(), storeName: string().required()}),
  ).required(),
  lastSearchedArea: object({
    lat: number().min(-90).max(90).required(),
    lon: number().min(-180).max(180).required(),
    zoom: number().required(),
  })
    .optional()
    .default(undefined),
});

export type CommunityPreferences = InferType<typeof communityPreferencesSchema>;

export const COMMUNITY_PREFERENCES_FORMAT: StoredFormat<CommunityPreferences> =
  {
    key: 'communityPreferences',
    schema: communityPreferencesSchema,
  };

interface CommunityPreferencesActions {
  updateCommunityPreferences(changes: Partial<CommunityPreferences>): void;
  hideAuthor(author: CommunityPreferences['hiddenAuthors'][number]): void;
  unhideAuthor(authorId: string): void;
}

export type CommunityPreferencesState = CommunityPreferences &
  CommunityPreferencesActions;

export function createCommunityPreferencesStore(
  persistence: Persistence,
): Promise<StoreApi<CommunityPreferencesState>> {
  return createPersistedStore(
    persistence,
    COMMUNITY_PREFERENCES_FORMAT,
    {hiddenAuthors: []},
    (set, get): CommunityPreferencesActions => {
      const omitAuthor = (authorId: string) =>
        get().hiddenAuthors.filter(author => author.authorId !== authorId);

      return {
        updateCommunityPreferences: changes => set(changes),
        hideAuthor: author =>
          set({hiddenAuthors: [...omitAuthor(author.authorId), author]}),
        unhideAuthor: authorId => set({hiddenAuthors: omitAuthor(authorId)}),
      };
    },
  );
}

export const [
  CommunityPreferencesStoreProvider,
  useCommunityPreferencesStore,
  useCommunityPreferencesStoreApi,
] = createStoreContext<CommunityPreferencesState>('CommunityPreferencesStore');
