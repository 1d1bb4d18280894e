import {
  MAX_INGREDIENT_LINE_LENGTH,
  type RecipeDraft,
  recipeDraftSchema,
} from '@photo-calorie/api-contract';
import { MAX_MEAL_NAME_LENGTH, splitByLength, truncateText } from '@photo-calorie/domain';
import type { ParsedRecipe } from '../../adapters/vision-model/parse-recipe.ts';
import { cleanText } from './clean-text.ts';

const MAX_STEP_LENGTH = 2000;

type DraftSource = Pick<RecipeDraft, 'origin' | 'sourceUrl' | 'sourceText'>;

function cleanLine(text: string): string {
  return cleanText(text).replaceAll('\n', ' ');
}

function fitLines(lines: string[], maxLength: number): string[] {
  return lines.flatMap((line) => splitByLength(cleanLine(line), maxLength));
}

/**
 * Returns null for a recipe without ingredients or beyond the limits of a stored one. Only the
 * title is ever cut, because any other lost text could be the allergen.
 */
export function createDraft(
  recipe: ParsedRecipe & { durationMinutes?: number | null },
  source: DraftSource,
): RecipeDraft | null {
  const { title, servings, durationMinutes, ingredients, steps } = recipe;
  const draft = {
    ...source,
    sourceText: cleanText(source.sourceText),
    title: truncateText(cleanLine(title), MAX_MEAL_NAME_LENGTH),
    servings: recipeDraftSchema.get('servings').allows(servings) ? servings : null,
    durationMinutes: recipeDraftSchema.get('durationMinutes').allows(durationMinutes)
      ? durationMinutes
      : null,
    ingredients: fitLines(ingredients, MAX_INGREDIENT_LINE_LENGTH),
    steps: fitLines(steps, MAX_STEP_LENGTH),
  };
  return recipeDraftSchema.allows(draft) ? draft : null;
}
