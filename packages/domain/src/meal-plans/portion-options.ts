import { listActiveChecks } from '../checks/active-checks.ts';
import { type CheckLevel, getHighestLevel, isMoreSevere } from '../checks/check-level.ts';
import { getThresholdLevel } from '../checks/nutrient-limits.ts';
import type { FoodCatalog } from '../foods/food-catalog.ts';
import { memoize } from '../memoize.ts';
import type { Profile } from '../profiles/profile.ts';
import { hasDislikedFood, hasDislikedTag, isExcludingResult } from '../recipes/exclusions.ts';
import type { IndexedIngredient, RecipeIndex } from '../recipes/recipe-index.ts';
import type { Recipe } from '../recipes/recipe.ts';

const PLANNED_PORTIONS = [0.5, 0.75, 1, 1.25, 1.5, 1.75, 2, 2.25, 2.5];

export interface PortionOption {
  recipe: Recipe;
  portion: number;
  kcal: number;
  level: CheckLevel;
}

type IngredientRating = CheckLevel | 'excluded';

function getHigherLevel(level: CheckLevel, otherLevel: CheckLevel): CheckLevel {
  return isMoreSevere(otherLevel, level) ? otherLevel : level;
}

/**
 * Returns a function that lists the portions at which a recipe is expected to fit `profile`. It runs
 * the checks' rules once for each distinct ingredient, which is far faster than `evaluateChecks` on
 * every portion. It only preselects: the planner confirms each choice with `rateRecipeMeal`.
 */
export function createPortionLister(
  profile: Profile,
  index: RecipeIndex,
  catalog: FoodCatalog,
): (recipe: Recipe) => PortionOption[] {
  const activeChecks = listActiveChecks(profile, catalog);
  const nutrients = activeChecks.flatMap((check) => check.nutrients);

  const rateIngredient = memoize(({ matchedMeal, diets }: IndexedIngredient): IngredientRating => {
    const { mentions } = matchedMeal;
    if (!profile.diets.every((diet) => diets.includes(diet))) return 'excluded';
    if (mentions.some(({ textMatch }) => hasDislikedFood(textMatch, profile, catalog))) {
      return 'excluded';
    }

    let ingredientLevel: CheckLevel = 'unremarkable';
    for (const { kind, ingredientCheck } of activeChecks) {
      if (!ingredientCheck) continue;

      const level = getHighestLevel([
        ...ingredientCheck.listFindings(mentions),
        ...ingredientCheck.listDoubts(matchedMeal),
      ]);
      if (isExcludingResult({ check: kind, level })) return 'excluded';
      ingredientLevel = getHigherLevel(ingredientLevel, level);
    }
    return ingredientLevel;
  });

  function rateIngredients(ingredients: readonly IndexedIngredient[]): IngredientRating {
    let level: CheckLevel = 'unremarkable';
    for (const ingredient of ingredients) {
      const rating = rateIngredient(ingredient);
      if (rating === 'excluded') return rating;
      level = getHigherLevel(level, rating);
    }
    return level;
  }

  return memoize((recipe) => {
    if (hasDislikedTag(recipe.tags, profile)) return [];

    const { ingredients, kcal, limitedAmounts } = index.getServing(recipe);
    const ingredientLevel = rateIngredients(ingredients);
    if (ingredientLevel === 'excluded') return [];

    return PLANNED_PORTIONS.map((portion) => {
      const level = nutrients
        .map((nutrient) => getThresholdLevel(nutrient, limitedAmounts[nutrient] * portion))
        .reduce(getHigherLevel, ingredientLevel);
      return { recipe, portion, kcal: kcal.amount * portion, level };
    }).filter(({ level }) => level !== 'critical');
  });
}
