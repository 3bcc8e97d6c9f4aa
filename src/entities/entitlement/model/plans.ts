import dayjs from 'dayjs';

import {FREE_ACCENT_COLORS} from '@/entities/settings/model/accentColors';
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

/** Replaces each setting that `plan` does not allow with its default. */
export function restrictSettings(settings: Settings, plan: Plan): Settings {
  const isFreeAccent = FREE_ACCENT_COLORS.some(
    ({color}) => color === settings.accentColor,
  );
  const selectSource = (feature: ProFeature): Settings =>
    plan.allowsFeature(feature) ? settings : DEFAULT_SETTINGS;

  return {
    appearance: settings.appearance,
    accentColor: isFreeAccent
      ? settings.accentColor
      : selectSource('accentColors').accentColor,
    appIcon: selectSource('appIcons').appIcon,
    routeStrategy: selectSource('routeStrategies').routeStrategy,
    autoStaples: selectSource('autoStaples').autoStaples,
  };
}
