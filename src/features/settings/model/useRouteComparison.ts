import {useIsFocused} from '@react-navigation/native';
import {useDeferredValue, useState} from 'react';
import {shallow} from 'zustand/shallow';

import {useListRoute} from '@/entities/route/model/useListRoute';

import {
  compareRoutes,
  createComparisonInput,
  type ComparisonInput,
  type RouteOption,
} from './compareRoutes';

type RouteComparison = ComparisonInput & {options: RouteOption[]};

/**
 * Plans every strategy, after the screen's first paint and only while it is
 * focused: the drawer keeps Settings mounted while the list changes.
 */
export function useRouteComparison(): RouteComparison | undefined {
  const input = createComparisonInput(useListRoute());
  const canPlan = useDeferredValue(useIsFocused(), false);
  const [comparison, setComparison] = useState<RouteComparison>();
  const isCurrent =
    comparison?.store === input.store &&
    comparison.caption === input.caption &&
    shallow(comparison.aisleIds, input.aisleIds);

  if (canPlan && !isCurrent) {
    setComparison({...input, options: compareRoutes(input)});
  }
  return comparison;
}
