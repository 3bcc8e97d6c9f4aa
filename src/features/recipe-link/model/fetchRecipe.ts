import {MAX_IMPORT_TEXT_LENGTH} from '@/entities/item/model/parseItemText';
import {extractRecipe} from '@/entities/meal/model/extractRecipe';
import type {PageFailure} from '@/shared/services/PageFetcher';
import type {Services} from '@/shared/services/Services';

export type RecipeFailure = PageFailure | 'offline' | 'noRecipe' | 'tooLong';

export type RecipeResult =
  {status: 'found'; title: string; text: string} | {status: RecipeFailure};

/** Downloads the page at `url` and returns its ingredients, one per line. */
export async function fetchRecipe(
  {connectivity, pageFetcher}: Pick<Services, 'connectivity' | 'pageFetcher'>,
  url: string,
): Promise<RecipeResult> {
  if (!connectivity.isOnline()) {
    return {status: 'offline'};
  }
  const page = await pageFetcher.fetchPage(url);
  if (page.status !== 'fetched') {
    return page;
  }
  const recipe = extractRecipe(page.html);
  if (!recipe) {
    return {status: 'noRecipe'};
  }
  const text = recipe.ingredients.join('\n');
  return text.length > MAX_IMPORT_TEXT_LENGTH
    ? {status: 'tooLong'}
    : {status: 'found', title: recipe.title, text};
}
