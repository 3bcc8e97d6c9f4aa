import type {ListRoute} from '@/entities/route/model/createListRoute';
import {planRoute} from '@/entities/route/model/planRoute';
import {
  ROUTE_STRATEGIES,
  type RouteStrategy,
} from '@/entities/settings/model/Settings';
import {BUILTIN_STORES} from '@/entities/store/model/builtins';
import type {Store} from '@/entities/store/model/Store';
import type {Point} from '@/shared/lib/geometry';

const MAX_EXAMPLE_STOPS = 10;

export interface ComparisonInput {
  store: Store;
  aisleIds: string[];
  /** Tells the user what the routes are based on. */
  caption: string;
}

export interface RouteOption {
  strategy: RouteStrategy;
  path: Point[];
  /** The walk compared with `aisleOrder`; undefined for `aisleOrder` itself. */
  difference?: {label: string; isShorter: boolean};
}

function createExampleInput(store: Store, hint: string): ComparisonInput {
  const stride = Math.ceil(store.aisles.length / MAX_EXAMPLE_STOPS);
  return {
    store,
    aisleIds: store.aisles
      .filter((_, index) => index % stride === 0)
      .map(aisle => aisle.id),
    caption: `An example trip in ${store.name}. ${hint}`,
  };
}

/** Returns the stops of the open list, or example stops when it has none. */
export function createComparisonInput({
  store,
  stops,
}: ListRoute): ComparisonInput {
  if (!store) {
    return createExampleInput(
      BUILTIN_STORES[0],
      "Choose today's store to see your own.",
    );
  }
  if (stops.length === 0) {
    return createExampleInput(
      store,
      'Add items to its aisles to see your own.',
    );
  }
  return {
    store,
    // Sorted, so that choosing another strategy leaves the input unchanged.
    aisleIds: stops.map(stop => stop.aisle.id).sort(),
    caption: `Your list in ${store.name}, compared with aisle order.`,
  };
}

export function describeDifference(
  stepCount: number,
  baselineStepCount: number,
): RouteOption['difference'] {
  const percent = Math.round(
    (100 * Math.abs(stepCount - baselineStepCount)) /
      Math.max(baselineStepCount, 1),
  );
  if (percent === 0) {
    return {label: 'Same distance', isShorter: false};
  }
  const isShorter = stepCount < baselineStepCount;
  return {label: `${percent}% ${isShorter ? 'shorter' : 'longer'}`, isShorter};
}

export function compareRoutes({
  store,
  aisleIds,
}: ComparisonInput): RouteOption[] {
  const [baseline, ...alternatives] = ROUTE_STRATEGIES.map(strategy => ({
    strategy,
    path: planRoute(store, aisleIds, strategy).path,
  }));
  return [
    baseline,
    ...alternatives.map(option => ({
      ...option,
      difference: describeDifference(
        option.path.length - 1,
        baseline.path.length - 1,
      ),
    })),
  ];
}
