import {
  PAGE_TIMEOUT_SECONDS,
  type PageFetcher,
} from '@/shared/services/PageFetcher';

import {createModeControl, waitForDelay, type ModeControl} from './ModeControl';

const MODES = [
  'recipe',
  'noRecipe',
  'timeout',
  'unreachable',
  'httpError',
  'tooLarge',
  'insecure',
] as const;

export function createRecipePage(title: string, ingredients: string[]): string {
  const recipe = {
    '@type': 'Recipe',
    name: title,
    recipeIngredient: ingredients,
  };
  return `<script type="application/ld+json">${JSON.stringify(recipe)}</script>`;
}

const PAGES = {
  recipe: createRecipePage('Shakshuka', [
    '2 tbsp olive oil',
    '1 large onion, chopped',
    '2 (14 oz) cans tomatoes',
    '1½ tsp cumin',
    '6 eggs',
    '100 g feta',
  ]),
  noRecipe: '<h1>About us</h1>',
};

export interface FakePageFetcher extends PageFetcher {
  mode: ModeControl<(typeof MODES)[number]>;
}

export function createFakePageFetcher(): FakePageFetcher {
  const mode = createModeControl(MODES);

  return {
    mode,
    async fetchPage() {
      const currentMode = mode.get();
      if (currentMode === 'recipe' || currentMode === 'noRecipe') {
        return {status: 'fetched', html: PAGES[currentMode]};
      }
      if (currentMode === 'timeout') {
        await waitForDelay(PAGE_TIMEOUT_SECONDS * 1000);
      }
      return {status: currentMode};
    },
  };
}
