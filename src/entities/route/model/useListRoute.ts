import {useMemo} from 'react';

import {
  useEffectiveSettings,
  usePlan,
} from '@/entities/entitlement/model/usePlan';
import {useItemDetails} from '@/entities/list/model/listSelectors';
import {useListStore} from '@/entities/list/model/listStore';
import {useLayoutStore, useStoreById} from '@/entities/store/model/layoutStore';

import {createListRoute, type ListRoute} from './createListRoute';

/** Returns the open list's route. Checking an item does not change the result. */
export function useListRoute(): ListRoute {
  const items = useItemDetails();
  const store = useStoreById(useListStore(state => state.list.storeId));
  const placements = useLayoutStore(state => state.placements);
  const plan = usePlan();
  const settings = useEffectiveSettings();
  const tripStrategy = useListStore(state => state.list.routeStrategy);
  // When Pro lapses, the trip in progress keeps the strategy that it began with.
  const strategy =
    tripStrategy && !plan.allowsFeature('routeStrategies')
      ? tripStrategy
      : settings.routeStrategy;

  return useMemo(
    () => createListRoute(items, store, placements, strategy),
    [items, store, placements, strategy],
  );
}
