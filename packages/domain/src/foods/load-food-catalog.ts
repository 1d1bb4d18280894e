import additives from '../../data/foods/additives.json';
import baking from '../../data/foods/baking.json';
import breads from '../../data/foods/breads.json';
import dairyEggs from '../../data/foods/dairy-eggs.json';
import dishesAmerican from '../../data/foods/dishes-american.json';
import dishesAsian from '../../data/foods/dishes-asian.json';
import dishesDesserts from '../../data/foods/dishes-desserts.json';
import dishesGerman from '../../data/foods/dishes-german.json';
import dishesMediterranean from '../../data/foods/dishes-mediterranean.json';
import dishesSidesSalads from '../../data/foods/dishes-sides-salads.json';
import dishesSoups from '../../data/foods/dishes-soups.json';
import drinks from '../../data/foods/drinks.json';
import fats from '../../data/foods/fats.json';
import fruits from '../../data/foods/fruits.json';
import grains from '../../data/foods/grains.json';
import herbsSpices from '../../data/foods/herbs-spices.json';
import legumes from '../../data/foods/legumes.json';
import meat from '../../data/foods/meat.json';
import nutsSeeds from '../../data/foods/nuts-seeds.json';
import pastries from '../../data/foods/pastries.json';
import plantAlternatives from '../../data/foods/plant-alternatives.json';
import sauces from '../../data/foods/sauces.json';
import sausages from '../../data/foods/sausages.json';
import seafood from '../../data/foods/seafood.json';
import sweetsSnacks from '../../data/foods/sweets-snacks.json';
import vegetables from '../../data/foods/vegetables.json';
import { createFoodCatalog, type FoodCatalog } from './food-catalog.ts';
import type { Food } from './food.ts';

const FOOD_GROUPS: unknown[][] = [
  additives,
  baking,
  breads,
  dairyEggs,
  dishesAmerican,
  dishesAsian,
  dishesDesserts,
  dishesGerman,
  dishesMediterranean,
  dishesSidesSalads,
  dishesSoups,
  drinks,
  fats,
  fruits,
  grains,
  herbsSpices,
  legumes,
  meat,
  nutsSeeds,
  pastries,
  plantAlternatives,
  sauces,
  sausages,
  seafood,
  sweetsSnacks,
  vegetables,
];

/** Indexes the bundled foods. This module is its own entry point, so that the app can load it late. */
export function loadFoodCatalog(): FoodCatalog {
  // The catalog tests validate every entry against the type.
  return createFoodCatalog(FOOD_GROUPS.flat() as Food[]);
}
