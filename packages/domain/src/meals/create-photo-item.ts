import { estimateComposition } from '../foods/estimate-composition.ts';
import type { FoodCatalog } from '../foods/food-catalog.ts';
import { matchFoods, type TextMatch } from '../matching/match-foods.ts';
import {
  KCAL_PER_GRAM,
  mapNutrients,
  type NutrientKey,
  type Nutrients,
  nutrientsPer100gSchema,
} from '../nutrients/nutrients.ts';
import type { MealItem } from './meal.ts';

const KCAL_TOLERANCE = { absolute: 20, relative: 0.25 };
const MAX_MACRO_MASS_RATIO = 1.05;
const ROUNDING_GRAMS = 1;
const AMOUNT_SCHEMAS = mapNutrients((key) => nutrientsPer100gSchema.get(key));

// The energy of the ethanol in a spirit of 40 % by volume, which no macronutrient accounts for.
const MAX_ALCOHOL_KCAL_PER_GRAM = 2.4;

/** One food as a vision model reports it. `nutrients` are for the whole portion. */
export interface EstimatedItem {
  name: string;
  grams: number;
  confidence: number | null;
  likelyIngredients: string[];
  nutrients: Nutrients;
}

function convertToPer100g(amount: number | null, grams: number): number | null {
  return amount === null ? null : (amount * 100) / grams;
}

function exceedsWhole(partGrams: number | null, wholeGrams: number | null): boolean {
  return partGrams !== null && wholeGrams !== null && partGrams > wholeGrams + ROUNDING_GRAMS;
}

/** Replaces the figures that no food can have with null. */
function discardImpossibleFigures({ nutrients, grams }: EstimatedItem): Nutrients {
  const { protein, carbs, fat, satFat, sugar } = nutrients;
  const impossibleKeys: NutrientKey[] = [];
  if ((protein ?? 0) + (carbs ?? 0) + (fat ?? 0) > grams * MAX_MACRO_MASS_RATIO) {
    impossibleKeys.push('protein', 'carbs', 'fat');
  }
  // The parts stand, because they are what the checks rate.
  if (exceedsWhole(sugar, carbs)) impossibleKeys.push('carbs');
  if (exceedsWhole(satFat, fat)) impossibleKeys.push('fat');

  return mapNutrients((key) => {
    const isInRange = AMOUNT_SCHEMAS[key].allows(convertToPer100g(nutrients[key], grams));
    return isInRange && !impossibleKeys.includes(key) ? nutrients[key] : null;
  });
}

function mayContainAlcohol({ matches }: TextMatch): boolean {
  return matches.some((match) => match.triggerSources.has('alcohol'));
}

/** Returns the item's kcal, or the energy of its macronutrients where they contradict it. */
function reconcileKcal(nutrients: Nutrients, grams: number, textMatch: TextMatch): number | null {
  const { kcal, protein, carbs, fat, fibre } = nutrients;
  if (protein === null || carbs === null || fat === null) return kcal;

  const macroKcal =
    protein * KCAL_PER_GRAM.protein + carbs * KCAL_PER_GRAM.carbs + fat * KCAL_PER_GRAM.fat;
  if (kcal === null) return macroKcal;

  const tolerance = Math.max(KCAL_TOLERANCE.absolute, macroKcal * KCAL_TOLERANCE.relative);
  const fibreKcal = (fibre ?? 0) * KCAL_PER_GRAM.fibre;
  const alcoholKcal = mayContainAlcohol(textMatch) ? grams * MAX_ALCOHOL_KCAL_PER_GRAM : 0;
  const isConsistent =
    kcal >= macroKcal - tolerance && kcal <= macroKcal + tolerance + fibreKcal + alcoholKcal;
  return isConsistent ? kcal : macroKcal;
}

/** The known part of a name still estimates the energy, but no nutrient that a check rates. */
function estimateCatalogNutrients(textMatch: TextMatch): Nutrients {
  const { nutrientsPer100g } = estimateComposition(textMatch, 'served');
  if (textMatch.unrecognizedWords.length === 0) return nutrientsPer100g;
  return { ...nutrientsPer100g, sodiumMg: null, sugar: null, carbs: null, satFat: null };
}

/** The model's figures stand, because table rows measure worse; the catalog fills only the gaps. */
export function createPhotoItem(estimatedItem: EstimatedItem, catalog: FoodCatalog): MealItem {
  const { name, grams, confidence, likelyIngredients } = estimatedItem;
  const textMatch = matchFoods(name, catalog);
  const possibleNutrients = discardImpossibleFigures(estimatedItem);
  const modelNutrients = {
    ...possibleNutrients,
    kcal: reconcileKcal(possibleNutrients, grams, textMatch),
  };
  const catalogNutrients = estimateCatalogNutrients(textMatch);

  const nutrientsPer100g = mapNutrients(
    (key) => convertToPer100g(modelNutrients[key], grams) ?? catalogNutrients[key],
  );
  return { name, nameSource: 'model', grams, confidence, likelyIngredients, nutrientsPer100g };
}
