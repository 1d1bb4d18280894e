import type { FoodCatalog } from '../foods/food-catalog.ts';
import type { Food } from '../foods/food.ts';
import type { Trigger } from '../foods/triggers.ts';
import { isCookingFat } from './ingredient-grams.ts';
import type { IngredientUnit } from './ingredient.ts';

const DEEP_FRYING = /fritt?ier|ausbacken|deep[ -]?fr|for frying/i;
const WITH_BONES =
  /(?:mit|am) (?:haut und )?(?:knochen|gräten)|bone-in|bone in|on the bone|with bones?/i;
const BONY_CUT =
  /\b(?:ganze[rs]?|whole|ribs|wings|drumsticks|shanks?)\b|rippchen|flügel|schenkel|haxe/i;
const WITHOUT_BONES =
  /ohne (?:haut und )?knochen|ausgelöst|entbeint|boneless|fill?et|brust|breast/i;
const WITH_SHELL = /(?:mit|in der) (?:kopf und )?schale|shell[ -]on|in (?:the |their )?shell/i;
const CAN = /\b(?:dosen?|cans?|tins?)\b/i;
const DRAINED = /\bdrained\b(?! weight)|abgetropft|abgegossen/i;

const MAX_PAN_FRYING_FAT_GRAMS = 60;
const ABSORBED_FAT_SHARE = 0.1;
const MEAT_SHARE = 0.7;
const DRAINED_SHARE = 0.6;
const SHELLED_SHARES: [Trigger, number][] = [
  ['molluscs', 0.3],
  ['crustaceans', 0.6],
  ['nuts', 0.5],
  ['peanuts', 0.7],
];

interface WeighedLine {
  line: string;
  unit: IngredientUnit | null;
  grams: number;
  food: Food;
}

function hasBones(line: string, food: Food): boolean {
  if (WITH_BONES.test(line)) return true;
  const isAnimal = food.aisle === 'meat' || food.aisle === 'fish';
  return isAnimal && BONY_CUT.test(line) && !WITHOUT_BONES.test(line);
}

/** Subtracts what the line says is not eaten: frying fat, bones, shells and the liquid of a can. */
export function getEatenGrams(
  { line, unit, grams, food }: WeighedLine,
  catalog: FoodCatalog,
): number {
  const reduceGrams = (share: number, minGrams: number): number =>
    Math.max(grams * share, Math.min(grams, minGrams));

  if (isCookingFat(food) && DEEP_FRYING.test(line)) {
    return reduceGrams(ABSORBED_FAT_SHARE, MAX_PAN_FRYING_FAT_GRAMS);
  }
  // The catalog's unit weights are already those of the edible part.
  if (unit !== 'gram') return grams;

  if (WITH_SHELL.test(line)) {
    const { triggerSources } = catalog.getContents(food.id);
    const [, share = 1] = SHELLED_SHARES.find(([trigger]) => triggerSources.has(trigger)) ?? [];
    return grams * share;
  }
  if (CAN.test(line) && DRAINED.test(line)) {
    return reduceGrams(DRAINED_SHARE, food.gramsPerUnit.can ?? 0);
  }
  return hasBones(line, food) ? grams * MEAT_SHARE : grams;
}
