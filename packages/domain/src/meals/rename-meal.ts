import type { FoodCatalog } from '../foods/food-catalog.ts';
import { matchFoods } from '../matching/match-foods.ts';
import type { Meal } from './meal.ts';

/**
 * A photo's dish name can be the only evidence of an allergen. Another dish corrects it; a name
 * without food, such as "Lunch", does not, so the checks go on reading the old one as a note.
 */
export function renameMeal(meal: Meal, name: string, catalog: FoodCatalog): Meal {
  const oldMatch = matchFoods(meal.name, catalog);
  const isOldNameRelevant = oldMatch.matches.length > 0 || oldMatch.unrecognizedWords.length > 0;
  const isCorrection = matchFoods(name, catalog).matches.length > 0;
  const keepsOldName = meal.source === 'photo' && isOldNameRelevant && !isCorrection;
  return { ...meal, name, notes: keepsOldName ? [...meal.notes, meal.name] : meal.notes };
}
