import { idSchema } from '@photo-calorie/api-contract';
import type { ImportedRecipe, Recipe } from '@photo-calorie/domain';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';

export type RecipeSources = Pick<Dependencies, 'database' | 'recipeLibrary'>;

/** The newest first. */
export async function listImportedRecipes(
  database: Database,
  userId: string,
): Promise<ImportedRecipe[]> {
  const rows = await database
    .selectFrom('importedRecipes')
    .select('recipe')
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();
  return rows.map(({ recipe }) => recipe);
}

export async function listImportedRecipeIds(database: Database, userId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('importedRecipes')
    .select('id')
    .where('userId', '=', userId)
    .execute();
  return rows.map(({ id }) => id);
}

/** Finds a curated recipe by its slug, or one of the user's imported recipes by its UUID. */
export async function findRecipe(
  { database, recipeLibrary }: RecipeSources,
  userId: string,
  id: string,
): Promise<Recipe | undefined> {
  const isImported: boolean = idSchema.allows(id);
  if (!isImported) return recipeLibrary.findRecipe(id);

  const row = await database
    .selectFrom('importedRecipes')
    .select('recipe')
    .where('userId', '=', userId)
    .where('id', '=', id)
    .executeTakeFirst();
  return row?.recipe;
}

export async function upsertImportedRecipe(
  database: Database,
  userId: string,
  recipe: ImportedRecipe,
  createdAt: Date,
): Promise<void> {
  await database
    .insertInto('importedRecipes')
    .values({ userId, id: recipe.id, createdAt, recipe })
    .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet({ recipe }))
    .execute();
}

export async function deleteImportedRecipe(
  database: Database,
  userId: string,
  id: string,
): Promise<void> {
  await database
    .deleteFrom('importedRecipes')
    .where('userId', '=', userId)
    .where('id', '=', id)
    .execute();
}
