import type {StoreApi} from 'zustand';

import {createStoreContext} from '@/shared/lib/createStoreContext';
import {createPersistedStore} from '@/shared/storage/createPersistedStore';
import type {Persistence} from '@/shared/storage/Persistence';

import {DEFAULT_SETTINGS, SETTINGS_FORMAT, type Settings} from './Settings';

interface PreferencesActions {
  updateSettings(changes: Partial<Settings>): void;
}

/** The settings as chosen. `useEffectiveSettings` applies the user's plan. */
export type PreferencesState = Settings & PreferencesActions;

export function createPreferencesStore(
  persistence: Persistence,
): Promise<StoreApi<PreferencesState>> {
  return createPersistedStore(
    persistence,
    SETTINGS_FORMAT,
    DEFAULT_SETTINGS,
    (set): PreferencesActions => ({updateSettings: changes => set(changes)}),
  );
}

export const [
  PreferencesStoreProvider,
  usePreferencesStore,
  usePreferencesStoreApi,
] = createStoreContext<PreferencesState>('PreferencesStore');
