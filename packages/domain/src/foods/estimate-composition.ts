import type { Component } from '../matching/list-components.ts';
import type { TextMatch } from '../matching/match-foods.ts';
import type { FoodState } from '../matching/vocabulary/meaning.ts';
import { mapNutrients, scaleAmount, sumAmounts } from '../nutrients/nutrients.ts';
import type { Composition, Food } from './food.ts';

const MAX_MINOR_GRAMS_PER_100G_OF_HEAD = 30;
const DRY_MATTER_GRAMS_PER_100G = { maxFresh: 30, dried: 75 };
// Herbs have smaller portions. They are measured in spoons, whose weight is that of the fresh herb.
const MIN_DRIED_PRODUCE_PORTION_GRAMS = 30;

interface WeightedComposition {
  composition: Composition;
  grams: number;
}

function getComposition(food: Food, state: FoodState): Composition {
  return state === 'served' && food.cooked ? food.cooked : food;
}

/** Estimates dried fruit or vegetables for which the catalog has only the fresh `food`. */
function estimateDriedComposition(food: Food): Composition | undefined {
  const { aisle, defaultPortionGrams, nutrientsPer100g, vitaminKUg } = food;
  if (aisle !== 'produce' || defaultPortionGrams < MIN_DRIED_PRODUCE_PORTION_GRAMS) {
    return undefined;
  }

  const { protein, carbs, fat, fibre } = nutrientsPer100g;
  const dryMatterGrams = sumAmounts([protein, carbs, fat, fibre], 1).amount;
  if (dryMatterGrams === 0 || dryMatterGrams > DRY_MATTER_GRAMS_PER_100G.maxFresh) return undefined;

  const freshGrams = (100 * DRY_MATTER_GRAMS_PER_100G.dried) / dryMatterGrams;
  return {
    nutrientsPer100g: mapNutrients((key) => scaleAmount(nutrientsPer100g[key], freshGrams)),
    vitaminKUg: scaleAmount(vitaminKUg, freshGrams),
  };
}

function weighComponent(component: Component, defaultState: FoodState): WeightedComposition[] {
  const { headFood, minorFoods, state = defaultState, isDried } = component;
  const driedComposition = isDried ? estimateDriedComposition(headFood) : undefined;
  // The rice of a rice salad is cooked even when the salad is bought.
  const minorState = headFood.hasVariableRecipe ? 'served' : state;
  const maxGramsPer100g = MAX_MINOR_GRAMS_PER_100G_OF_HEAD / minorFoods.length;
  return [
    {
      composition: driedComposition ?? getComposition(headFood, state),
      grams: headFood.defaultPortionGrams,
    },
    ...minorFoods.map((food) => ({
      composition: getComposition(food, minorState),
      // The portion keeps a seasoning small: 1 g of salt, not 30 g.
      grams:
        (Math.min(food.defaultPortionGrams, maxGramsPer100g) * headFood.defaultPortionGrams) / 100,
    })),
  ];
}

function getWeightedMean(
  parts: readonly WeightedComposition[],
  getAmount: (composition: Composition) => number | null,
): number | null {
  if (parts.length === 0) return null;

  const totalGrams = parts.reduce((sum, { grams }) => sum + grams, 0);
  let mean = 0;
  let maxAmount = 0;
  for (const { composition, grams } of parts) {
    const amount = getAmount(composition);
    if (amount === null) return null;
    mean += amount * (grams / totalGrams);
    maxAmount = Math.max(maxAmount, amount);
  }
  // Rounding errors must not lift a mix of oils above 100 g of fat, which the schema refuses.
  return Math.min(mean, maxAmount);
}

/** Returns the composition per 100 g of what a text names; all null if it names no known food. */
export function estimateComposition(
  { components = [] }: TextMatch,
  defaultState: FoodState,
): Composition {
  const parts = components.flatMap((component) => weighComponent(component, defaultState));
  return {
    nutrientsPer100g: mapNutrients((key) =>
      getWeightedMean(parts, ({ nutrientsPer100g }) => nutrientsPer100g[key]),
    ),
    vitaminKUg: getWeightedMean(parts, ({ vitaminKUg }) => vitaminKUg),
  };
}
