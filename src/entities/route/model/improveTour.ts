import {createSeededRandom} from '@/shared/lib/createSeededRandom';

import {
  applyDoubleBridge,
  applyOrOpt,
  applyTwoOpt,
  type CostMatrix,
} from './tourMoves';

const RANDOM_SEED = 1;
const RESTARTS_PER_NODE = 2;
const MAX_RESTART_COUNT = 60;

export function getTourCost(tour: number[], costs: CostMatrix): number {
  let total = 0;
  for (let index = 1; index < tour.length; index++) {
    total += costs[tour[index - 1]][tour[index]];
  }
  return total;
}

/** Applies improving moves around `startNodes`, then around each changed edge. */
function runLocalSearch(
  tour: number[],
  startNodes: number[],
  costs: CostMatrix,
): void {
  // A Set iterator also visits the elements that are added during the loop.
  const pendingNodes = new Set(startNodes);
  for (const node of pendingNodes) {
    pendingNodes.delete(node);
    const index = tour.indexOf(node);
    const changedNodes =
      applyTwoOpt(tour, index, costs) ??
      applyTwoOpt(tour, index - 1, costs) ??
      applyOrOpt(tour, index, costs);
    changedNodes?.forEach(changedNode => pendingNodes.add(changedNode));
  }
}

/**
 * Deterministic iterated local search. Returns the order of `initialTour`
 * unless it finds a strictly cheaper one.
 */
export function improveTour(
  initialTour: number[],
  costs: CostMatrix,
): number[] {
  const getRandom = createSeededRandom(RANDOM_SEED);
  const restartCount = Math.min(
    MAX_RESTART_COUNT,
    RESTARTS_PER_NODE * (initialTour.length - 2),
  );
  let bestTour = [...initialTour];
  runLocalSearch(bestTour, initialTour, costs);

  for (let restart = 0; restart < restartCount; restart++) {
    const tour = [...bestTour];
    runLocalSearch(tour, applyDoubleBridge(tour, getRandom), costs);
    if (getTourCost(tour, costs) < getTourCost(bestTour, costs)) {
      bestTour = tour;
    }
  }
  return bestTour;
}
