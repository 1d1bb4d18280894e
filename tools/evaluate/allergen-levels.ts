import {
  type CheckLevel,
  EU_ALLERGENS,
  type EuAllergen,
  evaluateChecks,
  type FoodCatalog,
  getHighestLevel,
  isWarningLevel,
  type Meal,
} from '@photo-calorie/domain';
import { type } from 'arktype';
import { type Scores, scoreShare } from './scores.ts';
import type { Outcome } from './suite.ts';

const allergensSchema = type.enumerated(...EU_ALLERGENS).array();

export const allergenLabelsSchema = type({
  'allergens?': allergensSchema,
  'possibleAllergens?': allergensSchema,
});

export interface AllergenResult {
  levelsByAllergen: Record<EuAllergen, CheckLevel>;
}

/** Rates `meal` once for each allergen. A meal that the product refused is null, and Not Rated. */
export function rateAllergens(meal: Meal | null, catalog: FoodCatalog): AllergenResult {
  const entries = EU_ALLERGENS.map((allergen) => {
    const profile = { allergens: [allergen], conditions: [], medications: [] };
    return [allergen, meal ? getHighestLevel(evaluateChecks(meal, profile, catalog)) : 'notRated'];
  });
  return { levelsByAllergen: Object.fromEntries(entries) as Record<EuAllergen, CheckLevel> };
}

/** Scores each pair of a labelled case and one of `scoredAllergens`. */
export function scoreAllergens(
  outcomes: Outcome<typeof allergenLabelsSchema.infer, AllergenResult>[],
  scoredAllergens: readonly EuAllergen[] = EU_ALLERGENS,
): Scores {
  const pairs = outcomes.flatMap(({ testCase: { allergens, possibleAllergens = [] }, result }) => {
    if (!allergens) return [];
    return scoredAllergens.map((allergen) => ({
      level: result.levelsByAllergen[allergen],
      isDeclared: allergens.includes(allergen),
      isAbsent: !allergens.includes(allergen) && !possibleAllergens.includes(allergen),
    }));
  });
  const declaredPairs = pairs.filter(({ isDeclared }) => isDeclared);
  const absentPairs = pairs.filter(({ isAbsent }) => isAbsent);
  const warnings = [...declaredPairs, ...absentPairs].filter(({ level }) => isWarningLevel(level));
  return {
    recall: scoreShare(declaredPairs, ({ level }) => isWarningLevel(level)),
    'false all-clears': scoreShare(declaredPairs, ({ level }) => level === 'unremarkable'),
    'false positives': scoreShare(absentPairs, ({ level }) => isWarningLevel(level)),
    precision: scoreShare(warnings, ({ isDeclared }) => isDeclared),
    'Not Rated': scoreShare(pairs, ({ level }) => level === 'notRated'),
  };
}
