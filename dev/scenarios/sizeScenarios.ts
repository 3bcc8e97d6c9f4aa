import {createSampleMeals} from './sampleMeals';
import {createSampleTrips} from './sampleTrips';
import type {Scenario} from './Scenario';
import {createLargeList} from './tripScenarios';

function createSizeScenario(multiple: number): Scenario {
  return {
    ...createLargeList(15 * multiple, 60 * multiple),
    trips: createSampleTrips(100 * multiple, 60),
    meals: createSampleMeals(20 * multiple),
  };
}

/** The data sizes at which `npm run benchmark:screens` times the app. */
export const SIZE_SCENARIOS: Record<string, () => Scenario> = {
  'size-usual': () => createSizeScenario(1),
  'size-tenfold': () => createSizeScenario(10),
};
