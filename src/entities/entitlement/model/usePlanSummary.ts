import {shallow} from 'zustand/shallow';

import {useServices} from '@/shared/services/Services';

import {describePlan, type PlanSummary} from './describePlan';
import {useEntitlementStore} from './entitlementStore';

export function usePlanSummary(): PlanSummary {
  const {clock} = useServices();
  return useEntitlementStore(
    state => describePlan(state, clock.now()),
    shallow,
  );
}
