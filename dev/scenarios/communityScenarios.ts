import type {Scenario} from './Scenario';

export const COMMUNITY_SCENARIOS: Record<string, () => Scenario> = {};
