export type RecipeImportParamList = {
  RecipeImport: undefined;
};
