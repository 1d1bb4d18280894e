import { setImmediate } from 'node:timers/promises';
import type {
  RecipeFilters,
  RecipeResult,
  RouteInput,
  RouteOutput,
  searchRecipesRoute,
} from '@photo-calorie/api-contract';
import {
  createRecipeIndex,
  isImportedRecipe,
  mergeRecipeIndexes,
  rateRecipeMeal,
  type Recipe,
  searchRecipes,
} from '@photo-calorie/domain';
import type { Dependencies } from '../../dependencies.ts';
import type { User } from '../accounts/user-tables.ts';
import { findProfile } from '../profiles/profile-repository.ts';
import { listImportedRecipes } from './recipe-repository.ts';

const PAGE_SIZE = 20;

function matchesFilters(recipe: Recipe, { slot, maxMinutes }: RecipeFilters): boolean {
  if (slot && !recipe.mealSlots.includes(slot)) return false;
  return !maxMinutes || (recipe.durationMinutes ?? Infinity) <= Number(maxMinutes);
}

/** The cursor is an index into the unrated matches, so that a page rates only what it reads. */
export async function searchRecipePage(
  { database, catalog, recipeLibrary }: Dependencies,
  user: User,
  query: RouteInput<typeof searchRecipesRoute>['query'],
): Promise<RouteOutput<typeof searchRecipesRoute>> {
  const profile = await findProfile(database, user);
  const ownIndex = createRecipeIndex(await listImportedRecipes(database, user.id), catalog);
  const index = query.isImported
    ? ownIndex
    : mergeRecipeIndexes(ownIndex, recipeLibrary.getIndex());
  const startIndex = Number(query.cursor ?? 0);
  const recipes = searchRecipes(query.text ?? '', index, catalog)
    .filter((recipe) => matchesFilters(recipe, query))
    .slice(startIndex);

  const results: RecipeResult[] = [];
  for (const [offset, recipe] of recipes.entries()) {
    if (results.length === PAGE_SIZE) return { results, nextCursor: String(startIndex + offset) };

    // An import is parsed for each search, which must not block the other requests.
    if (isImportedRecipe(recipe)) await setImmediate();

    const { meal, kcal } = index.getServing(recipe);
    const { checks, exclusion } = rateRecipeMeal({ meal, tags: recipe.tags }, profile, catalog);
    if (!query.fitsProfile || !exclusion) results.push({ recipe, kcal, checks });
  }
  return { results, nextCursor: null };
}
