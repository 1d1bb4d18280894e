import type { ScanFailure, ScanMode, ScanQuestion } from '@photo-calorie/api-contract';
import { createPhotoItem, type FoodCatalog, type Meal } from '@photo-calorie/domain';
import type { IdentifiedMeal } from '../../adapters/vision-model/analyze-photo.ts';
import { ModelError } from '../../adapters/vision-model/completion-client.ts';
import type { PhotoRequest } from '../../adapters/vision-model/photo-prompt.ts';
import type { Dependencies } from '../../dependencies.ts';

const MAX_QUESTION_COUNT = 2;

export interface MealAnalysisRequest extends PhotoRequest {
  mode: ScanMode;
}

export type ScanOutcome =
  | { status: 'done'; meal: Meal; remark: string }
  | { status: 'clarifying'; question: ScanQuestion }
  | { status: 'failed'; failure: ScanFailure };

function createMeal(
  { dish, items }: IdentifiedMeal,
  { mode, note, clarifications }: MealAnalysisRequest,
  catalog: FoodCatalog,
): Meal {
  const answers = clarifications.map(({ answer }) => answer);
  return {
    name: dish,
    source: 'photo',
    checkScope: mode === 'full' ? 'all' : 'allergy',
    isPortionConfirmed: false,
    hasUnansweredQuestion: answers.includes(null),
    notes: [note, ...answers].filter((text): text is string => !!text),
    items: items.map((item) => createPhotoItem(item, catalog)),
  };
}

/** Takes a normalized photo through the model to a meal. Touches neither database nor disk. */
export async function analyzeMeal(
  { visionModel, catalog, logger }: Pick<Dependencies, 'visionModel' | 'catalog' | 'logger'>,
  request: MealAnalysisRequest,
): Promise<ScanOutcome> {
  try {
    const analysis = await visionModel.analyzePhoto(request);
    switch (analysis.status) {
      case 'done':
        return {
          status: 'done',
          meal: createMeal(analysis, request, catalog),
          remark: analysis.remark,
        };
      case 'noFood':
        return { status: 'failed', failure: 'noFood' };
      case 'clarify':
        return request.clarifications.length < MAX_QUESTION_COUNT
          ? { status: 'clarifying', question: analysis.question }
          : { status: 'failed', failure: 'tooManyQuestions' };
    }
  } catch (error) {
    logger.warn({ err: error }, 'photo analysis failed');
    return {
      status: 'failed',
      failure: error instanceof ModelError ? error.code : 'modelUnavailable',
    };
  }
}
