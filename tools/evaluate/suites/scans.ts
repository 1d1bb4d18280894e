import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import {
  analyzeMeal,
  type ScanOutcome,
} from '@photo-calorie/api/src/features/scans/analyze-meal.ts';
import { normalizePhoto } from '@photo-calorie/api/src/features/scans/normalize-photo.ts';
import { createLogger } from '@photo-calorie/api/src/logger.ts';
import { MEAL_PHOTO_MAX_SIDE_PX } from '@photo-calorie/api-contract';
import { type } from 'arktype';
import {
  allergenLabelsSchema,
  type AllergenResult,
  rateAllergens,
  scoreAllergens,
} from '../allergen-levels.ts';
import { createModel } from '../create-model.ts';
import { withInputError } from '../input-error.ts';
import {
  expectedNutrientsSchema,
  type NutrientAmounts,
  sumKnownAmounts,
} from '../nutrient-amounts.ts';
import { scoreMeanError, scoreShare } from '../scores.ts';
import type { Suite } from '../suite.ts';

// The food records behind the photos are labelled for these allergens.
const SCORED_ALLERGENS = ['milk', 'eggs'] as const;

const caseSchema = allergenLabelsSchema.merge({
  id: 'string',
  photo: 'string',
  'locale?': "'de' | 'en'",
  'recordedItems?': type({ name: 'string' }).array(),
  'expected?': expectedNutrientsSchema,
});

interface ScanResult extends AllergenResult {
  status: ScanOutcome['status'];
  nutrientTotals: NutrientAmounts;
}

const logger = createLogger('warn', process.stderr);

async function loadPhoto(filePath: string): Promise<Buffer> {
  return normalizePhoto(await readFile(filePath, 'base64'), MEAL_PHOTO_MAX_SIDE_PX);
}

export const scansSuite: Suite<typeof caseSchema.infer, ScanResult> = {
  caseSchema,

  async runCase({ id, photo: photoPath, locale = 'en', recordedItems }, context) {
    const { catalog, caseDirectory } = context;
    const photo = await withInputError(
      `case ${id}: cannot load photo ${photoPath}`,
      loadPhoto(resolve(caseDirectory, photoPath)),
    );
    const outcome = await analyzeMeal(
      { visionModel: createModel(id, recordedItems), catalog, logger },
      { photo, mode: 'full', language: locale, note: '', clarifications: [], profile: null },
    );
    const meal = outcome.status === 'done' ? outcome.meal : null;
    return {
      status: outcome.status,
      nutrientTotals: sumKnownAmounts(meal),
      ...rateAllergens(meal, catalog),
    };
  },

  scoreOutcomes(outcomes) {
    const estimates = outcomes.map(({ testCase, result }) => ({
      actual: result.nutrientTotals.kcal,
      expected: testCase.expected?.kcal,
    }));
    const allergenScores = SCORED_ALLERGENS.flatMap((allergen) =>
      Object.entries(scoreAllergens(outcomes, [allergen])).map(
        ([name, score]) => [`${allergen}: ${name}`, score] as const,
      ),
    );
    return {
      done: scoreShare(outcomes, ({ result }) => result.status === 'done'),
      'kcal error': scoreMeanError(estimates),
      ...Object.fromEntries(allergenScores),
    };
  },
};
