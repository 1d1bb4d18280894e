import { createRecipeMeal } from '@photo-calorie/domain';
import { type } from 'arktype';
import { InputError } from '../input-error.ts';
import {
  expectedNutrientsSchema,
  type NutrientAmounts,
  sumKnownAmounts,
} from '../nutrient-amounts.ts';
import { scoreMedianError, scoreShare } from '../scores.ts';
import type { Suite } from '../suite.ts';

const caseSchema = type({
  id: 'string',
  servings: 'number > 0',
  ingredientLines: 'string[]',
  'expected?': expectedNutrientsSchema,
});

interface RecipeResult {
  nutrientsPerServing: NutrientAmounts;
  unresolvedLines: string[];
}

export const recipesSuite: Suite<typeof caseSchema.infer, RecipeResult> = {
  caseSchema,

  runCase({ id, servings, ingredientLines }, { catalog }) {
    try {
      const recipe = { title: 'Recipe', servings, ingredientLines };
      const { meal, unresolvedLines } = createRecipeMeal(recipe, catalog);
      return { nutrientsPerServing: sumKnownAmounts(meal), unresolvedLines };
    } catch (error) {
      if (!(error instanceof RangeError)) throw error;
      throw new InputError(`case ${id}: ${error.message}`, { cause: error });
    }
  },

  scoreOutcomes(outcomes) {
    const lines = outcomes.flatMap(({ testCase, result }) =>
      testCase.ingredientLines.map((line) => ({
        isResolved: !result.unresolvedLines.includes(line),
      })),
    );
    const estimates = outcomes.map(({ testCase, result }) => ({
      actual: result.nutrientsPerServing.kcal,
      expected: testCase.expected?.kcal,
    }));
    return {
      'lines resolved': scoreShare(lines, ({ isResolved }) => isResolved),
      'median kcal error': scoreMedianError(estimates),
    };
  },
};
