import type {RouteStrategy} from '@/entities/settings/model/Settings';

export const STRATEGY_LABELS: Record<RouteStrategy, string> = {
  aisleOrder: 'Aisle order',
  shortest: 'Shortest',
  coldLast: 'Cold last',
};
