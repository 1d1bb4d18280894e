import type { FoodCatalog } from '@photo-calorie/domain';

export interface RecipeLibrary {}

export function loadRecipeLibrary(catalog: FoodCatalog): RecipeLibrary {
  return {};
}
