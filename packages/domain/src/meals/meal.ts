import { type } from 'arktype';
import { nutrientsPer100gSchema } from '../nutrients/nutrients.ts';
import { createNumberSchema, type NumberRange } from '../text/number-range.ts';

export const MAX_MEAL_NAME_LENGTH = 120;
export const MAX_ITEM_NAME_LENGTH = 500;
export const MAX_MEAL_ITEM_COUNT = 100;
export const MAX_MEAL_NOTE_LENGTH = 300;
export const ITEM_GRAMS_RANGE: NumberRange = { min: 0.01, max: 10_000 };

export const mealItemSchema = type({
  name: `0 < string <= ${MAX_ITEM_NAME_LENGTH}`,
  /** A qualifier such as "gluten-free" counts only when the user wrote it; a photo cannot show it. */
  nameSource: "'model' | 'user'",
  grams: createNumberSchema(ITEM_GRAMS_RANGE),
  confidence: '0 <= number <= 1 | null',
  likelyIngredients: type('0 < string <= 100').array().atMostLength(30),
  nutrientsPer100g: nutrientsPer100gSchema,
});

/** What a photo, a typed text and a recipe all become. Triggers and levels are never stored. */
export const mealSchema = type({
  name: `0 < string <= ${MAX_MEAL_NAME_LENGTH}`,
  source: "'photo' | 'text' | 'recipe'",
  checkScope: "'allergy' | 'all'",
  isPortionConfirmed: 'boolean',
  /** True after the user answered a clarifying question with "I don't know". */
  hasUnansweredQuestion: 'boolean',
  /** The user's note and answers. The checks read them in case the model ignored them. */
  notes: type(`string <= ${MAX_MEAL_NOTE_LENGTH}`).array().atMostLength(100),
  items: mealItemSchema.array().atMostLength(MAX_MEAL_ITEM_COUNT),
});

export type MealItem = typeof mealItemSchema.infer;
export type Meal = typeof mealSchema.infer;

/** Portions estimated from a photo are often off by a third in either direction. */
export const PORTION_ERROR_FACTORS = { low: 0.7, high: 1.4 };
