import type { FoodCatalog } from '../foods/food-catalog.ts';
import { type Food, toFoodReference } from '../foods/food.ts';
import type { ActiveCheck } from './active-checks.ts';
import { isMoreSevere } from './check-level.ts';
import type { Finding, LimitedNutrient, Substitute } from './check-result.ts';
import type { MatchedMeal, Mention } from './mentions.ts';
import { getAmountPer100g, getMealAmount, getThresholdLevel } from './nutrient-limits.ts';

export interface CheckContext {
  matchedMeal: MatchedMeal;
  /** All of the profile's checks, also those that a quick scan does not show. */
  activeChecks: readonly ActiveCheck[];
  catalog: FoodCatalog;
}

interface Replacement {
  replacedFood: Food;
  food: Food;
  grams: number;
}

function hasFinding(food: Food, { activeChecks, catalog }: CheckContext): boolean {
  const match = { ...catalog.getContents(food.id), food, clearedTriggers: [] };
  const mention: Mention = {
    origin: 'item',
    subject: food.id,
    text: [...food.names.de, ...food.names.en].join(', '),
    textMatch: { matches: [match], unrecognizedWords: [] },
    isFromModel: false,
    item: null,
  };
  return activeChecks.some((check) => !!check.ingredientCheck?.listFindings([mention]).length);
}

function raisesNutrientLevel(
  { replacedFood, food, grams }: Replacement,
  nutrient: LimitedNutrient,
  matchedMeal: MatchedMeal,
): boolean {
  const addedPer100g = getAmountPer100g(food, nutrient);
  if (addedPer100g === null) return true;

  const increasePer100g = addedPer100g - (getAmountPer100g(replacedFood, nutrient) ?? 0);
  if (increasePer100g <= 0) return false;

  const amount = getMealAmount(matchedMeal, nutrient);
  return isMoreSevere(
    getThresholdLevel(nutrient, amount + (increasePer100g * grams) / 100),
    getThresholdLevel(nutrient, amount),
  );
}

function raisesAnyCheck(replacement: Replacement, context: CheckContext): boolean {
  return (
    hasFinding(replacement.food, context) ||
    context.activeChecks.some(({ nutrients }) =>
      nutrients.some((nutrient) => raisesNutrientLevel(replacement, nutrient, context.matchedMeal)),
    )
  );
}

function listReplacements(finding: Finding, { matchedMeal, catalog }: CheckContext): Replacement[] {
  const item = matchedMeal.meal.items.find(({ name }) => name === finding.subject);
  return finding.foodPath.flatMap(({ id }, pathIndex) => {
    const replacedFood = catalog.getFood(id);
    const isWholeItem = pathIndex === 0 && finding.evidence !== 'likelyIngredient';
    const grams = item && isWholeItem ? item.grams : replacedFood.defaultPortionGrams;
    return replacedFood.substituteIds.map((substituteId) => ({
      replacedFood,
      food: catalog.getFood(substituteId),
      grams,
    }));
  });
}

/** Returns the first substitute along the finding's food path that raises none of the checks. */
export function findSubstitute(finding: Finding, context: CheckContext): Substitute | null {
  // The advice on vitamin K is a steady intake, not avoidance.
  if (finding.concern.kind === 'trigger' && finding.concern.trigger === 'highVitaminK') return null;

  const replacement = listReplacements(finding, context).find(
    (candidate) => !raisesAnyCheck(candidate, context),
  );
  if (!replacement) return { kind: 'omit' };
  return {
    kind: 'replace',
    replacedFood: toFoodReference(replacement.replacedFood),
    food: toFoodReference(replacement.food),
  };
}
