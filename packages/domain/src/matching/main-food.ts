import type { Food } from '../foods/food.ts';
import type { TextMatch } from './match-foods.ts';

/** Returns the food that an amount or a unit refers to. */
export function getMainFood({ matches }: TextMatch): Food | undefined {
  return matches[0]?.food;
}
