import {bundledRecipeSource} from '@/entities/meal/model/bundledRecipeSource';
import {foldCase} from '@/shared/lib/text';
import type {Recipe, RecipeSource} from '@/shared/services/RecipeSource';

import {createModeControl, type ModeControl} from './ModeControl';
import {
  LIST_MODES,
  simulateListResponse,
  type ListMode,
} from './simulateListResponse';

const CANNED_RECIPES: Recipe[] = [
  {
    title: 'Lentil soup',
    ingredients: ['1 cup red lentils', '1 onion, chopped', '2 carrots'],
  },
  {
    title: 'Chicken noodle soup',
    ingredients: ['1 lb chicken thighs', '200 g egg noodles', '2 carrots'],
  },
  {
    title: 'Banana bread',
    ingredients: ['3 bananas', '2 cups flour', '2 eggs', '100 g butter'],
  },
];

export interface FakeRecipeSource extends RecipeSource {
  /** `builtIn` answers with the recipes that a release searches. */
  mode: ModeControl<ListMode | 'builtIn'>;
}

export function createFakeRecipeSource(): FakeRecipeSource {
  const mode = createModeControl([...LIST_MODES, 'builtIn']);

  return {
    mode,
    get isBuiltIn() {
      return mode.get() === 'builtIn';
    },
    search(query) {
      const currentMode = mode.get();
      if (currentMode === 'builtIn') {
        return bundledRecipeSource.search(query);
      }
      const matches = CANNED_RECIPES.filter(({title}) =>
        foldCase(title).includes(foldCase(query)),
      );
      return simulateListResponse(currentMode, matches);
    },
  };
}
