// A tour is an array of nodes whose first and last elements are fixed. Costs are
// symmetric. Each move edits `tour` in place, and returns the nodes whose edges
// changed, or `undefined` when it finds no improvement.

export type CostMatrix = number[][];

const MAX_OR_OPT_SEGMENT_LENGTH = 3;

/** 2-opt: replaces the edge after `index` and one other by reversing a segment. */
export function applyTwoOpt(
  tour: number[],
  index: number,
  costs: CostMatrix,
): number[] | undefined {
  const lastIndex = tour.length - 1;
  if (index < 0 || index >= lastIndex) {
    return undefined;
  }
  const costsFromTail = costs[tour[index]];
  const costsFromHead = costs[tour[index + 1]];
  const edgeCost = costsFromTail[tour[index + 1]];

  for (let otherIndex = 0; otherIndex < lastIndex; otherIndex++) {
    const tail = tour[otherIndex];
    const head = tour[otherIndex + 1];
    if (
      costsFromTail[tail] + costsFromHead[head] <
        edgeCost + costs[tail][head] &&
      otherIndex !== index
    ) {
      const changedNodes = [tour[index], tour[index + 1], tail, head];
      const start = Math.min(index, otherIndex) + 1;
      const segment = tour.slice(start, Math.max(index, otherIndex) + 1);
      tour.splice(start, segment.length, ...segment.reverse());
      return changedNodes;
    }
  }
  return undefined;
}

/** Moves `tour[start..end]`, in either orientation, to an edge where it costs less. */
function relocateSegment(
  tour: number[],
  start: number,
  end: number,
  costs: CostMatrix,
): number[] | undefined {
  const previous = tour[start - 1];
  const next = tour[end + 1];
  const costsFromFirst = costs[tour[start]];
  const costsFromLast = costs[tour[end]];
  const removalGain =
    costsFromFirst[previous] + costsFromLast[next] - costs[previous][next];

  for (let index = 0; removalGain > 0 && index < tour.length - 1; index++) {
    const tail = tour[index];
    const head = tour[index + 1];
    const costLimit = removalGain + costs[tail][head];
    const isForwardShorter =
      costsFromFirst[tail] + costsFromLast[head] < costLimit;
    const isShorter =
      isForwardShorter ||
      costsFromLast[tail] + costsFromFirst[head] < costLimit;
    if (isShorter && (index < start - 1 || index > end)) {
      const segment = tour.splice(start, end - start + 1);
      tour.splice(
        tour.indexOf(head),
        0,
        ...(isForwardShorter ? segment : segment.reverse()),
      );
      return [previous, next, tail, head, ...segment];
    }
  }
  return undefined;
}

/** Or-opt: relocates a segment of up to three nodes that starts at `index`. */
export function applyOrOpt(
  tour: number[],
  index: number,
  costs: CostMatrix,
): number[] | undefined {
  const endLimit = Math.min(index + MAX_OR_OPT_SEGMENT_LENGTH, tour.length - 1);
  for (let end = index; index > 0 && end < endLimit; end++) {
    const changedNodes = relocateSegment(tour, index, end, costs);
    if (changedNodes) {
      return changedNodes;
    }
  }
  return undefined;
}

/** Double bridge: cuts four random edges and reorders A B C D E as A D C B E. */
export function applyDoubleBridge(
  tour: number[],
  getRandom: () => number,
): number[] {
  const cuts = Array.from(
    {length: 4},
    () => 1 + Math.floor(getRandom() * (tour.length - 1)),
  ).sort((first, second) => first - second);
  const changedNodes = cuts.flatMap(cut => [tour[cut - 1], tour[cut]]);
  const [first, second, third, fourth] = cuts;
  tour.splice(
    first,
    fourth - first,
    ...tour.slice(third, fourth),
    ...tour.slice(second, third),
    ...tour.slice(first, second),
  );
  return changedNodes;
}
