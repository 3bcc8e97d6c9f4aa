import type {Scenario} from './Scenario';

export const STORE_SCENARIOS: Record<string, () => Scenario> = {};
