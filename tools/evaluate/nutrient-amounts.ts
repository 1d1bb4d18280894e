import { mapNutrients, type Meal, type NutrientKey, sumNutrients } from '@photo-calorie/domain';
import { type } from 'arktype';

export const expectedNutrientsSchema = type({ 'kcal?': 'number >= 0 | null' });

export type NutrientAmounts = Record<NutrientKey, number>;

/** Sums what is known. Nothing is known of a meal that the product refused. */
export function sumKnownAmounts(meal: Meal | null): NutrientAmounts {
  const totals = sumNutrients(meal?.items ?? []);
  return mapNutrients((key) => totals[key].amount);
}
