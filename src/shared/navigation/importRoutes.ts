export interface ImportOptions {
  /** Opens the review with "Save as a Quick Meal" switched on. */
  shouldSaveMeal?: boolean;
}

export type ImportRoutes = {
  Add: undefined;
  CategoryBrowse: {categoryId: string};
  TextImport: ImportOptions | undefined;
  PhotoImport: ImportOptions | undefined;
  RecipeLink: ImportOptions | undefined;
  ImportReview: ImportOptions & {
    text: string;
    source: 'text' | 'photo' | 'recipe';
    /** `id` is the URL of a linked recipe, or the title of a search result. */
    recipe?: {id: string; title: string};
  };
  Recipes: undefined;
  MealEditor: {mealId: string} | undefined;
};
