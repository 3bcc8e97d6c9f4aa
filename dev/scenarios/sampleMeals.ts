import type {QuickMeal} from '@/entities/meal/model/mealStore';

export const CHILI: QuickMeal = {
  id: 'meal-chili',
  name: 'Chili',
  ingredients: [
    {name: 'Ground beef', quantity: '500 g'},
    {name: 'Onions', quantity: '2', note: 'chopped'},
    {name: 'Kidney beans', quantity: '2 cans'},
    {name: 'Cumin'},
  ],
};

/** As many meals as the free plan holds. */
export const SAMPLE_MEALS: QuickMeal[] = [
  CHILI,
  {
    id: 'meal-pancakes',
    name: 'Sunday pancakes',
    ingredients: [
      {name: 'Flour', quantity: '2 cups'},
      {name: 'Eggs', quantity: '2'},
      {name: 'Milk', quantity: '300 ml'},
      {name: 'Blueberries'},
      {name: 'Maple syrup'},
    ],
  },
  {
    id: 'meal-salmon',
    name: 'Salmon rice bowls',
    ingredients: [
      {name: 'Salmon', quantity: '2'},
      {name: 'Rice', quantity: '1 cup'},
      {name: 'Avocado'},
      {name: 'Cucumber'},
      {name: 'Soy sauce'},
      {name: 'Sesame seeds'},
    ],
  },
];

export function createSampleMeals(mealCount: number): QuickMeal[] {
  return Array.from({length: mealCount}, (_, index) => {
    const meal = SAMPLE_MEALS[index % SAMPLE_MEALS.length];
    return {...meal, id: `meal-${index}`, name: `${meal.name} ${index + 1}`};
  });
}
