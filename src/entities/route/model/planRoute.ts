import type {RouteStrategy} from '@/entities/settings/model/Settings';
import {
  getCellCenter,
  getRectCenter,
  getSquaredDistance,
  type Point,
} from '@/shared/lib/geometry';
import {compareNaturally} from '@/shared/lib/text';

import {getTourCost, improveTour} from './improveTour';
import type {CostMatrix} from './tourMoves';
import {
  createWalkingGraph,
  type RouteAisle,
  type RouteLayout,
} from './WalkingGraph';

/** Exceeds the length of any tour within the store limits. */
const GROUP_CHANGE_PENALTY = 10_000_000;

export interface Route {
  aisleIds: string[];
  /** Every cell walked, from the entrance to the checkout. */
  path: Point[];
  /** For each of `aisleIds`, the index of its stop in `path`. */
  stopIndexes: number[];
}

/** Compares by straight-line distance from `origin`, then by name. */
function createDistanceComparator(
  origin: Point,
): (first: RouteAisle, second: RouteAisle) => number {
  return (first, second) =>
    getSquaredDistance(origin, getRectCenter(first.rect)) -
      getSquaredDistance(origin, getRectCenter(second.rect)) ||
    compareNaturally(first.name, second.name);
}

/** Visits each of `groups` in turn, always moving to the nearest aisle center. */
function orderByNearestNeighbor(
  start: Point,
  groups: RouteAisle[][],
): RouteAisle[] {
  const order: RouteAisle[] = [];
  let position = start;
  for (const group of groups) {
    const remaining = [...group];
    while (remaining.length > 0) {
      const compare = createDistanceComparator(position);
      const nearest = remaining.reduce((best, aisle) =>
        compare(aisle, best) < 0 ? aisle : best,
      );
      remaining.splice(remaining.indexOf(nearest), 1);
      order.push(nearest);
      position = getRectCenter(nearest.rect);
    }
  }
  return order;
}

/**
 * Penalizes each edge between a cold and a non-cold node. The entrance is not
 * cold and the checkout is, so a tour pays once only if cold aisles are last.
 */
function penalizeGroupChanges(
  distances: CostMatrix,
  aisles: RouteAisle[],
): CostMatrix {
  const isCold = [false, ...aisles.map(aisle => aisle.cold), true];
  return distances.map((row, from) =>
    row.map((distance, to) =>
      isCold[from] === isCold[to] ? distance : distance + GROUP_CHANGE_PENALTY,
    ),
  );
}

function planTour(
  entrance: Point,
  aisles: RouteAisle[],
  distances: CostMatrix,
  strategy: RouteStrategy,
): number[] {
  const createTour = (order: RouteAisle[]): number[] => [
    0,
    ...order.map(aisle => aisles.indexOf(aisle) + 1),
    aisles.length + 1,
  ];
  const aisleOrderTour = createTour(
    [...aisles].sort(createDistanceComparator(entrance)),
  );

  switch (strategy) {
    case 'aisleOrder':
      return aisleOrderTour;
    case 'shortest': {
      const tour = improveTour(
        createTour(orderByNearestNeighbor(entrance, [aisles])),
        distances,
      );
      const isAisleOrderShorter =
        getTourCost(aisleOrderTour, distances) < getTourCost(tour, distances);
      return isAisleOrderShorter
        ? improveTour(aisleOrderTour, distances)
        : tour;
    }
    case 'coldLast': {
      const groups = [
        aisles.filter(aisle => !aisle.cold),
        aisles.filter(aisle => aisle.cold),
      ];
      return improveTour(
        createTour(orderByNearestNeighbor(entrance, groups)),
        penalizeGroupChanges(distances, aisles),
      );
    }
  }
}

/** Orders the aisles named by `aisleIds`, and traces the walk through them. */
export function planRoute(
  layout: RouteLayout,
  aisleIds: string[],
  strategy: RouteStrategy,
): Route {
  const routedIds = new Set(aisleIds);
  const aisles = layout.aisles.filter(aisle => routedIds.has(aisle.id));
  const {distances, traceTour} = createWalkingGraph(layout, aisles);
  const tour = planTour(
    getCellCenter(layout.entrance),
    aisles,
    distances,
    strategy,
  );

  const route: Route = {aisleIds: [], path: traceTour(tour), stopIndexes: []};
  let stepCount = 0;
  for (let index = 1; index <= aisles.length; index++) {
    stepCount += distances[tour[index - 1]][tour[index]];
    route.aisleIds.push(aisles[tour[index] - 1].id);
    route.stopIndexes.push(stepCount);
  }
  return route;
}
