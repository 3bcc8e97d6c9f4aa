export interface Recipe {
  title: string;
  /** One line per ingredient, as a recipe prints it: "2 onions, chopped". */
  ingredients: string[];
}

export interface RecipeSource {
  /** True when the recipes ship with the app, which the screen then says. */
  readonly isBuiltIn: boolean;
  /** A blank `query` asks for recipes to browse. Rejects when unreachable. */
  search(query: string): Promise<Recipe[]>;
}
