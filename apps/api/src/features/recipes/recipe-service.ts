import { MAX_IMPORTED_RECIPE_COUNT } from '@photo-calorie/api-contract';
import {
  createPortionMeal,
  type FoodCatalog,
  type ImportedRecipe,
  mealSchema,
  type Recipe,
} from '@photo-calorie/domain';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { runWithHealthConsent } from '../consents/consent-lock.ts';
import {
  findRecipe,
  listImportedRecipeIds,
  type RecipeSources,
  upsertImportedRecipe,
} from './recipe-repository.ts';

export async function getRecipe(
  sources: RecipeSources,
  userId: string,
  id: string,
): Promise<Recipe> {
  const recipe = await findRecipe(sources, userId, id);
  if (!recipe) throw new ApiError('notFound', 'No recipe has this id');
  return recipe;
}

/** A stored recipe that gives no valid meal would break every list that holds it. */
function assertValidMeal(recipe: Recipe, catalog: FoodCatalog): void {
  try {
    mealSchema.assert(createPortionMeal(recipe, 1, catalog));
  } catch {
    throw new ApiError(
      'invalidRequest',
      'recipe must have a title, and its ingredients and sourceText must fit into one meal',
    );
  }
}

export async function saveImportedRecipe(
  { database, catalog, clock }: Dependencies,
  userId: string,
  recipe: ImportedRecipe,
): Promise<void> {
  assertValidMeal(recipe, catalog);
  await runWithHealthConsent(database, userId, async (transaction) => {
    const ids = await listImportedRecipeIds(transaction, userId);
    if (ids.length >= MAX_IMPORTED_RECIPE_COUNT && !ids.includes(recipe.id)) {
      throw new ApiError(
        'limitReached',
        `A member can have at most ${MAX_IMPORTED_RECIPE_COUNT} imported recipes`,
      );
    }
    await upsertImportedRecipe(transaction, userId, recipe, clock.getTime());
  });
}
