import type {StackRoutes} from '@/shared/navigation/routes';

import type {FakeModes} from '../fakes/createFakeServices';
import {createSampleItems} from './sampleItems';
import {CHILI, createSampleMeals, SAMPLE_MEALS} from './sampleMeals';
import {createSampleTrips} from './sampleTrips';
import type {Scenario, ScenarioStep} from './Scenario';
import {WEEKLY_LIST} from './tripScenarios';

const PASTED_NOTE = `## Weekend
- 2 large onions, chopped
- a dozen eggs
- 1½ cups rice
- peanut butter
- [x] lemons
- dish soap x2`;

const LONG_NAME =
  'Highland Bakehouse stoneground wholegrain rosemary sourdough crackers';

function createAddScenario(...steps: ScenarioStep[]): Scenario {
  return {
    ...WEEKLY_LIST,
    trips: createSampleTrips(12, 13),
    stack: [{name: 'Add'}],
    steps,
  };
}

export function createReviewScenario(
  text: string,
  params?: Partial<StackRoutes['ImportReview']>,
): Scenario {
  return {
    stack: [{name: 'ImportReview', params: {text, source: 'text', ...params}}],
  };
}

export function createLongReviewScenario(rowCount: number): Scenario {
  const names = createSampleItems(27).map(item => item.name);
  const lines = Array.from(
    {length: rowCount},
    (_, index) => names[index % names.length],
  );
  return createReviewScenario(lines.join('\n'));
}

function createPhotoScenario(modes: FakeModes): Scenario {
  return {
    modes,
    stack: [{name: 'PhotoImport'}],
    steps: [{press: 'Take photo'}],
  };
}

function createLinkScenario(modes: FakeModes): Scenario {
  return {
    modes,
    stack: [{name: 'RecipeLink'}],
    steps: [
      {fill: 'Recipe link', text: 'https://recipes.example/shakshuka'},
      {press: 'Get ingredients'},
    ],
  };
}

function createMealsScenario(...steps: ScenarioStep[]): Scenario {
  return {meals: SAMPLE_MEALS, drawerScreen: 'Meals', steps};
}

function createSearchScenario(query: string, modes?: FakeModes): Scenario {
  return {
    ...createMealsScenario({fill: 'Search meals and recipes', text: query}),
    modes,
  };
}

export const IMPORT_SCENARIOS: Record<string, () => Scenario> = {
  'add-first-item': () => ({stack: [{name: 'Add'}]}),
  'add-staples': () => createAddScenario(),
  'add-suggestions': () =>
    createAddScenario({fill: 'Item name', text: '2 lb chick'}),
  'add-several': () =>
    createAddScenario({fill: 'Item name', text: 'milk, eggs, bread'}),
  'add-quantity': () =>
    createAddScenario(
      {fill: 'Item name', text: 'Basil'},
      {press: 'Add a quantity'},
    ),
  'add-category': () =>
    createAddScenario(
      {fill: 'Item name', text: 'Apples'},
      {press: 'Category: Produce'},
    ),
  'add-item-added': () =>
    createAddScenario(
      {fill: 'Item name', text: 'Capers'},
      {press: 'Add to list'},
    ),
  'add-name-too-long': () =>
    createAddScenario({fill: 'Item name', text: LONG_NAME}),
  'add-discard': () =>
    createAddScenario({fill: 'Item name', text: 'Capers'}, {press: 'Back'}),
  'add-browse': () => createAddScenario({press: 'Produce'}),
  'add-browse-no-match': () =>
    createAddScenario(
      {press: 'Produce'},
      {fill: 'Search Produce', text: 'xylophone'},
    ),
  'import-text': () => ({stack: [{name: 'TextImport'}]}),
  'import-text-blank': () => ({
    stack: [{name: 'TextImport'}],
    steps: [{press: 'Review items'}],
  }),
  'import-review': () => ({
    ...WEEKLY_LIST,
    ...createReviewScenario(PASTED_NOTE),
  }),
  'import-review-meal': () =>
    createReviewScenario(PASTED_NOTE, {shouldSaveMeal: true}),
  'import-review-long-name': () =>
    createReviewScenario(`- eggs\n- ${LONG_NAME}`),
  'import-review-edit': () => ({
    ...createReviewScenario(`- eggs\n- ${LONG_NAME}`),
    steps: [{press: LONG_NAME}],
  }),
  'import-review-no-items': () =>
    createReviewScenario('## Dinner\n- [x] lemons'),
  'import-review-1000-rows': () => createLongReviewScenario(1000),
  'import-review-too-many': () => createLongReviewScenario(1020),
  'import-review-meal-limit': () => ({
    ...createReviewScenario(PASTED_NOTE, {shouldSaveMeal: true}),
    meals: SAMPLE_MEALS,
    steps: [
      {fill: 'Meal name', text: 'Fried rice'},
      {press: 'Confirm'},
      {press: 'Back'},
    ],
  }),
  'import-photo': () => ({stack: [{name: 'PhotoImport'}]}),
  'import-photo-reading': () => createPhotoScenario({textRecognizer: 'slow'}),
  'import-photo-cancelled': () =>
    createPhotoScenario({photoPicker: 'cancelled'}),
  'import-photo-denied': () => createPhotoScenario({photoPicker: 'denied'}),
  'import-photo-failed': () => createPhotoScenario({textRecognizer: 'error'}),
  'import-photo-no-items': () => createPhotoScenario({textRecognizer: 'empty'}),
  'import-link': () => ({stack: [{name: 'RecipeLink'}]}),
  'import-link-loading': () => createLinkScenario({pageFetcher: 'timeout'}),
  'import-link-review': () => createLinkScenario({pageFetcher: 'recipe'}),
  'import-link-no-recipe': () => createLinkScenario({pageFetcher: 'noRecipe'}),
  'import-link-failed': () => createLinkScenario({pageFetcher: 'httpError'}),
  'import-link-offline': () => createLinkScenario({connectivity: 'offline'}),
  'meals-empty': () => ({drawerScreen: 'Meals'}),
  meals: () => createMealsScenario(),
  'meals-added': () => createMealsScenario({press: 'Add Chili'}),
  'meals-long-names': () => ({
    drawerScreen: 'Meals',
    meals: [
      {
        ...CHILI,
        name: 'Slow-cooked smoky three-bean chili with cornbread dumplings',
      },
    ],
  }),
  'meals-200': () => ({
    drawerScreen: 'Meals',
    meals: createSampleMeals(200),
    isPro: true,
  }),
  'meals-search': () => createSearchScenario('chi'),
  'meals-search-empty': () => createSearchScenario('xylophone'),
  'meals-search-slow': () =>
    createSearchScenario('chi', {recipeSource: 'slow'}),
  'meals-search-unavailable': () =>
    createSearchScenario('chi', {recipeSource: 'error'}),
  'meals-editor-new': () => ({stack: [{name: 'MealEditor'}]}),
  'meals-editor': () => createMealsScenario({press: 'Edit Chili'}),
  'meals-editor-delete': () =>
    createMealsScenario({press: 'Edit Chili'}, {press: 'Delete meal'}),
};
