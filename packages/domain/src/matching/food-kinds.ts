import type { FoodContents } from '../foods/food-contents.ts';
import type { Food } from '../foods/food.ts';

type FoodTest = (food: Food, contents: FoodContents) => boolean;

const MIN_SWEET_SUGAR_GRAMS_PER_100G = 4;
const POULTRY_IDS = ['chicken', 'turkey'];

const hasMeat: FoodTest = (_, { animalSources }) =>
  animalSources.has('meat') || animalSources.has('pork');

const hasPoultry: FoodTest = (_, { ingredientSources }) =>
  POULTRY_IDS.some((foodId) => ingredientSources.get(foodId)?.isCertain);

const hasRedMeat: FoodTest = (food, contents) =>
  hasMeat(food, contents) && !hasPoultry(food, contents);

function isSweetProduce({ aisle, nutrientsPer100g }: Food): boolean {
  return aisle === 'produce' && (nutrientsPer100g.sugar ?? 0) >= MIN_SWEET_SUGAR_GRAMS_PER_100G;
}

export function isFruit(food: Food): boolean {
  const { groupIds = [] } = food;
  return (
    groupIds.includes('citrus-fruit') || (isSweetProduce(food) && !groupIds.includes('vegetables'))
  );
}

const FOOD_TESTS = {
  meat: hasMeat,
  poultry: hasPoultry,
  redMeat: hasRedMeat,
  redMeatCut: (food, contents) => food.aisle === 'meat' && hasRedMeat(food, contents),
  fish: (_, { animalSources }) => animalSources.has('fish') || animalSources.has('shellfish'),
  unseasonedMeatOrFish: ({ aisle, hasVariableRecipe }) =>
    (aisle === 'meat' || aisle === 'fish') && !hasVariableRecipe,
  // "Raw" on egg pasta means dry, not raw egg.
  egg: (food, { animalSources }) => animalSources.has('egg') && food.aisle !== 'grains',
  plainEgg: (food, { animalSources }) => animalSources.has('egg') && food.aisle === 'dairy',
  dairy: (_, { animalSources }) => animalSources.has('milk'),
  drink: ({ aisle }) => aisle === 'drinks',
  sweetProduce: isSweetProduce,
} satisfies Record<string, FoodTest>;

/** The kinds of food on which a word can have a meaning of its own. */
export type FoodKind = keyof typeof FOOD_TESTS;

export function isFoodOfKind(food: Food, contents: FoodContents, kind: FoodKind): boolean {
  const test: FoodTest = FOOD_TESTS[kind];
  return test(food, contents);
}

/** By the id of a generic food. The catalog does not link these to their varieties. */
const VARIETY_TESTS: Record<string, (food: Food) => boolean> = {
  cheese: ({ triggers, lookalikeId }) =>
    triggers.includes('highCalcium') &&
    triggers.includes('milk') &&
    !triggers.includes('lactose') &&
    lookalikeId === undefined,
  meat: ({ aisle, hasVariableRecipe }) => aisle === 'meat' && !hasVariableRecipe,
  fish: ({ aisle, triggers }) => aisle === 'fish' && triggers.includes('fish'),
};

/** Whether `food` is `genericFood` or a variety of it, as cheddar is of cheese. */
export function isVarietyOf(food: Food, genericFood: Food): boolean {
  return food === genericFood || !!VARIETY_TESTS[genericFood.id]?.(food);
}
