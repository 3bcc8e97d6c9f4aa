import {useMemo, useState} from 'react';

import {usePlan} from '@/entities/entitlement/model/usePlan';
import {filterByName} from '@/entities/item/model/filterByName';
import {useItemDetails} from '@/entities/list/model/listSelectors';
import {useAddItems} from '@/entities/list/model/useAddItems';
import {useMealStore, type QuickMeal} from '@/entities/meal/model/mealStore';
import {useMealLimitGate} from '@/entities/meal/model/useMealLimitGate';
import {compareNaturally, formatCount, normalizeText} from '@/shared/lib/text';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import type {Recipe} from '@/shared/services/RecipeSource';

import {useRecipeSearch, type RecipeSearch} from './useRecipeSearch';

interface MealsScreenModel {
  query: string;
  setQuery(query: string): void;
  /** The saved meals that match `query`. */
  meals: QuickMeal[];
  mealCountText: string;
  recipeSearch: RecipeSearch;
  isMealListed(meal: QuickMeal): boolean;
  addMealToList(meal: QuickMeal): void;
  createMeal(): void;
  editMeal(meal: QuickMeal): void;
  importMeal(screenName: 'RecipeLink' | 'PhotoImport' | 'TextImport'): void;
  reviewRecipe(recipe: Recipe): void;
}

export function useMealsScreen(): MealsScreenModel {
  const navigation = useStackNavigation();
  const {isPro, maxQuickMeals} = usePlan();
  const {isAtMealLimit, runWithinMealLimit} = useMealLimitGate();
  const savedMeals = useMealStore(state => state.meals);
  const listItems = useItemDetails();
  const addItems = useAddItems();
  const [query, setQuery] = useState('');
  const recipeSearch = useRecipeSearch(normalizeText(query));
  const sortedMeals = useMemo(
    () =>
      [...savedMeals].sort((first, second) =>
        compareNaturally(first.name, second.name),
      ),
    [savedMeals],
  );
  const listedMealNames = new Set(
    listItems.flatMap(item => item.mealNames ?? []),
  );

  return {
    query,
    setQuery,
    meals: useMemo(
      () => filterByName(sortedMeals, query),
      [sortedMeals, query],
    ),
    mealCountText:
      isPro || savedMeals.length > maxQuickMeals
        ? formatCount(savedMeals.length, 'meal')
        : `${savedMeals.length} of ${maxQuickMeals} free meals`,
    recipeSearch,
    isMealListed: meal => listedMealNames.has(meal.name),
    addMealToList({name, ingredients}) {
      addItems(
        ingredients.map(item => ({
          ...item,
          source: 'recipe',
          mealNames: [name],
        })),
        `${formatCount(ingredients.length, 'item')} added for ${name}`,
      );
    },
    createMeal: () =>
      runWithinMealLimit(() => navigation.navigate('MealEditor')),
    editMeal: meal => navigation.navigate('MealEditor', {mealId: meal.id}),
    importMeal: screenName =>
      navigation.navigate(screenName, {shouldSaveMeal: !isAtMealLimit}),
    reviewRecipe({title, ingredients}) {
      navigation.navigate('ImportReview', {
        text: ingredients.join('\n'),
        source: 'recipe',
        recipe: {id: title, title},
      });
    },
  };
}
