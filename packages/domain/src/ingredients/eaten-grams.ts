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
const BIVALVE = /muscheln\b|\b(?:mussels|clams|vongole)\b/i;
const WITHOUT_SHELL = /ohne schale|ausgelöst|jakobs|shelled|shucked|meat/i;
const ZEST = /zest|abrieb|abgeriebene schale|^schale /i;
const JUICE = /juice|saft/i;
const CAN = /\b(?:dosen?|cans?|tins?)\b/i;
const DRAINED = /\bdrained\b(?! weight)|abgetropft|abgegossen/i;

const MAX_PAN_FRYING_FAT_GRAMS = 60;
// No recipe serves this much pure fat, so it is a frying bath.
const MIN_FRYING_BATH_GRAMS = { total: 450, perServing: 100 };
const MIN_PURE_FAT_GRAMS_PER_100G = 95;
// Mussels in this quantity are sold in the shell.
const MIN_UNSHELLED_BIVALVE_GRAMS = 750;
// Without a named cut, this much poultry is a whole bird.
const MIN_WHOLE_BIRD_GRAMS = 1000;
// This much salt is a crust or a bed, of which only a little stays on the food.
const SALT_CRUST_GRAMS_PER_SERVING = { min: 200, eaten: 2 };
const ZEST_SHARE = 0.05;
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
  servings: number;
  food: Food;
}

function hasBones({ line, grams, food }: WeighedLine): boolean {
  if (WITH_BONES.test(line)) return true;
  if (WITHOUT_BONES.test(line)) return false;
  if (food.groupIds?.includes('poultry') && grams >= MIN_WHOLE_BIRD_GRAMS) return true;

  const isAnimal = food.aisle === 'meat' || food.aisle === 'fish';
  return isAnimal && BONY_CUT.test(line);
}

function isFryingFat({ line, grams, servings, food }: WeighedLine): boolean {
  if (DEEP_FRYING.test(line)) return isCookingFat(food);
  return (
    (food.nutrientsPer100g.fat ?? 0) >= MIN_PURE_FAT_GRAMS_PER_100G &&
    grams >= MIN_FRYING_BATH_GRAMS.total &&
    grams / servings >= MIN_FRYING_BATH_GRAMS.perServing
  );
}

function hasShells({ line, grams }: WeighedLine): boolean {
  if (WITH_SHELL.test(line)) return true;
  return grams >= MIN_UNSHELLED_BIVALVE_GRAMS && BIVALVE.test(line) && !WITHOUT_SHELL.test(line);
}

/** Subtracts what is not eaten: frying fat, salt crusts, zested fruit, bones, shells, can liquid. */
export function getEatenGrams(weighedLine: WeighedLine, catalog: FoodCatalog): number {
  const { line, unit, grams, servings, food } = weighedLine;
  const reduceGrams = (share: number, minGrams: number): number =>
    Math.max(grams * share, Math.min(grams, minGrams));

  if (isFryingFat(weighedLine)) {
    return reduceGrams(ABSORBED_FAT_SHARE, MAX_PAN_FRYING_FAT_GRAMS);
  }
  if (food.id === 'salt' && grams / servings >= SALT_CRUST_GRAMS_PER_SERVING.min) {
    return servings * SALT_CRUST_GRAMS_PER_SERVING.eaten;
  }
  const isCitrusFruit = unit === 'piece' && food.groupIds?.includes('citrus-fruit');
  if (isCitrusFruit && ZEST.test(line) && !JUICE.test(line)) return grams * ZEST_SHARE;

  // The catalog's unit weights are already those of the edible part.
  if (unit !== 'gram') return grams;

  if (hasShells(weighedLine)) {
    const { triggerSources } = catalog.getContents(food.id);
    const [, share = 1] = SHELLED_SHARES.find(([trigger]) => triggerSources.has(trigger)) ?? [];
    return grams * share;
  }
  if (CAN.test(line) && DRAINED.test(line)) {
    return reduceGrams(DRAINED_SHARE, food.gramsPerUnit.can ?? 0);
  }
  return hasBones(weighedLine) ? grams * MEAT_SHARE : grams;
}
