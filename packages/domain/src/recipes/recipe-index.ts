import type { LimitedNutrient } from '../checks/check-result.ts';
import { matchMeal, type MatchedMeal } from '../checks/mentions.ts';
import { getMealAmount } from '../checks/nutrient-limits.ts';
import { fitsDiet } from '../foods/diets.ts';
import type { FoodCatalog } from '../foods/food-catalog.ts';
import { createUserItem } from '../meals/edit-meal.ts';
import type { Meal, MealItem } from '../meals/meal.ts';
import { memoize } from '../memoize.ts';
import { type NutrientTotal, scaleAmount, sumNutrients } from '../nutrients/nutrients.ts';
import { type Diet, DIETS } from '../profiles/profile.ts';
import { createPortionMeal } from './portion-meal.ts';
import { createKeywordReader, type RecipeKeywords } from './recipe-keywords.ts';
import type { Recipe } from './recipe.ts';

/** All recipes with the same ingredient name share one object. */
export interface IndexedIngredient {
  matchedMeal: MatchedMeal;
  diets: Diet[];
}

interface Serving {
  meal: Meal;
  ingredients: IndexedIngredient[];
  kcal: NutrientTotal;
  limitedAmounts: Record<LimitedNutrient, number>;
  /** What makes two recipes alike: their tags, and the ingredient with the most calories. */
  traits: string[];
}

/** Computes what the search and the planner need of a recipe on first use, and keeps it. */
export interface RecipeIndex {
  recipes: readonly Recipe[];
  getServing: (recipe: Recipe) => Serving;
  getKeywords: (recipe: Recipe) => RecipeKeywords;
}

function getItemKcal({ nutrientsPer100g, grams }: MealItem): number {
  return scaleAmount(nutrientsPer100g.kcal, grams) ?? 0;
}

/** Matches a meal that consists of this ingredient alone. */
function indexIngredient(name: string, catalog: FoodCatalog): IndexedIngredient {
  const meal: Meal = {
    name,
    source: 'recipe',
    checkScope: 'all',
    isPortionConfirmed: true,
    hasUnansweredQuestion: false,
    notes: [],
    items: [createUserItem({ name, grams: 100 }, catalog)],
  };
  return {
    matchedMeal: matchMeal(meal, catalog),
    diets: DIETS.filter((diet) => fitsDiet(meal, diet, catalog)),
  };
}

function createServing(
  recipe: Recipe,
  getIngredient: (name: string) => IndexedIngredient,
  catalog: FoodCatalog,
): Serving {
  const meal = createPortionMeal(recipe, 1, catalog);
  // Notes add to no amount, and an import's caption is slow to match.
  const matchedMeal = matchMeal({ ...meal, notes: [] }, catalog);
  const [mainItem] = [...meal.items].sort((left, right) => getItemKcal(right) - getItemKcal(left));
  return {
    meal,
    ingredients: meal.items.map(({ name }) => getIngredient(name)),
    kcal: sumNutrients(meal.items).kcal,
    limitedAmounts: {
      sodiumMg: getMealAmount(matchedMeal, 'sodiumMg'),
      sugar: getMealAmount(matchedMeal, 'sugar'),
      carbs: getMealAmount(matchedMeal, 'carbs'),
      satFat: getMealAmount(matchedMeal, 'satFat'),
      vitaminKUg: getMealAmount(matchedMeal, 'vitaminKUg'),
    },
    traits: mainItem ? [...recipe.tags, mainItem.name] : recipe.tags,
  };
}

export function createRecipeIndex(recipes: readonly Recipe[], catalog: FoodCatalog): RecipeIndex {
  const getIngredient = memoize((name: string) => indexIngredient(name, catalog));
  return {
    recipes,
    getServing: memoize((recipe) => createServing(recipe, getIngredient, catalog)),
    getKeywords: memoize(createKeywordReader(catalog)),
  };
}

/** Each index keeps only its own recipes, so that a long-lived one does not grow. */
export function mergeRecipeIndexes(first: RecipeIndex, second: RecipeIndex): RecipeIndex {
  const firstRecipes = new Set(first.recipes);
  const getIndex = (recipe: Recipe): RecipeIndex => (firstRecipes.has(recipe) ? first : second);
  return {
    recipes: [...first.recipes, ...second.recipes],
    getServing: (recipe) => getIndex(recipe).getServing(recipe),
    getKeywords: (recipe) => getIndex(recipe).getKeywords(recipe),
  };
}
