import type { FoodCatalog } from '../foods/food-catalog.ts';
import type { Meal } from '../meals/meal.ts';
import { type Condition, CONDITIONS, type HealthProfile } from '../profiles/profile.ts';
import { createAllergyCheck } from './check-allergy.ts';
import type { CheckKind, LimitedNutrient } from './check-result.ts';
import {
  createMedicationCheck,
  GLUTEN_CHECK,
  GOUT_CHECK,
  IBS_CHECK,
  type IngredientCheck,
  PREGNANCY_CHECK,
} from './ingredient-checks.ts';

/** A check looks at ingredients, at nutrient amounts, or at both. */
export interface ActiveCheck {
  kind: CheckKind;
  ingredientCheck: IngredientCheck | null;
  nutrients: LimitedNutrient[];
}

const CHECKS_BY_CONDITION: Record<Condition, ActiveCheck> = {
  hypertension: { kind: 'bloodPressure', ingredientCheck: null, nutrients: ['sodiumMg'] },
  diabetes2: { kind: 'diabetes', ingredientCheck: null, nutrients: ['sugar', 'carbs'] },
  cholesterol: { kind: 'cholesterol', ingredientCheck: null, nutrients: ['satFat'] },
  gout: { kind: 'gout', ingredientCheck: GOUT_CHECK, nutrients: [] },
  ibs: { kind: 'ibs', ingredientCheck: IBS_CHECK, nutrients: [] },
  celiac: { kind: 'gluten', ingredientCheck: GLUTEN_CHECK, nutrients: [] },
  pregnancy: { kind: 'pregnancy', ingredientCheck: PREGNANCY_CHECK, nutrients: [] },
};

function listHealthChecks({ conditions, medications }: HealthProfile): ActiveCheck[] {
  const checks = CONDITIONS.filter((condition) => conditions.includes(condition)).map(
    (condition) => CHECKS_BY_CONDITION[condition],
  );
  if (medications.length > 0) {
    checks.push({
      kind: 'medication',
      ingredientCheck: createMedicationCheck(medications),
      nutrients: medications.includes('anticoagulant') ? ['vitaminKUg'] : [],
    });
  }
  return checks;
}

/** The allergy check is always active. */
export function listActiveChecks(profile: HealthProfile, catalog: FoodCatalog): ActiveCheck[] {
  return [
    { kind: 'allergy', ingredientCheck: createAllergyCheck(profile, catalog), nutrients: [] },
    ...listHealthChecks(profile),
  ];
}

/** Returns the profile's checks that do not run on `meal`, because it is a quick scan. */
export function listSkippedChecks(meal: Meal, profile: HealthProfile): CheckKind[] {
  return meal.checkScope === 'all' ? [] : listHealthChecks(profile).map((check) => check.kind);
}
