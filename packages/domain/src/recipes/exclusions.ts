import { isWarningLevel } from '../checks/check-level.ts';
import type { CheckKind, CheckResult } from '../checks/check-result.ts';
import { evaluateChecks } from '../checks/evaluate-checks.ts';
import { findFoodSource } from '../checks/find-food-source.ts';
import { fitsDiet } from '../foods/diets.ts';
import type { FoodCatalog } from '../foods/food-catalog.ts';
import { matchFoods, type TextMatch } from '../matching/match-foods.ts';
import type { Meal } from '../meals/meal.ts';
import type { Profile } from '../profiles/profile.ts';
import type { RecipeTag } from './recipe.ts';

/** These exclude a recipe with any finding; the other checks only when they are Critical. */
const STRICT_CHECKS: readonly CheckKind[] = ['allergy', 'gluten', 'pregnancy'];

/** Why a recipe does not fit a profile. */
type Exclusion = 'check' | 'diet' | 'dislike';

export interface RecipeRating {
  checks: CheckResult[];
  exclusion: Exclusion | null;
}

interface TaggedMeal {
  meal: Meal;
  tags: readonly RecipeTag[];
}

export function isExcludingResult({ check, level }: Pick<CheckResult, 'check' | 'level'>): boolean {
  return STRICT_CHECKS.includes(check) ? isWarningLevel(level) : level === 'critical';
}

export function hasDislikedTag(tags: readonly RecipeTag[], { dislikes }: Profile): boolean {
  return tags.some((tag) => dislikes.includes(tag));
}

/** A food that an ingredient only may contain does not count, unlike an allergen. */
export function hasDislikedFood(
  { matches }: TextMatch,
  { dislikes }: Profile,
  catalog: FoodCatalog,
): boolean {
  return dislikes.some((foodId) => {
    const food = catalog.findFood(foodId);
    return food && matches.some((match) => findFoodSource(match, food, catalog)?.isCertain);
  });
}

function findPreferenceExclusion(
  { meal, tags }: TaggedMeal,
  profile: Profile,
  catalog: FoodCatalog,
): Exclusion | null {
  if (!profile.diets.every((diet) => fitsDiet(meal, diet, catalog))) return 'diet';
  if (profile.dislikes.length === 0) return null;

  const isDisliked =
    hasDislikedTag(tags, profile) ||
    meal.items.some(({ name }) => hasDislikedFood(matchFoods(name, catalog), profile, catalog));
  return isDisliked ? 'dislike' : null;
}

/** Rates one portion of a recipe. Without a profile nothing is excluded, and nothing is rated. */
export function rateRecipeMeal(
  taggedMeal: TaggedMeal,
  profile: Profile | null,
  catalog: FoodCatalog,
): RecipeRating {
  const checks = evaluateChecks(taggedMeal.meal, profile, catalog);
  if (checks.some(isExcludingResult)) return { checks, exclusion: 'check' };
  return { checks, exclusion: profile && findPreferenceExclusion(taggedMeal, profile, catalog) };
}
