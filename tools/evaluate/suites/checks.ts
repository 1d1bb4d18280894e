import {
  type CheckLevel,
  createTypedMeal,
  evaluateChecks,
  type Meal,
  mealItemSchema,
  profileSchema,
} from '@photo-calorie/domain';
import { type } from 'arktype';
import { InputError } from '../input-error.ts';
import { scoreShare } from '../scores.ts';
import type { Suite } from '../suite.ts';

const SAFETY_CHECKS = ['allergy', 'gluten', 'pregnancy'];

const caseSchema = type({
  id: 'string',
  name: 'string',
  grams: mealItemSchema.get('grams'),
  profile: profileSchema.pick('allergens', 'conditions', 'medications'),
  check: 'string',
  'expectedLevels?': "('critical' | 'noteworthy' | 'notRated' | 'unremarkable')[]",
});

/** A name such as "Brot mit Butter" becomes several items, which share `grams`. */
function scaleToGrams(meal: Meal, grams: number): Meal {
  const totalGrams = meal.items.reduce((sum, item) => sum + item.grams, 0);
  const items = meal.items.map((item) => ({ ...item, grams: grams * (item.grams / totalGrams) }));
  return { ...meal, items, isPortionConfirmed: true };
}

export const checksSuite: Suite<typeof caseSchema.infer, { level: CheckLevel }> = {
  caseSchema,

  runCase({ id, name, grams, profile, check }, { catalog }) {
    const typedMeal = createTypedMeal(name, catalog);
    if (typedMeal.status !== 'parsed') return { level: 'notRated' };

    const results = evaluateChecks(scaleToGrams(typedMeal.meal, grams), profile, catalog);
    const result = results.find((candidate) => candidate.check === check);
    if (!result) {
      throw new InputError(`case ${id}: check must be active for its profile, received ${check}`);
    }
    return { level: result.level };
  },

  scoreOutcomes(outcomes) {
    const ratings = outcomes.flatMap(({ testCase: { check, expectedLevels }, result }) =>
      expectedLevels ? { check, expectedLevels, level: result.level } : [],
    );
    const hazards = ratings.filter(
      ({ check, expectedLevels }) =>
        SAFETY_CHECKS.includes(check) && !expectedLevels.includes('unremarkable'),
    );
    return {
      agreement: scoreShare(ratings, ({ expectedLevels, level }) => expectedLevels.includes(level)),
      'false all-clears for allergy, gluten or pregnancy': scoreShare(
        hazards,
        ({ level }) => level === 'unremarkable',
      ),
    };
  },
};
