import {shallow} from 'zustand/shallow';

import {usePreferencesStore} from '@/entities/settings/model/preferencesStore';
import type {Settings} from '@/entities/settings/model/Settings';

import {useEntitlementStore} from './entitlementStore';
import {restrictSettings, type Plan} from './plans';

export function usePlan(): Plan {
  return useEntitlementStore(state => state.plan);
}

/** Returns the settings in force under the user's plan. */
export function useEffectiveSettings(): Settings {
  const plan = usePlan();
  return usePreferencesStore(
    settings => restrictSettings(settings, plan),
    shallow,
  );
}
