import { type FoodCatalog, matchFoods, splitStepSentences } from '@photo-calorie/domain';
import type { ParsedRecipe } from '../../adapters/vision-model/parse-recipe.ts';
import { cleanText } from './clean-text.ts';

/** Lists the title and the steps' sentences that name a food which the ingredient list lacks. */
export function listSentencesWithUnlistedFoods(
  { title, ingredients, steps }: ParsedRecipe,
  catalog: FoodCatalog,
): string[] {
  const listFoodIds = (text: string): string[] =>
    matchFoods(cleanText(text), catalog).matches.map(({ food }) => food.id);

  const listedFoodIds = new Set(ingredients.flatMap(listFoodIds));
  return [title, ...splitStepSentences(steps)].filter((sentence) =>
    listFoodIds(sentence).some((foodId) => !listedFoodIds.has(foodId)),
  );
}
