import {array, object, string, type InferType} from 'yup';
import type {StoreApi} from 'zustand';

import {createStoreContext} from '@/shared/lib/createStoreContext';
import {upsertById} from '@/shared/lib/upsertById';
import {createPersistedStore} from '@/shared/storage/createPersistedStore';
import type {Persistence} from '@/shared/storage/Persistence';
import type {StoredFormat} from '@/shared/storage/StoredFormat';

const quickMealSchema = object({
  id: string().required(),
  name: string().required(),
  ingredients: array(
    object({name: string().required(), quantity: string(), note: string()}),
  ).required(),
  sourceMealId: string(),
});

export type QuickMeal = InferType<typeof quickMealSchema>;

export interface MealData {
  meals: QuickMeal[];
}

export const MEALS_FORMAT: StoredFormat<MealData> = {
  key: 'meals',
  schema: object({meals: array(quickMealSchema).required()}),
};

interface MealActions {
  saveMeal(meal: QuickMeal): void;
  deleteMeal(mealId: string): void;
}

export type MealState = MealData & MealActions;

export function createMealStore(
  persistence: Persistence,
): Promise<StoreApi<MealState>> {
  return createPersistedStore(
    persistence,
    MEALS_FORMAT,
    {meals: []},
    (set, get): MealActions => ({
      saveMeal(meal) {
        set({meals: upsertById(get().meals, meal)});
      },
      deleteMeal(mealId) {
        set({meals: get().meals.filter(meal => meal.id !== mealId)});
      },
    }),
  );
}

export const [MealStoreProvider, useMealStore, useMealStoreApi] =
  createStoreContext<MealState>('MealStore');
