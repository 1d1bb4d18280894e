import { type FoodCatalog, matchFoods } from '@photo-calorie/domain';
import type { ParsedRecipe } from '../../adapters/vision-model/parse-recipe.ts';
import { cleanText } from './clean-text.ts';

const SENTENCE_BOUNDARY = /(?<=[.!?]) (?=\p{Lu})/u;

/** Lists the title and the steps' sentences that name a food which the ingredient list lacks. */
export function listSentencesWithUnlistedFoods(
  { title, ingredients, steps }: ParsedRecipe,
  catalog: FoodCatalog,
): string[] {
  const listFoodIds = (text: string): string[] =>
    matchFoods(cleanText(text), catalog).matches.map(({ food }) => food.id);

  const listedFoodIds = new Set(ingredients.flatMap(listFoodIds));
  return [title, ...steps.flatMap((step) => step.split(SENTENCE_BOUNDARY))].filter((sentence) =>
    listFoodIds(sentence).some((foodId) => !listedFoodIds.has(foodId)),
  );
}
