import {readFileSync} from 'node:fs';

import * as fc from 'fast-check';

import {ROUTE_STRATEGIES} from '@/entities/settings/model/Settings';
import {validateStore} from '@/entities/store/model/validateStore';
import {doRectsOverlap} from '@/shared/lib/geometry';

import {planRoute} from './planRoute';

const PROPERTY_OPTIONS = {seed: 1, numRuns: 150};

function createAisle(name, x, y, w, h, cold = false) {
  return {id: name, name, rect: {x, y, w, h}, cold};
}

function createStore(aisles, overrides = {}) {
  return {
    name: 'Test',
    width: 10,
    height: 10,
    entrance: {x: 0, y: 9},
    checkout: {x: 9, y: 9},
    aisles,
    ...overrides,
  };
}

function planAllAisles(store, strategy) {
  return planRoute(
    store,
    store.aisles.map(aisle => aisle.id),
    strategy,
  );
}

const coordinate = fc.integer({min: 0, max: 9});
const side = fc.integer({min: 1, max: 10});
const point = fc.record({x: coordinate, y: coordinate});

/** Crowded stores, with walls, enclosed aisles and entrances inside shelves. */
const validStore = fc
  .tuple(
    fc.array(fc.tuple(coordinate, coordinate, side, side, fc.boolean()), {
      minLength: 1,
      maxLength: 60,
      size: 'max',
    }),
    point,
    point,
  )
  .map(([rows, entrance, checkout]) => {
    const aisles = rows
      .map(([x, y, w, h, cold], index) =>
        createAisle(
          `A${index}`,
          x,
          y,
          Math.min(w, 10 - x),
          Math.min(h, 10 - y),
          cold,
        ),
      )
      .reduce(
        (kept, aisle) =>
          kept.some(other => doRectsOverlap(other.rect, aisle.rect))
            ? kept
            : [...kept, aisle],
        [],
      );
    return createStore(aisles, {entrance, checkout});
  })
  .filter(store => validateStore(store).length === 0);

function assertForValidStores(assertion) {
  return fc.assert(fc.property(validStore, assertion), PROPERTY_OPTIONS);
}

describe.each(ROUTE_STRATEGIES)('%s in any valid store', strategy => {
  it('visits each aisle once', async () => {
    await assertForValidStores(store => {
      expect(planAllAisles(store, strategy).aisleIds.sort()).toEqual(
        store.aisles.map(aisle => aisle.id).sort(),
      );
    });
  });

  it('never crosses a shelf', async () => {
    await assertForValidStores(store => {
      const shelfCells = planAllAisles(store, strategy).path.filter(cell =>
        store.aisles.some(aisle =>
          doRectsOverlap(aisle.rect, {...cell, w: 1, h: 1}),
        ),
      );
      expect(shelfCells).toEqual([]);
    });
  });

  it('moves one cell a step', async () => {
    await assertForValidStores(store => {
      const {path} = planAllAisles(store, strategy);
      const jumps = path
        .slice(1)
        .filter(
          (cell, index) =>
            Math.abs(cell.x - path[index].x) +
              Math.abs(cell.y - path[index].y) !==
            1,
        );
      expect(jumps).toEqual([]);
    });
  });

  it('is deterministic', async () => {
    await assertForValidStores(store => {
      expect(planAllAisles(store, strategy)).toEqual(
        planAllAisles(store, strategy),
      );
    });
  });
});

it('never walks further with shortest than with aisleOrder', async () => {
  await assertForValidStores(store => {
    expect(planAllAisles(store, 'shortest').path.length).toBeLessThanOrEqual(
      planAllAisles(store, 'aisleOrder').path.length,
    );
  });
});

it('keeps every cold aisle last with coldLast', async () => {
  await assertForValidStores(store => {
    const coldFlags = planAllAisles(store, 'coldLast').aisleIds.map(
      id => store.aisles.find(aisle => aisle.id === id).cold,
    );
    expect(coldFlags).toEqual([...coldFlags].sort());
  });
});

it('breaks a distance tie by natural name order', () => {
  const store = createStore(
    [createAisle('A10', 2, 4, 1, 1), createAisle('A2', 6, 4, 1, 1)],
    {entrance: {x: 4, y: 9}},
  );

  expect(planAllAisles(store, 'aisleOrder').aisleIds).toEqual(['A2', 'A10']);
});

it('starts on the nearest floor cell when the entrance is inside an aisle', () => {
  const store = createStore([createAisle('A1', 0, 8, 5, 2)]);

  expect(planAllAisles(store, 'shortest').path[0]).toEqual({x: 0, y: 7});
});

it('returns an order and an empty path for a store with no floor', () => {
  const store = createStore([
    createAisle('A1', 0, 0, 10, 5),
    createAisle('A2', 0, 5, 10, 5),
  ]);

  expect(planAllAisles(store, 'shortest')).toMatchObject({
    aisleIds: ['A2', 'A1'],
    path: [],
  });
});

describe('on the cases with proven optima', () => {
  const cases = readFileSync('benchmarks/route-cases.jsonl', 'utf8')
    .trim()
    .split('\n')
    .map(line => JSON.parse(line))
    .map(routeCase => ({
      ...routeCase,
      store: {
        ...routeCase.store,
        aisles: routeCase.store.aisles.map(aisle => ({
          ...aisle,
          name: aisle.id,
        })),
      },
    }));

  it('stops at the reference cell of each aisle', () => {
    const stopCells = cases.map(({store, aisleIds}) => {
      const route = planRoute(store, aisleIds, 'aisleOrder');
      return Object.fromEntries(
        route.aisleIds.map((id, index) => [
          id,
          route.path[route.stopIndexes[index]],
        ]),
      );
    });

    expect(stopCells).toEqual(cases.map(routeCase => routeCase.stopCells));
  });

  it.each([
    ['shortest', 'optimal'],
    ['coldLast', 'optimalColdLast'],
  ])('keeps %s near the optimum', (strategy, lengthKey) => {
    const ratios = cases.map(
      ({store, aisleIds, lengths}) =>
        (planRoute(store, aisleIds, strategy).path.length - 1) /
        lengths[lengthKey],
    );

    expect(
      ratios.reduce((sum, ratio) => sum + ratio) / ratios.length,
    ).toBeLessThan(1.002);
    expect(Math.max(...ratios)).toBeLessThan(1.04);
  });
});
