import { estimateComposition } from '../foods/estimate-composition.ts';
import type { Food } from '../foods/food.ts';
import { isCookingFat } from '../ingredients/ingredient-grams.ts';
import type { FoodMatch } from '../matching/match-foods.ts';
import type { MealItem } from '../meals/meal.ts';
import { scaleAmount } from '../nutrients/nutrients.ts';
import type { ItemAmount } from './check-result.ts';
import type { MatchedMeal, Mention } from './mentions.ts';

/** In 100 g or in the usual portion, whichever is more. */
const MIN_HIGH_VITAMIN_K_UG = 60;
// Even as parsley, a lighter item would supply only half of the lower threshold.
const MIN_RELEVANT_ITEM_GRAMS = 2;

/** An item without kcal is unknown or could not be weighed, so its grams are only a guess. */
function isWeighed(item: MealItem): boolean {
  return item.nutrientsPer100g.kcal !== null;
}

function isNegligible(item: MealItem | null): boolean {
  return item !== null && isWeighed(item) && item.grams < MIN_RELEVANT_ITEM_GRAMS;
}

function isHighInVitaminK(food: Food): boolean {
  const amountUg = scaleAmount(food.vitaminKUg, Math.max(food.defaultPortionGrams, 100)) ?? 0;
  return amountUg >= MIN_HIGH_VITAMIN_K_UG && !isCookingFat(food);
}

/** Where the tables have no figure for a dish, its certain ingredients decide. */
function suppliesVitaminK({ food, ingredientSources }: FoodMatch): boolean {
  if (food.vitaminKUg !== null) return isHighInVitaminK(food);
  return [...ingredientSources.values()].some(
    ({ isCertain, foodPath }) => isCertain && foodPath.some(isHighInVitaminK),
  );
}

/** Whether the composition of an item includes `food`. That of "Smoothie (Grünkohl)" has no kale. */
function countsFood({ origin, textMatch }: Mention, food: Food): boolean {
  if (origin !== 'item') return false;

  const { matches, components = [] } = textMatch;
  return matches.some(
    (match) =>
      match.ingredientSources.get(food.id)?.isCertain &&
      components.some(({ headFood, minorFoods }) => [headFood, ...minorFoods].includes(match.food)),
  );
}

function hasUncountedSource(mention: Mention, mentions: readonly Mention[]): boolean {
  const isInScope = ({ item }: Mention): boolean => mention.item === null || item === mention.item;
  return mention.textMatch.matches
    .filter(suppliesVitaminK)
    .some(({ food }) => !mentions.some((other) => isInScope(other) && countsFood(other, food)));
}

/**
 * Items store no vitamin K, because no model or label supplies it, so it comes from the catalog.
 * A source that is named without a weight, as in a note, adds an unknown amount.
 */
export function listVitaminKAmounts({ meal, mentions }: MatchedMeal): ItemAmount[] {
  const foodState = meal.source === 'recipe' ? 'bought' : 'served';
  const amounts: ItemAmount[] = [];
  for (const mention of mentions) {
    const { origin, item, subject, textMatch } = mention;
    if (origin === 'item' && item) {
      const { vitaminKUg } = estimateComposition(textMatch, foodState);
      const amount = isWeighed(item) ? scaleAmount(vitaminKUg, item.grams) : null;
      if (amount !== null || !isNegligible(item)) amounts.push({ subject, amount });
    }
    if (!isNegligible(item) && hasUncountedSource(mention, mentions)) {
      amounts.push({ subject, amount: null });
    }
  }
  return amounts;
}
