import { catalog } from '@photo-calorie/domain/test';
import { loadRecipeLibrary } from '../src/features/recipes/recipe-library.ts';

export const recipeLibrary = loadRecipeLibrary(catalog);
