import type { RecipeDraft } from '@photo-calorie/api-contract';

export type RecipeImportParamList = {
  RecipeImport: undefined;
  RecipeReview: { draft: RecipeDraft };
};
