import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef} from 'react';

import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import type {ProFeature} from '@/shared/services/Billing';

import {usePlan} from './usePlan';

/**
 * Returns a function that runs `action` if the plan has `feature`. Otherwise it
 * opens the Paywall, and runs `action` if the user comes back with Pro.
 */
export function useProGate(): (
  feature: ProFeature,
  action?: () => void,
) => void {
  const navigation = useStackNavigation();
  const plan = usePlan();
  const interruptedActionRef = useRef<() => void>(undefined);

  useFocusEffect(
    useCallback(() => {
      const action = interruptedActionRef.current;
      interruptedActionRef.current = undefined;
      if (plan.isPro) {
        action?.();
      }
    }, [plan]),
  );

  return function runWithPro(feature, action) {
    if (plan.allowsFeature(feature)) {
      action?.();
    } else {
      interruptedActionRef.current = action;
      navigation.navigate('Paywall', {feature});
    }
  };
}
