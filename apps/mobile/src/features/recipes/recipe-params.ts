export type RecipeParamList = {
  RecipeSearch: undefined;
  Recipe: { recipeId: string };
};
