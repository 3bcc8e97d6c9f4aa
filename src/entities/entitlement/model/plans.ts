import dayjs from 'dayjs';

import {isFreeAccentColor} from '@/entities/settings/model/accentColors';
import {
  DEFAULT_SETTINGS,
  type Settings,
} from '@/entities/settings/model/Settings';
import type {ProFeature} from '@/shared/services/Billing';

export const TRIAL_DAYS = 7;

/** What a plan allows. Every gate in the app reads this module. */
export interface Plan {
  isPro: boolean;
  allowsFeature(feature: ProFeature): boolean;
  maxCustomStores: number;
  maxQuickMeals: number;
  historyDays: number;
  /** In pixels. */
  maxImageExportWidth: number;
}

export const FREE_PLAN: Plan = {
  isPro: false,
  allowsFeature: () => false,
  maxCustomStores: 1,
  maxQuickMeals: 3,
  historyDays: 30,
  maxImageExportWidth: 720,
};

export const PRO_PLAN: Plan = {
  isPro: true,
  allowsFeature: () => true,
  maxCustomStores: Infinity,
  maxQuickMeals: Infinity,
  historyDays: Infinity,
  maxImageExportWidth: Infinity,
};

/** Returns the epoch time before which `plan` hides trips: a local midnight. */
export function getHistoryStartTime(plan: Plan, now: Date): number {
  return plan.allowsFeature('fullHistory')
    ? -Infinity
    : dayjs(now).subtract(plan.historyDays, 'day').startOf('day').valueOf();
}

const SETTING_FEATURES: Partial<Record<keyof Settings, ProFeature>> = {
  accentColor: 'accentColors',
  appIcon: 'appIcons',
  routeStrategy: 'routeStrategies',
  autoStaples: 'autoStaples',
};

/** Returns the feature that `plan` lacks for `value` of the setting `key`. */
export function findMissingFeature<Key extends keyof Settings>(
  plan: Plan,
  key: Key,
  value: Settings[Key],
): ProFeature | undefined {
  const feature = SETTING_FEATURES[key];
  const isFreeValue =
    key === 'accentColor'
      ? isFreeAccentColor(String(value))
      : value === DEFAULT_SETTINGS[key];
  return feature && !isFreeValue && !plan.allowsFeature(feature)
    ? feature
    : undefined;
}

/** Replaces each setting that `plan` does not allow with its default. */
export function restrictSettings(settings: Settings, plan: Plan): Settings {
  const getAllowedValue = <Key extends keyof Settings>(
    key: Key,
  ): Settings[Key] =>
    findMissingFeature(plan, key, settings[key])
      ? DEFAULT_SETTINGS[key]
      : settings[key];

  return {
    appearance: getAllowedValue('appearance'),
    accentColor: getAllowedValue('accentColor'),
    appIcon: getAllowedValue('appIcon'),
    routeStrategy: getAllowedValue('routeStrategy'),
    autoStaples: getAllowedValue('autoStaples'),
  };
}
