import { parseIngredientLine } from '@photo-calorie/domain';
import type { ParsedRecipe } from '../../adapters/vision-model/parse-recipe.ts';
import { listStatedServings } from './stated-servings.ts';

// A title can name foods, and one amount ("3 egg omelette"), but it is no ingredient list.
const MIN_AMOUNT_COUNT = 2;

/** Splits "200g" like "200 g", and "½" like "1/2". */
function listTokens(text: string): string[] {
  const normalizedText = text.replace(/\p{No}/gu, ' $&').normalize('NFKC');
  return normalizedText.toLowerCase().match(/\p{L}+|\d+/gu) ?? [];
}

/**
 * Keeps of the model's reply what `sourceText` supports: a line loses an invented amount, and is
 * dropped if its food is invented. Returns null if no ingredient list remains.
 */
export function verifyRecipe(recipe: ParsedRecipe, sourceText: string): ParsedRecipe | null {
  const sourceTokens = new Set(listTokens(sourceText));
  const occursInSource = (text: string): boolean =>
    listTokens(text).every((token) => sourceTokens.has(token));

  const ingredients = recipe.ingredients.flatMap(
    (line) => [line, parseIngredientLine(line).name].find(occursInSource) ?? [],
  );
  const linesWithAmount = ingredients.filter((line) => parseIngredientLine(line).quantity !== null);
  if (linesWithAmount.length < MIN_AMOUNT_COUNT) return null;

  const servings = listStatedServings(sourceText).find((count) => count === recipe.servings);
  return { ...recipe, ingredients, servings: servings ?? null };
}
