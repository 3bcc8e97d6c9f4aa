import {usePlan} from '@/entities/entitlement/model/usePlan';
import {useProGate} from '@/entities/entitlement/model/useProGate';

import {useMealStore} from './mealStore';

interface MealLimitGate {
  isAtMealLimit: boolean;
  /** Runs `action` if the plan allows one more meal; otherwise offers Pro first. */
  runWithinMealLimit(action: () => void): void;
}

export function useMealLimitGate(): MealLimitGate {
  const {maxQuickMeals} = usePlan();
  const runWithPro = useProGate();
  const isAtMealLimit = useMealStore(
    state => state.meals.length >= maxQuickMeals,
  );

  return {
    isAtMealLimit,
    runWithinMealLimit(action) {
      if (isAtMealLimit) {
        runWithPro('quickMeals', action);
      } else {
        action();
      }
    },
  };
}
