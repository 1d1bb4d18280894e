import type { Food, FoodUnit } from '../foods/food.ts';
import type { Ingredient, IngredientSize, IngredientUnit } from './ingredient.ts';
import { readSizeNote } from './read-amount.ts';
import { listVagueAmounts } from './vague-amounts.ts';

type UnitTable = Partial<Record<IngredientUnit, number>>;

const SIZE_FACTORS: Record<IngredientSize, number> = {
  small: 0.7,
  medium: 1,
  large: 1.4,
  level: 1,
  heaped: 1.5,
};

// Egg sizes are trade classes, which differ much less than vegetables do.
const EGG_SIZE_FACTORS = { ...SIZE_FACTORS, small: 0.85, large: 1.1 };
const EGG_IDS = ['egg', 'egg-yolk', 'egg-white', 'boiled-egg', 'hard-boiled-egg'];

const MILLILITERS_PER_FOOD_UNIT = { milliliter: 1, cup: 240, tablespoon: 15, teaspoon: 5 };
const DENSITY_UNITS = ['milliliter', 'cup', 'tablespoon', 'teaspoon'] as const;

// "Glas" is read as `jar`, and is a drinking glass for a food that is not sold in jars.
const MILLILITERS_PER_UNIT: UnitTable = {
  ...MILLILITERS_PER_FOOD_UNIT,
  drop: 0.05,
  dash: 1,
  splash: 20,
  glass: 200,
  jar: 200,
  bottle: 500,
};

const GENERAL_GRAMS_PER_UNIT: UnitTable = {
  pinch: 0.3,
  knob: 15,
  centimeter: 5,
  clove: 3,
  sprig: 2,
  handful: 30,
  scoop: 60,
  can: 400,
  tub: 200,
};

/** A unit of these weighs one portion of the food, up to the given weight. */
const MAX_GRAMS_PER_PART: UnitTable = { slice: 30, leaf: 10, stalk: 60, cube: 10 };

/** The unit with which a counted name ends: "2 Zitronenscheiben", "4 basil leaves". */
const UNITS_BY_NAME_ENDING: [RegExp, FoodUnit][] = [
  [/(?:scheiben?|spalten?| slices?| wedges?| rashers?)$/i, 'slice'],
  [/(?:blatt|blätter| leaf| leaves| sheets?)$/i, 'leaf'],
  [/(?:zweige?|stiele?|stängel| sprigs?)$/i, 'sprig'],
  [/(?:stangen?| stalks?| sticks?| spears?|celery ribs?)$|^ribs? (?:of )?celery/i, 'stalk'],
  [/(?:knollen?|kopf|köpfe| bulbs?| heads?)$/i, 'head'],
  [/(?:würfel| cubes?)$/i, 'cube'],
];

const CHOPPED_PRODUCE_GRAMS_PER_MILLILITER = 0.6;
const BUTTER_STICK_GRAMS = 113;
const MIN_FAT_GRAMS_PER_100G = 70;
const PORTIONS_PER_BUNCH = 3;
const MIN_BUNCH_GRAMS = 25;
// A higher count means small pieces, such as 20 prawns, which are not a portion each.
const MAX_PORTION_SIZED_PIECE_COUNT = 6;
const MAX_SEASONING_PORTION = { grams: 30, kcal: 15 };
const UNMEASURED_PORTION_SHARE = 0.5;
const MAX_UNMEASURED_GRAMS = 4;
const UNKNOWN_FOOD_PORTION_GRAMS = 100;

export function getPortionGrams(food: Food | undefined): number {
  return food?.defaultPortionGrams ?? UNKNOWN_FOOD_PORTION_GRAMS;
}

export function isCookingFat({ nutrientsPer100g }: Food): boolean {
  return (nutrientsPer100g.fat ?? 0) >= MIN_FAT_GRAMS_PER_100G;
}

function getGramsPerMilliliter({ gramsPerUnit, aisle }: Food): number {
  for (const unit of DENSITY_UNITS) {
    const grams = gramsPerUnit[unit];
    if (grams !== undefined) return grams / MILLILITERS_PER_FOOD_UNIT[unit];
  }
  return aisle === 'produce' ? CHOPPED_PRODUCE_GRAMS_PER_MILLILITER : 1;
}

function estimateUnitGrams(unit: IngredientUnit, food: Food): number | undefined {
  const { gramsPerUnit, defaultPortionGrams, aisle } = food;
  if (unit === 'portion') return defaultPortionGrams;
  if (unit === 'head') return gramsPerUnit.piece;
  if (unit === 'stick') {
    return isCookingFat(food) ? BUTTER_STICK_GRAMS : getUnitGrams('stalk', food);
  }
  if (unit === 'bunch') return Math.max(defaultPortionGrams * PORTIONS_PER_BUNCH, MIN_BUNCH_GRAMS);
  if (unit === 'package') {
    return gramsPerUnit.tub ?? gramsPerUnit.can ?? gramsPerUnit.jar ?? gramsPerUnit.bunch;
  }
  if (unit === 'tub' && gramsPerUnit.package) return gramsPerUnit.package;
  if (unit === 'scoop' && aisle === 'dairy' && gramsPerUnit.piece) return gramsPerUnit.piece;
  if (unit === 'stalk' && gramsPerUnit.piece) return gramsPerUnit.piece;

  const maxGrams = MAX_GRAMS_PER_PART[unit];
  if (maxGrams === undefined) return GENERAL_GRAMS_PER_UNIT[unit];
  return Math.min(gramsPerUnit.piece ?? defaultPortionGrams, maxGrams);
}

function getUnitGrams(unit: IngredientUnit, food: Food): number | undefined {
  const gramsPerUnit: UnitTable = food.gramsPerUnit;
  const milliliters = MILLILITERS_PER_UNIT[unit];
  return (
    gramsPerUnit[unit] ??
    (milliliters ? milliliters * getGramsPerMilliliter(food) : estimateUnitGrams(unit, food))
  );
}

function getMeasuringSpoonGrams(unit: IngredientUnit, food: Food): number | undefined {
  const milliliters = MILLILITERS_PER_UNIT[unit];
  const density = food.gramsPerUnit.milliliter;
  return milliliters && density ? milliliters * density : getUnitGrams(unit, food);
}

function getPieceGrams(name: string, count: number, food: Food): number | undefined {
  const { piece, head, stalk, leaf, cube, slice } = food.gramsPerUnit;
  const [, namedUnit] = UNITS_BY_NAME_ENDING.find(([ending]) => ending.test(name)) ?? [];
  const namedUnitGrams = namedUnit && getUnitGrams(namedUnit, food);
  const portionGrams = count <= MAX_PORTION_SIZED_PIECE_COUNT ? food.defaultPortionGrams : slice;
  return namedUnitGrams ?? piece ?? head ?? stalk ?? leaf ?? cube ?? portionGrams;
}

/** "Salz" or "Öl zum Braten" is a small amount; "Spaghetti" could be any amount. */
function getUnmeasuredGrams({ note }: Ingredient, food: Food): number | null {
  const portionGrams = food.defaultPortionGrams;
  const portionKcal = ((food.nutrientsPer100g.kcal ?? Infinity) * portionGrams) / 100;
  const isSmallAmount =
    portionGrams <= MAX_SEASONING_PORTION.grams ||
    portionKcal <= MAX_SEASONING_PORTION.kcal ||
    listVagueAmounts(note ?? '').length > 0;
  if (!isSmallAmount) return null;
  return Math.min(portionGrams * UNMEASURED_PORTION_SHARE, MAX_UNMEASURED_GRAMS);
}

/**
 * Returns the weight of `ingredient`, or null if it cannot be weighed. A seasoning without an
 * amount gets the small amount that is typical for one serving.
 */
export function getIngredientGrams(ingredient: Ingredient, food: Food | undefined): number | null {
  const { quantity, unit, size, name, note, isMeasuringSpoon } = ingredient;
  if (unit === 'gram') return quantity;
  if (!food) return null;
  if (quantity === null || unit === null) return getUnmeasuredGrams(ingredient, food);

  const getMeasureGrams = isMeasuringSpoon ? getMeasuringSpoonGrams : getUnitGrams;
  const unitGrams =
    unit === 'piece' ? getPieceGrams(name, quantity, food) : getMeasureGrams(unit, food);
  const sizeFactors = EGG_IDS.includes(food.id) ? EGG_SIZE_FACTORS : SIZE_FACTORS;
  const sizeFactor = sizeFactors[size ?? readSizeNote(note) ?? 'medium'];
  return unitGrams === undefined ? null : quantity * unitGrams * sizeFactor;
}
