import type { Food } from './food.ts';
import type { Trigger } from './triggers.ts';

export const FRESH_EGG_IDS = ['egg', 'egg-yolk', 'egg-white', 'quail-egg', 'duck-egg', 'goose-egg'];

export type PerishableKind = 'egg' | 'meat' | 'fish';

export const RAW_TRIGGERS: Record<PerishableKind, Trigger> = {
  egg: 'rawEgg',
  meat: 'rawMeat',
  fish: 'rawFish',
};

export interface PerishableFood {
  food: Food;
  kind: PerishableKind;
}

/** Returns null for a food that needs no cooking, such as ham or smoked salmon. */
export function toPerishableFood(food: Food): PerishableFood | null {
  if (FRESH_EGG_IDS.includes(food.id)) return { food, kind: 'egg' };
  if (!food.cooked || food.isPackaged) return null;
  return food.aisle === 'meat' || food.aisle === 'fish' ? { food, kind: food.aisle } : null;
}
