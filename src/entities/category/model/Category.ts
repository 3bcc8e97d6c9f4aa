import {string} from 'yup';

import categoriesById from './categories.json';

export type CategoryId = keyof typeof categoriesById;

export interface Category {
  id: CategoryId;
  name: string;
  emoji: string;
  defaultCold: boolean;
}

export const CATEGORY_IDS = Object.keys(categoriesById) as CategoryId[];

export const categoryIdSchema = string().oneOf(CATEGORY_IDS).required();

export function getCategory(id: CategoryId): Category {
  return {id, ...categoriesById[id]};
}

export const CATEGORIES = CATEGORY_IDS.map(getCategory);
