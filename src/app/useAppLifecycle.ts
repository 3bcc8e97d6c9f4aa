import {useEffect} from 'react';
import {AppState} from 'react-native';

import {useEntitlementStore} from '@/entities/entitlement/model/entitlementStore';
import {useTripStore} from '@/entities/trip/model/tripStore';
import {usePersistence} from '@/shared/storage/Persistence';

/** Runs the work that follows a launch and each move to or from the background. */
export function useAppLifecycle(): void {
  const {flush} = usePersistence();
  const loadAllTrips = useTripStore(state => state.loadAllTrips);
  const refreshEntitlement = useEntitlementStore(
    state => state.refreshEntitlement,
  );

  useEffect(() => {
    loadAllTrips();
    refreshEntitlement();
    const subscription = AppState.addEventListener('change', status => {
      flush();
      if (status === 'active') {
        refreshEntitlement();
      }
    });
    return () => subscription.remove();
  }, [flush, loadAllTrips, refreshEntitlement]);
}
