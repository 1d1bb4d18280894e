import type { FoodCatalog } from '../foods/food-catalog.ts';
import type { Meal } from '../meals/meal.ts';
import type { HealthProfile } from '../profiles/profile.ts';
import { type ActiveCheck, listActiveChecks } from './active-checks.ts';
import { describeSeenAllergens } from './check-allergy.ts';
import { getHighestLevel, sortBySeverity } from './check-level.ts';
import type { CheckReason, CheckResult } from './check-result.ts';
import { findCompositionDoubts } from './doubts.ts';
import { removeRepeatedFindings } from './findings.ts';
import type { IngredientCheck } from './ingredient-checks.ts';
import { type MatchedMeal, matchMeal } from './mentions.ts';
import { rateNutrient } from './nutrient-limits.ts';
import { createSubstituteFinder, type SubstituteFinder } from './substitutes.ts';

interface CheckContext {
  matchedMeal: MatchedMeal;
  findSubstitute: SubstituteFinder;
}

function rateIngredients(check: IngredientCheck, context: CheckContext): CheckReason[] {
  const findings = removeRepeatedFindings(check.listFindings(context.matchedMeal.mentions));
  return [
    ...findings.map((finding) => ({ ...finding, substitute: context.findSubstitute(finding) })),
    ...check.listDoubts(context.matchedMeal),
  ];
}

function listReasons(
  { ingredientCheck, nutrients }: ActiveCheck,
  context: CheckContext,
): CheckReason[] {
  const ingredientReasons = ingredientCheck
    ? rateIngredients(ingredientCheck, context)
    : findCompositionDoubts(context.matchedMeal);
  if (context.matchedMeal.meal.items.length === 0) {
    return [...ingredientReasons, { code: 'noItems', level: 'notRated' }];
  }
  return [
    ...ingredientReasons,
    ...nutrients.flatMap((nutrient) => rateNutrient(context.matchedMeal, nutrient)),
  ];
}

/**
 * Rates `meal` for `profile`, the most severe result first. Results are never stored, so that a
 * changed profile or catalog re-rates every meal. `profile` is null without health consent.
 */
export function evaluateChecks(
  meal: Meal,
  profile: HealthProfile | null,
  catalog: FoodCatalog,
): CheckResult[] {
  const matchedMeal = matchMeal(meal, catalog);
  if (!profile) {
    return [{ check: 'allergy', level: 'notRated', reasons: [describeSeenAllergens(matchedMeal)] }];
  }

  const activeChecks = listActiveChecks(profile, catalog);
  const findSubstitute = createSubstituteFinder(matchedMeal, activeChecks, catalog);
  const results = activeChecks
    .filter(({ kind }) => meal.checkScope === 'all' || kind === 'allergy')
    .map((check): CheckResult => {
      const reasons = listReasons(check, { matchedMeal, findSubstitute });
      if (check.kind === 'medication') {
        reasons.push({
          code: 'checkedMedications',
          level: 'unremarkable',
          medications: profile.medications,
        });
      }
      return {
        check: check.kind,
        level: getHighestLevel(reasons),
        reasons: sortBySeverity(reasons),
      };
    });
  return sortBySeverity(results);
}
