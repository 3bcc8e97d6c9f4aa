import {usePlan} from '@/entities/entitlement/model/usePlan';
import {useProGate} from '@/entities/entitlement/model/useProGate';

import {useLayoutStore} from './layoutStore';

/**
 * Returns a function that runs `action` if `storeId` is already a custom store
 * or the plan has room for another. Otherwise it goes through the Paywall.
 */
export function useCustomStoreGate(): (
  action: () => void,
  storeId?: string,
) => void {
  const plan = usePlan();
  const runWithPro = useProGate();
  const stores = useLayoutStore(state => state.stores);

  return function runWithinStoreLimit(action, storeId) {
    const customStores = stores.filter(store => store.kind === 'custom');
    if (
      customStores.length < plan.maxCustomStores ||
      customStores.some(store => store.id === storeId)
    ) {
      action();
    } else {
      runWithPro('customStores', action);
    }
  };
}
