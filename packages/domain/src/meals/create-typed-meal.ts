import { estimateComposition } from '../foods/estimate-composition.ts';
import type { FoodCatalog } from '../foods/food-catalog.ts';
import { addImpliedNoun } from '../ingredients/add-implied-noun.ts';
import { createParsedItems } from '../ingredients/create-items.ts';
import { listUnexplainedMarks } from '../ingredients/footnote-marks.ts';
import { getIngredientGrams, getPortionGrams } from '../ingredients/ingredient-grams.ts';
import { estimateLabelGrams } from '../ingredients/label-grams.ts';
import { matchIngredient } from '../ingredients/match-ingredient.ts';
import { parseItem } from '../ingredients/parse-item.ts';
import { parseMealText } from '../ingredients/parse-meal-text.ts';
import { collapseWhitespace, removeBullet } from '../ingredients/punctuation.ts';
import { splitByLength, truncateText } from '../ingredients/text-length.ts';
import { getMainFood } from '../matching/main-food.ts';
import { matchFoods } from '../matching/match-foods.ts';
import { applyStatedNutrients } from './apply-stated-nutrients.ts';
import { clampItemGrams } from './edit-meal.ts';
import {
  MAX_MEAL_ITEM_COUNT,
  MAX_MEAL_NAME_LENGTH,
  MAX_MEAL_NOTE_LENGTH,
  type Meal,
  type MealItem,
} from './meal.ts';

export const MAX_TYPED_MEAL_LENGTH = 4000;

/** A second amount in one item, as in "2 Eier 1 Apfel". */
const UNREAD_AMOUNT = /\d ?\p{L}/u;

export type TypedMealResult =
  | { status: 'parsed'; meal: Meal; unrecognizedWords: string[] }
  | { status: 'empty' }
  | { status: 'tooLong' }
  | { status: 'tooManyItems' };

interface WeighedItems {
  items: MealItem[];
  isPortionConfirmed: boolean;
}

function weighTypedItem(itemText: string, catalog: FoodCatalog): WeighedItems {
  const { ingredient, itemName } = parseItem(addImpliedNoun(itemText, catalog), catalog);
  const textMatch = matchIngredient(ingredient, catalog);
  const food = getMainFood(textMatch);
  const statedGrams = ingredient.quantity === null ? null : getIngredientGrams(ingredient, food);
  const grams = clampItemGrams(statedGrams ?? getPortionGrams(food));
  const { nutrientsPer100g } = estimateComposition(textMatch, 'served');
  return {
    items: createParsedItems(itemName, { grams, nutrientsPer100g }),
    isPortionConfirmed: grams === statedGrams && !UNREAD_AMOUNT.test(itemName),
  };
}

function weighTypedItems(itemTexts: readonly string[], catalog: FoodCatalog): WeighedItems {
  const weighedItems = itemTexts.map((itemText) => weighTypedItem(itemText, catalog));
  return {
    items: weighedItems.flatMap(({ items }) => items),
    isPortionConfirmed: weighedItems.every(({ isPortionConfirmed }) => isPortionConfirmed),
  };
}

/** A label gives the shares of 100 g, and not how much of the product was eaten. */
function weighLabelItems(itemTexts: readonly string[], catalog: FoodCatalog): WeighedItems {
  const labelGrams = estimateLabelGrams(itemTexts);
  const items = itemTexts.flatMap((itemText, index) => {
    const name = removeBullet(collapseWhitespace(itemText));
    const { nutrientsPer100g } = estimateComposition(matchFoods(name, catalog), 'bought');
    return createParsedItems(name, { grams: labelGrams[index] ?? 0, nutrientsPer100g });
  });
  return { items, isPortionConfirmed: false };
}

/** Creates a meal from a typed list of foods, a menu line or a pasted ingredient label. */
export function createTypedMeal(text: string, catalog: FoodCatalog): TypedMealResult {
  if (text.length > MAX_TYPED_MEAL_LENGTH) return { status: 'tooLong' };

  const mealText = parseMealText(text, catalog);
  const { items, isPortionConfirmed } = mealText.isLabel
    ? weighLabelItems(mealText.itemTexts, catalog)
    : weighTypedItems(mealText.itemTexts, catalog);
  const notes = mealText.notes.flatMap((note) => splitByLength(note, MAX_MEAL_NOTE_LENGTH));
  const itemNames = items.map((item) => item.name);
  const checkedTexts = [...itemNames, ...notes];
  if (checkedTexts.length === 0) return { status: 'empty' };
  if (Math.max(items.length, notes.length) > MAX_MEAL_ITEM_COUNT) return { status: 'tooManyItems' };

  const name = mealText.title ?? (items.length > 0 ? itemNames : notes).join(', ');
  const unrecognizedWords = checkedTexts.flatMap((checkedText) => [
    ...matchFoods(checkedText, catalog).unrecognizedWords,
    ...listUnexplainedMarks(checkedText, checkedTexts),
  ]);
  return {
    status: 'parsed',
    meal: {
      name: truncateText(name, MAX_MEAL_NAME_LENGTH),
      source: 'text',
      checkScope: 'all',
      isPortionConfirmed,
      hasUnansweredQuestion: false,
      notes,
      items: applyStatedNutrients(items, mealText.statedNutrientsPer100g),
    },
    unrecognizedWords: [...new Set(unrecognizedWords)],
  };
}
