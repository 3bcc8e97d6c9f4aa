import {string} from 'yup';

import {capitalizeFirstLetter, normalizeText} from '@/shared/lib/text';

// Longer than an item's name, because the titles of recipe pages often are.
const MAX_MEAL_NAME_LENGTH = 100;

export const mealNameSchema = string()
  .transform(name => capitalizeFirstLetter(normalizeText(name)))
  .max(
    MAX_MEAL_NAME_LENGTH,
    `Keep the meal name to ${MAX_MEAL_NAME_LENGTH} characters or fewer`,
  )
  .required('Enter a name for the meal');
