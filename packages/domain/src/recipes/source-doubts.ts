import type { CheckReason, CheckResult } from '../checks/check-result.ts';
import type { Meal } from '../meals/meal.ts';
import { listSourceNotes } from './portion-meal.ts';
import type { Recipe } from './recipe.ts';

/** Lists the Not Rated reasons that concern only the title or the caption of an imported recipe. */
export function listSourceDoubts(
  results: readonly CheckResult[],
  recipe: Recipe,
  { items }: Meal,
): CheckReason[] {
  // A title can equal the name of an ingredient.
  const notes = listSourceNotes(recipe).filter((note) => !items.some(({ name }) => name === note));
  return results
    .flatMap(({ reasons }) => reasons)
    .filter(({ level }) => level === 'notRated')
    .filter((reason) => 'subject' in reason && notes.includes(reason.subject));
}
