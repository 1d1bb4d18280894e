import { getHighestLevel } from '../checks/check-level.ts';
import type { CheckReason, CheckResult } from '../checks/check-result.ts';
import { evaluateChecks } from '../checks/evaluate-checks.ts';
import { resolveAllergen } from '../checks/resolve-allergen.ts';
import type { FoodCatalog } from '../foods/food-catalog.ts';
import { normalizeText } from '../matching/normalize-text.ts';
import type { Meal, MealItem } from '../meals/meal.ts';
import { mapNutrients } from '../nutrients/nutrients.ts';
import { hasAllergies, type HealthProfile } from '../profiles/profile.ts';
import { type FoodName, listFoodNames } from './list-food-names.ts';
import { toPlainText } from './parse-answer.ts';

/** "Eiweiß" usually means protein in nutrition advice, but can mean egg white. */
function isAmbiguousName(name: string): boolean {
  return normalizeText(name) === 'eiweiss';
}

function createItem({ name, qualifiedName }: FoodName): MealItem {
  return {
    name: qualifiedName,
    nameSource: 'model',
    grams: 100,
    confidence: isAmbiguousName(name) ? null : 1,
    // The bare name keeps a warning that the qualifier would remove.
    likelyIngredients: name === qualifiedName ? [] : [name],
    nutrientsPer100g: mapNutrients(() => null),
  };
}

function createMeal(foodNames: readonly FoodName[]): Meal {
  const namesByKey = new Map(foodNames.map((food) => [normalizeText(food.qualifiedName), food]));
  return {
    name: 'Chat answer',
    source: 'text',
    checkScope: 'allergy',
    isPortionConfirmed: false,
    hasUnansweredQuestion: false,
    notes: [],
    items: [...namesByKey.values()].map(createItem),
  };
}

/** Lists the member's allergens that the catalog does not know and `prose` names. */
function listUnknownAllergenNames(
  prose: string,
  { allergens }: HealthProfile,
  catalog: FoodCatalog,
): FoodName[] {
  const normalizedProse = normalizeText(prose);
  return allergens
    .flatMap((allergen) => resolveAllergen(allergen, catalog).unmatchedWords)
    .filter((word) => normalizedProse.includes(normalizeText(word)))
    .map((name) => ({ name, qualifiedName: name }));
}

/** Drops the doubts about single words, and the kinds of evidence that describe a photo. */
function toProseReasons(reason: CheckReason): CheckReason[] {
  if (reason.code !== 'finding') return reason.code === 'unmatchedAllergen' ? [reason] : [];
  if (reason.evidence === 'contains' || reason.evidence === 'crossReaction') return [reason];

  const substitute = isAmbiguousName(reason.subject) ? null : reason.substitute;
  return [{ ...reason, evidence: 'mayContain', substitute }];
}

/**
 * Runs the allergy check on every food that `answer` names, also one that it advises against.
 * Prose is no ingredient list, so the result is never Unremarkable for a member with allergies.
 */
export function checkAnswer(
  answer: string,
  profile: HealthProfile,
  catalog: FoodCatalog,
): CheckResult {
  const prose = toPlainText(answer);
  const meal = createMeal([
    ...listFoodNames(prose, catalog),
    ...listUnknownAllergenNames(prose, profile, catalog),
  ]);
  const reasons = evaluateChecks(meal, profile, catalog)
    .flatMap((result) => result.reasons)
    .flatMap(toProseReasons);

  const minLevel = hasAllergies(profile) ? 'notRated' : 'unremarkable';
  return { check: 'allergy', level: getHighestLevel([...reasons, { level: minLevel }]), reasons };
}

/** Whether `profile` has a medication or condition that `checkAnswer` does not cover. */
export function hasUncheckedHealthDetails({ conditions, medications }: HealthProfile): boolean {
  return medications.length > 0 || conditions.some((condition) => condition !== 'celiac');
}
