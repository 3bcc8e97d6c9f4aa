import type {Scenario} from './Scenario';

export const SHARE_SCENARIOS: Record<string, () => Scenario> = {};
