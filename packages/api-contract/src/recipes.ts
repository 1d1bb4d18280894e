import {
  importedRecipeSchema,
  MEAL_SLOTS,
  recipeIdSchema,
  recipeSchema,
} from '@photo-calorie/domain';
import { type } from 'arktype';
import { checkResultSchema } from './checks.ts';
import { idParamsSchema, type Route } from './route.ts';

export const MAX_IMPORTED_RECIPE_COUNT = 200;
export const MAX_RECIPE_QUERY_LENGTH = 100;

const recipeFiltersSchema = type({
  /** Words of the title or of an ingredient, in German or English. */
  'text?': `string <= ${MAX_RECIPE_QUERY_LENGTH}`,
  'maxMinutes?': /^[1-9]\d{0,3}$/,
  'slot?': type.enumerated(...MEAL_SLOTS),
  /** Leaves out what the weekly plan would exclude at one serving. */
  'fitsProfile?': "'true'",
  'isImported?': "'true'",
});

/** Calories and checks are those of one serving. */
const recipeResultSchema = type({
  recipe: recipeSchema,
  kcal: { amount: 'number', isComplete: 'boolean' },
  checks: checkResultSchema.array(),
});

export type RecipeFilters = typeof recipeFiltersSchema.infer;
export type RecipeResult = typeof recipeResultSchema.infer;

export const searchRecipesRoute = {
  method: 'GET',
  path: '/v1/recipes',
  summary: 'Search the curated recipes and the caller’s imported ones',
  access: 'consentingMember',
  query: recipeFiltersSchema.merge({ 'cursor?': /^\d{1,5}$/ }),
  response: type({ results: recipeResultSchema.array(), nextCursor: 'string | null' }),
} satisfies Route;

export const getRecipeRoute = {
  method: 'GET',
  path: '/v1/recipes/:id',
  summary: 'Read a curated recipe or one that the caller imported',
  access: 'consentingMember',
  params: type({ id: recipeIdSchema }),
  response: recipeSchema,
} satisfies Route;

export const saveRecipeRoute = {
  method: 'POST',
  path: '/v1/recipes',
  summary: `Create or replace an imported recipe, of which a member has at most ${MAX_IMPORTED_RECIPE_COUNT}`,
  access: 'consentingMember',
  body: importedRecipeSchema,
} satisfies Route;

export const deleteRecipeRoute = {
  method: 'DELETE',
  path: '/v1/recipes/:id',
  summary: 'Delete an imported recipe, which also empties its slots in the weekly plan',
  access: 'consentingMember',
  params: idParamsSchema,
} satisfies Route;
