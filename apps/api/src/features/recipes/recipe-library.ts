import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import {
  createRecipeIndex,
  type FoodCatalog,
  type Recipe,
  type RecipeIndex,
  recipeSchema,
} from '@photo-calorie/domain';
import { parse } from 'yaml';

const RECIPE_DIRECTORY = fileURLToPath(new URL('../../../data/recipes', import.meta.url));

/** The curated recipes. Their files are read on first use, so that the process starts at once. */
export interface RecipeLibrary {
  getIndex: () => RecipeIndex;
  findRecipe: (id: string) => Recipe | undefined;
  /** Reads one file, then indexes one recipe, at a time, so that requests are served in between. */
  preloadIndex: () => Promise<void>;
}

function listRecipePaths(): string[] {
  return readdirSync(RECIPE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.yaml'))
    .map((path) => join(RECIPE_DIRECTORY, path));
}

function readRecipeFile(path: string): Recipe[] {
  return recipeSchema.array().assert(parse(readFileSync(path, 'utf8')));
}

/** A stable order that mixes the categories, for browsing without a query. */
function sortByIdHash(recipes: readonly Recipe[]): Recipe[] {
  return recipes
    .map((recipe) => ({ recipe, hash: createHash('sha256').update(recipe.id).digest() }))
    .sort((left, right) => left.hash.compare(right.hash))
    .map(({ recipe }) => recipe);
}

export function loadRecipeLibrary(catalog: FoodCatalog): RecipeLibrary {
  const recipesByPath = new Map<string, Recipe[]>();
  let index: RecipeIndex | undefined;

  function loadRecipeFile(path: string): Recipe[] {
    const recipes = recipesByPath.get(path) ?? readRecipeFile(path);
    recipesByPath.set(path, recipes);
    return recipes;
  }

  function getIndex(): RecipeIndex {
    index ??= createRecipeIndex(sortByIdHash(listRecipePaths().flatMap(loadRecipeFile)), catalog);
    return index;
  }

  return {
    getIndex,
    findRecipe: (id) => getIndex().recipes.find((recipe) => recipe.id === id),
    async preloadIndex() {
      for (const path of listRecipePaths()) {
        await setImmediate();
        loadRecipeFile(path);
      }
      const { recipes, getServing, getKeywords } = getIndex();
      for (const recipe of recipes) {
        await setImmediate();
        getServing(recipe);
        getKeywords(recipe);
      }
    },
  };
}
