import type { FoodCatalog } from '../foods/food-catalog.ts';
import { type Food, toFoodReference } from '../foods/food.ts';
import { RAW_TRIGGERS, toPerishableFood } from '../foods/perishable-food.ts';
import { isAllergen, type Trigger } from '../foods/triggers.ts';
import { createMatch } from '../matching/food-match.ts';
import { memoize } from '../memoize.ts';
import type { ActiveCheck } from './active-checks.ts';
import { isMoreSevere } from './check-level.ts';
import type { Concern, Finding, LimitedNutrient, Substitute } from './check-result.ts';
import type { MatchedMeal, Mention } from './mentions.ts';
import { getAmountPer100g, getMealAmount, getThresholdLevel } from './nutrient-limits.ts';

export type SubstituteFinder = (finding: Finding) => Substitute | null;

interface Replacement {
  replacedFood: Food;
  food: Food;
  grams: number;
}

function createFoodMention(food: Food, catalog: FoodCatalog): Mention {
  return {
    origin: 'item',
    subject: food.id,
    text: [...food.names.de, ...food.names.en].join(', '),
    textMatch: { matches: [createMatch(food, catalog)], unrecognizedWords: [] },
    isFromModel: false,
    item: null,
  };
}

function raisesNutrientLevel(
  { replacedFood, food, grams }: Replacement,
  nutrient: LimitedNutrient,
  mealAmount: number,
): boolean {
  const addedPer100g = getAmountPer100g(food, nutrient);
  if (addedPer100g === null) return true;

  const increasePer100g = addedPer100g - (getAmountPer100g(replacedFood, nutrient) ?? 0);
  return isMoreSevere(
    getThresholdLevel(nutrient, mealAmount + (increasePer100g * grams) / 100),
    getThresholdLevel(nutrient, mealAmount),
  );
}

function rulesOutConcern(food: Food, concern: Concern): boolean {
  if (concern.kind !== 'trigger') return false;
  return !isAllergen(concern.trigger) || !!food.absentTriggers?.includes(concern.trigger);
}

function isRawTrigger(trigger: Trigger | null): boolean {
  return Object.values(RAW_TRIGGERS).some((rawTrigger) => rawTrigger === trigger);
}

/** True for a fresh food that is raw only by how it is served: a steak, but not salami. */
function canBeCookedThrough(food: Food, trigger: Trigger, catalog: FoodCatalog): boolean {
  if (!isRawTrigger(trigger)) return false;

  const source = catalog.getContents(food.id).triggerSources.get(trigger);
  const isFreshCut = (food.aisle === 'meat' || food.aisle === 'fish') && !food.isPackaged;
  return !source || (isFreshCut && !source.isCertain);
}

/**
 * The finder returns the first substitute along a finding's food path that raises no check.
 * `activeChecks` are all of the profile's checks, also those that a quick scan does not show.
 */
export function createSubstituteFinder(
  matchedMeal: MatchedMeal,
  activeChecks: readonly ActiveCheck[],
  catalog: FoodCatalog,
): SubstituteFinder {
  const ingredientChecks = activeChecks.flatMap((check) => check.ingredientCheck ?? []);
  const nutrients = activeChecks.flatMap((check) => check.nutrients);

  const getAmount = memoize((nutrient: LimitedNutrient) => getMealAmount(matchedMeal, nutrient));
  const hasFinding = memoize((food: Food) => {
    const mentions = [createFoodMention(food, catalog)];
    return ingredientChecks.some((check) => check.listFindings(mentions).length > 0);
  });
  const hasRecipeDoubt = memoize((food: Food) => {
    const substituteMeal = { ...matchedMeal, mentions: [createFoodMention(food, catalog)] };
    return ingredientChecks.some((check) =>
      check.listDoubts(substituteMeal).some(({ code }) => code === 'variableRecipe'),
    );
  });

  /**
   * A varying recipe can hide an allergen. It may only replace another varying recipe, and only if
   * it lacks by definition each allergen found in that one, as gluten-free bread lacks gluten.
   */
  function allowsVariableRecipe({ replacedFood, food }: Replacement, concern: Concern): boolean {
    if (!catalog.getContents(replacedFood.id).hasVariableRecipe) return false;

    const mentions = [createFoodMention(replacedFood, catalog)];
    const findings = ingredientChecks.flatMap((check) => check.listFindings(mentions));
    const concerns = [concern, ...findings.map((finding) => finding.concern)];
    return concerns.every((foundConcern) => rulesOutConcern(food, foundConcern));
  }

  function raisesAnyCheck(replacement: Replacement, concern: Concern): boolean {
    return (
      hasFinding(replacement.food) ||
      (hasRecipeDoubt(replacement.food) && !allowsVariableRecipe(replacement, concern)) ||
      nutrients.some((nutrient) => raisesNutrientLevel(replacement, nutrient, getAmount(nutrient)))
    );
  }

  return ({ concern, evidence, subject, foodPath }) => {
    const trigger = concern.kind === 'trigger' ? concern.trigger : null;
    // The advice on vitamin K is a steady intake, not avoidance.
    if (trigger === 'highVitaminK') return null;
    // A note, such as a label's statement on traces, is no item that could be replaced.
    if (evidence === 'note') return null;

    const item = matchedMeal.meal.items.find(({ name }) => name === subject);
    for (const [pathIndex, reference] of foodPath.entries()) {
      const replacedFood = catalog.getFood(reference.id);
      const isSource = pathIndex === foodPath.length - 1;
      if (trigger && isSource && canBeCookedThrough(replacedFood, trigger, catalog)) {
        return { kind: 'cookThrough' };
      }
      // Another coffee would come with the same cream.
      if (trigger && !isSource && !catalog.getContents(reference.id).triggerSources.has(trigger)) {
        continue;
      }

      const isWholeItem = pathIndex === 0 && evidence !== 'likelyIngredient';
      const grams = item && isWholeItem ? item.grams : replacedFood.defaultPortionGrams;
      const substitute = replacedFood.substituteIds
        .map(catalog.getFood)
        .find((food) => !raisesAnyCheck({ replacedFood, food, grams }, concern));
      if (substitute) {
        return {
          kind: 'replace',
          replacedFood: reference,
          food: toFoodReference(substitute),
          needsCooking: isRawTrigger(trigger) && toPerishableFood(substitute) !== null,
        };
      }
    }
    return { kind: 'omit' };
  };
}
