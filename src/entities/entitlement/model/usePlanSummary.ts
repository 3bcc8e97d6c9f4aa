import {usePlan} from './usePlan';

export function usePlanSummary(): {title: string; subtitle: string} {
  return usePlan().isPro
    ? {title: 'Aisleway Pro', subtitle: 'Everything is unlocked'}
    : {title: 'Free plan', subtitle: 'See what Pro adds'};
}
