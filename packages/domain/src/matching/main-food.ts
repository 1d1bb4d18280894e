import type { Food } from '../foods/food.ts';
import type { TextMatch } from './match-foods.ts';

/**
 * Returns the food that an amount or a unit refers to: the soup of "chicken soup", the bread of
 * "Vollkornbrot mit Butter". A trace or a guessed spelling is never the main food.
 */
export function getMainFood({ components }: TextMatch): Food | undefined {
  return components?.[0]?.headFood;
}
