import type { FoodCatalog } from '../foods/food-catalog.ts';
import { splitByLength } from '../ingredients/text-length.ts';
import { createRecipeMeal } from '../meals/create-recipe-meal.ts';
import { scaleMeal } from '../meals/edit-meal.ts';
import { MAX_MEAL_NOTE_LENGTH, type Meal } from '../meals/meal.ts';
import { markUndercookedItems } from './mark-undercooked-items.ts';
import { isImportedRecipe, type Recipe } from './recipe.ts';

// Notes are cut at spaces. Without one after each separator, a cut could divide a food's name.
const SEPARATOR_WITHOUT_SPACE = /(?:[^\S ]|[,;#])(?=\S)/g;

/** The checks read an import's title and caption, in case the model dropped an ingredient. */
export function listSourceNotes(recipe: Recipe): string[] {
  if (!isImportedRecipe(recipe)) return [];
  return [recipe.title, recipe.sourceText]
    .map((text) => text.replace(SEPARATOR_WITHOUT_SPACE, '$& '))
    .flatMap((text) => splitByLength(text, MAX_MEAL_NOTE_LENGTH))
    .filter((note) => note.trim() !== '');
}

/** Returns `portion` servings of `recipe`. Throws the RangeErrors of `createRecipeMeal`. */
export function createPortionMeal(recipe: Recipe, portion: number, catalog: FoodCatalog): Meal {
  const { title, servings, ingredients } = recipe;
  const { meal } = createRecipeMeal({ title, servings, ingredientLines: ingredients }, catalog);
  // The lines of a curated recipe state the doneness themselves.
  const items = isImportedRecipe(recipe)
    ? markUndercookedItems(meal.items, recipe, catalog)
    : meal.items;
  return scaleMeal({ ...meal, items, notes: [...meal.notes, ...listSourceNotes(recipe)] }, portion);
}
