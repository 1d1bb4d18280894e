import { estimateComposition } from '../foods/estimate-composition.ts';
import type { FoodCatalog } from '../foods/food-catalog.ts';
import { matchFoods, type TextMatch } from '../matching/match-foods.ts';
import { KCAL_PER_GRAM, mapNutrients, type Nutrients } from '../nutrients/nutrients.ts';
import type { MealItem } from './meal.ts';

const KCAL_TOLERANCE = { absolute: 20, relative: 0.25 };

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

function mayContainAlcohol({ matches }: TextMatch): boolean {
  return matches.some((match) => match.triggerSources.has('alcohol'));
}

/** Returns the item's kcal, or the energy of its macronutrients where they contradict it. */
function reconcileKcal({ nutrients, grams }: EstimatedItem, textMatch: TextMatch): number | null {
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

/** The model's figures stand, because table rows measure worse; the catalog fills only the gaps. */
export function createPhotoItem(estimatedItem: EstimatedItem, catalog: FoodCatalog): MealItem {
  const { name, grams, confidence, likelyIngredients } = estimatedItem;
  const textMatch = matchFoods(name, catalog);
  const modelNutrients = {
    ...estimatedItem.nutrients,
    kcal: reconcileKcal(estimatedItem, textMatch),
  };
  const catalogNutrients = estimateComposition(textMatch, 'served').nutrientsPer100g;

  const nutrientsPer100g = mapNutrients((key) => {
    const modelAmount = modelNutrients[key];
    return modelAmount === null ? catalogNutrients[key] : (modelAmount * 100) / grams;
  });
  return { name, nameSource: 'model', grams, confidence, likelyIngredients, nutrientsPer100g };
}
