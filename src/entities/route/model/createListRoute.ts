import type {ItemDetails} from '@/entities/item/model/Item';
import type {RouteStrategy} from '@/entities/settings/model/Settings';
import {createAisleFinder} from '@/entities/store/model/createAisleFinder';
import type {Aisle, ItemPlacement, Store} from '@/entities/store/model/Store';
import type {Point} from '@/shared/lib/geometry';
import {groupBy} from '@/shared/lib/groupBy';

import {planRoute, type Route} from './planRoute';

export interface RouteStop {
  /** The position on the route, from 1. */
  number: number;
  aisle: Aisle;
  items: ItemDetails[];
  /** The index of the stop in the route's `path`. */
  pathIndex: number;
}

/** A list's items, grouped by aisle in walking order. */
export interface ListRoute {
  store?: Store;
  strategy: RouteStrategy;
  stops: RouteStop[];
  unassignedItems: ItemDetails[];
  path: Point[];
}

const lastRoutesByStore = new WeakMap<
  Store,
  {requestKey: string; route: Route}
>();

/** Most list changes leave the set of aisles unchanged and need no new plan. */
function planOrReuseRoute(
  store: Store,
  aisleIds: string[],
  strategy: RouteStrategy,
): Route {
  const requestKey = JSON.stringify([strategy, [...aisleIds].sort()]);
  const last = lastRoutesByStore.get(store);
  const route =
    last?.requestKey === requestKey
      ? last.route
      : planRoute(store, aisleIds, strategy);
  lastRoutesByStore.set(store, {requestKey, route});
  return route;
}

export function createListRoute(
  items: ItemDetails[],
  store: Store | undefined,
  placements: ItemPlacement[],
  strategy: RouteStrategy,
): ListRoute {
  if (!store) {
    return {strategy, stops: [], unassignedItems: items, path: []};
  }
  const itemsByAisle = groupBy(items, createAisleFinder(store, placements));
  const aisles = store.aisles.filter(aisle => itemsByAisle.has(aisle));
  const route = planOrReuseRoute(
    store,
    aisles.map(aisle => aisle.id),
    strategy,
  );
  const stops = aisles
    .map(aisle => {
      const index = route.aisleIds.indexOf(aisle.id);
      return {
        number: index + 1,
        aisle,
        items: itemsByAisle.get(aisle) ?? [],
        pathIndex: route.stopIndexes[index],
      };
    })
    .sort((first, second) => first.number - second.number);

  return {
    store,
    strategy,
    stops,
    unassignedItems: itemsByAisle.get(undefined) ?? [],
    path: route.path,
  };
}
