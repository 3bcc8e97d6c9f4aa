import {useCallback, useEffect} from 'react';
import {Appearance, AppState} from 'react-native';

import {useEntitlementStore} from '@/entities/entitlement/model/entitlementStore';
import {useEffectiveSettings} from '@/entities/entitlement/model/usePlan';
import {useTripStore} from '@/entities/trip/model/tripStore';
import {useServices} from '@/shared/services/Services';
import {usePersistence} from '@/shared/storage/Persistence';

/** Runs `effect` on mount, when it changes, and on each return to the app. */
function useForegroundEffect(effect: () => void): void {
  useEffect(() => {
    effect();
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        effect();
      }
    });
    return () => subscription.remove();
  }, [effect]);
}

function useStorageSync(): void {
  const {flush} = usePersistence();
  const loadAllTrips = useTripStore(state => state.loadAllTrips);

  useEffect(() => {
    loadAllTrips();
    const subscription = AppState.addEventListener('change', () => flush());
    return () => subscription.remove();
  }, [flush, loadAllTrips]);
}

function useEntitlementSync(): void {
  const {connectivity} = useServices();
  const refreshEntitlement = useEntitlementStore(
    state => state.refreshEntitlement,
  );

  useForegroundEffect(refreshEntitlement);
  useEffect(
    () =>
      connectivity.subscribe(() => {
        if (connectivity.isOnline()) {
          refreshEntitlement();
        }
      }),
    [connectivity, refreshEntitlement],
  );
}

/** Applies the settings in force to the launcher, keyboard and system dialogs. */
function useSystemAppearanceSync(): void {
  const {appIconSwitcher} = useServices();
  const {appearance, appIcon} = useEffectiveSettings();

  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
  }, [appearance]);

  useForegroundEffect(
    useCallback(() => {
      // iOS rejects a change while the app is inactive; the next run retries.
      appIconSwitcher.setIcon(appIcon).catch(() => {});
    }, [appIconSwitcher, appIcon]),
  );
}

/** Runs the work that follows a launch and each move to or from the background. */
export function useAppLifecycle(): void {
  useStorageSync();
  useEntitlementSync();
  useSystemAppearanceSync();
}
