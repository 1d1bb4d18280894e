export type RecipeParamList = {
  RecipeSearch: undefined;
};
