import { estimateComposition } from '../foods/estimate-composition.ts';
import type { FoodCatalog } from '../foods/food-catalog.ts';
import { createParsedItems } from '../ingredients/create-items.ts';
import { getEatenGrams } from '../ingredients/eaten-grams.ts';
import { extractAmount } from '../ingredients/extract-amount.ts';
import { getIngredientGrams, getPortionGrams } from '../ingredients/ingredient-grams.ts';
import { matchIngredient } from '../ingredients/match-ingredient.ts';
import { parseItem } from '../ingredients/parse-item.ts';
import { collapseWhitespace, hasContent, tidyPunctuation } from '../ingredients/punctuation.ts';
import { removeHeading } from '../ingredients/recipe-headings.ts';
import { splitCombinedLine } from '../ingredients/split-combined-line.ts';
import { splitByLength, truncateText } from '../ingredients/text-length.ts';
import { removeVagueAmounts } from '../ingredients/vague-amounts.ts';
import { getMainFood } from '../matching/main-food.ts';
import { mapNutrients } from '../nutrients/nutrients.ts';
import {
  MAX_MEAL_ITEM_COUNT,
  MAX_MEAL_NAME_LENGTH,
  MAX_MEAL_NOTE_LENGTH,
  type Meal,
  type MealItem,
} from './meal.ts';

// A batch of 40 biscuits is not salted 40 times.
const MAX_SEASONED_SERVINGS = 4;

export interface RecipeInput {
  title: string;
  servings: number;
  ingredientLines: readonly string[];
}

export interface RecipeMeal {
  /** One serving. */
  meal: Meal;
  /** Lines with an unknown food, or with an amount that could not be weighed. */
  unresolvedLines: string[];
}

interface ResolvedIngredient {
  items: MealItem[];
  isResolved: boolean;
}

/** Keeps the heading of "Für die Erdnüsse: 50 g", where nothing else names the food. */
function getIngredientText(line: string): string {
  const text = collapseWhitespace(line);
  const ingredientText = removeHeading(text);
  const { amount, description } = extractAmount(ingredientText);
  return amount && description === '' ? text : ingredientText;
}

/** A line such as "Pesto:" weighs nothing, but is checked as a note in case it is an ingredient. */
function isPossibleHeading(text: string): boolean {
  return text.endsWith(':') && extractAmount(text).amount === null;
}

function resolveIngredient(
  text: string,
  servings: number,
  catalog: FoodCatalog,
): ResolvedIngredient {
  const { ingredient, itemName } = parseItem(text, catalog);
  const textMatch = matchIngredient(ingredient, catalog);
  const food = getMainFood(textMatch);
  const grams = getIngredientGrams(ingredient, food);
  // Vague amounts name no food, although "zum Braten" would match a roast.
  const name = tidyPunctuation(removeVagueAmounts(itemName)) || text;

  if (!food || grams === null) {
    const portion = {
      grams: grams === null ? getPortionGrams(food) : grams / servings,
      nutrientsPer100g: mapNutrients(() => null),
    };
    return { items: createParsedItems(name, portion), isResolved: false };
  }

  const { quantity, unit } = ingredient;
  const recipeGrams =
    quantity === null
      ? grams * Math.min(servings, MAX_SEASONED_SERVINGS)
      : getEatenGrams({ line: text, unit, grams, servings, food }, catalog);
  const foodState = unit === 'portion' ? 'served' : 'bought';
  const { nutrientsPer100g } = estimateComposition(textMatch, foodState);
  const items = createParsedItems(name, { grams: recipeGrams / servings, nutrientsPer100g });
  return { items, isResolved: true };
}

/** Throws a RangeError for an empty title, no servings, or more items than a meal holds. */
export function createRecipeMeal(
  { title, servings, ingredientLines }: RecipeInput,
  catalog: FoodCatalog,
): RecipeMeal {
  if (title.trim() === '') throw new RangeError('title must not be blank');
  if (!Number.isFinite(servings) || servings <= 0) {
    throw new RangeError(`servings must be a positive number, received ${servings}`);
  }

  const notes: string[] = [];
  const items: MealItem[] = [];
  const unresolvedLines: string[] = [];
  for (const line of ingredientLines) {
    const text = getIngredientText(line);
    if (!hasContent(text)) continue;
    if (isPossibleHeading(text)) {
      notes.push(...splitByLength(text, MAX_MEAL_NOTE_LENGTH));
      continue;
    }

    const ingredients = splitCombinedLine(text, catalog).map((ingredientText) =>
      resolveIngredient(ingredientText, servings, catalog),
    );
    items.push(...ingredients.flatMap((ingredient) => ingredient.items));
    if (ingredients.some(({ isResolved }) => !isResolved)) unresolvedLines.push(line);
  }

  const entryCount = items.length + notes.length;
  if (entryCount > MAX_MEAL_ITEM_COUNT) {
    throw new RangeError(
      `ingredientLines must hold at most ${MAX_MEAL_ITEM_COUNT} ingredients, received ${entryCount}`,
    );
  }

  return {
    meal: {
      name: truncateText(collapseWhitespace(title), MAX_MEAL_NAME_LENGTH),
      source: 'recipe',
      checkScope: 'all',
      isPortionConfirmed: true,
      hasUnansweredQuestion: false,
      notes,
      items,
    },
    unresolvedLines,
  };
}
