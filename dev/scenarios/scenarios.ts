import {COMMUNITY_SCENARIOS} from './communityScenarios';
import {HISTORY_SCENARIOS} from './historyScenarios';
import {IMPORT_SCENARIOS} from './importScenarios';
import type {Scenario} from './Scenario';
import {SETTINGS_SCENARIOS} from './settingsScenarios';
import {SHARE_SCENARIOS} from './shareScenarios';
import {SIZE_SCENARIOS} from './sizeScenarios';
import {STORE_SCENARIOS} from './storeScenarios';
import {TRIP_SCENARIOS} from './tripScenarios';

/** Factories, so that only the opened scenario generates its sample data. */
export const SCENARIOS: Record<string, () => Scenario> = {
  ...TRIP_SCENARIOS,
  ...IMPORT_SCENARIOS,
  ...STORE_SCENARIOS,
  ...COMMUNITY_SCENARIOS,
  ...HISTORY_SCENARIOS,
  ...SHARE_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...SIZE_SCENARIOS,
};
