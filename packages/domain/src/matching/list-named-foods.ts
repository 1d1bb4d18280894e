import type { Food } from '../foods/food.ts';
import { isVarietyOf } from './food-kinds.ts';
import type { Group } from './group-terms.ts';

export interface NamedFood {
  food: Food;
  isCertain: boolean;
  hasWeight: boolean;
  text: string;
  wordIndex: number;
}

/** Lists the foods of `group`. The generic word of "cheddar cheese" is not a second food. */
export function listNamedFoods({ terms }: Group): NamedFood[] {
  const namedFoods: NamedFood[] = [];
  for (const [index, { meaning, text, wordIndex }] of terms.entries()) {
    if (meaning.kind !== 'food') continue;

    const { food, isCertain, hasWeight } = meaning;
    const previous = terms[index - 1]?.meaning;
    const isRepeated =
      previous?.kind === 'food' && previous.hasWeight && isVarietyOf(previous.food, food);
    if (!isRepeated) namedFoods.push({ food, isCertain, hasWeight, text, wordIndex });
  }
  return namedFoods;
}
