import { type } from 'arktype';
import { MEAL_SLOTS } from '../meals/meal-slot.ts';
import { MAX_MEAL_ITEM_COUNT, MAX_MEAL_NAME_LENGTH } from '../meals/meal.ts';
import { createNumberSchema, type NumberRange } from '../text/number-range.ts';

/** What a member can dislike besides a food. Diets and allergens are computed, so they are no tags. */
export const RECIPE_TAGS = [
  'german',
  'italian',
  'mediterranean',
  'french',
  'easternEuropean',
  'middleEastern',
  'indian',
  'asian',
  'latinAmerican',
  'american',
  'african',
  'soup',
  'salad',
  'pasta',
  'casserole',
  'curry',
  'sandwich',
  'porridge',
  'drink',
  'sweet',
  'spicy',
] as const;

export type RecipeTag = (typeof RECIPE_TAGS)[number];

export const SERVINGS_RANGE: NumberRange = { min: 1, max: 48 };

export const MAX_SOURCE_TEXT_LENGTH = 8000;

export const recipeIdSchema = type(/^[a-z0-9-]{1,100}$/);
const sourceUrlSchema = type(/^https?:\/\/\S{1,2040}$/).or('null');
const sourceTextSchema = type(`string <= ${MAX_SOURCE_TEXT_LENGTH}`);

export const recipeSchema = type({
  id: recipeIdSchema,
  title: `0 < string <= ${MAX_MEAL_NAME_LENGTH}`,
  servings: createNumberSchema(SERVINGS_RANGE),
  durationMinutes: '0 < number.integer <= 10000 | null',
  mealSlots: type
    .enumerated(...MEAL_SLOTS)
    .array()
    .atLeastLength(1)
    .atMostLength(MEAL_SLOTS.length),
  tags: type
    .enumerated(...RECIPE_TAGS)
    .array()
    .atMostLength(RECIPE_TAGS.length),
  /** Plain lines, such as "200 g rote Linsen". */
  ingredients: type('0 < string <= 300').array().atLeastLength(1).atMostLength(MAX_MEAL_ITEM_COUNT),
  steps: type('0 < string <= 2000').array().atMostLength(50),
  'sourceUrl?': sourceUrlSchema,
  'sourceText?': sourceTextSchema,
});

/** A member's private recipe. `sourceText` is the caption from which the model read it. */
export const importedRecipeSchema = recipeSchema.merge({
  id: /^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/,
  sourceUrl: sourceUrlSchema,
  sourceText: sourceTextSchema,
});

export type Recipe = typeof recipeSchema.infer;
export type ImportedRecipe = typeof importedRecipeSchema.infer;

export function isImportedRecipe(recipe: Recipe): recipe is ImportedRecipe {
  return recipe.sourceText !== undefined;
}
