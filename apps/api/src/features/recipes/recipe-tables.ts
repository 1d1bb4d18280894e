import type { ImportedRecipe } from '@photo-calorie/domain';

export interface RecipeTables {
  importedRecipes: { userId: string; id: string; createdAt: Date; recipe: ImportedRecipe };
}
