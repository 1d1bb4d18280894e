import { createTypedMeal } from '@photo-calorie/domain';
import {
  allergenLabelsSchema,
  type AllergenResult,
  rateAllergens,
  scoreAllergens,
} from '../allergen-levels.ts';
import type { Suite } from '../suite.ts';

const caseSchema = allergenLabelsSchema.merge({ id: 'string', text: 'string' });

export const allergensSuite: Suite<typeof caseSchema.infer, AllergenResult> = {
  caseSchema,

  runCase({ text }, { catalog }) {
    const typedMeal = createTypedMeal(text, catalog);
    return rateAllergens(typedMeal.status === 'parsed' ? typedMeal.meal : null, catalog);
  },

  scoreOutcomes: scoreAllergens,
};
