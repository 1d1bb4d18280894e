import {
  applySubstitutions,
  createPortionMeal,
  type Finding,
  findSubstitutions,
  type FoodCatalog,
  type Meal,
  type PlannedMeal,
  rateRecipeMeal,
  type Recipe,
  type RecipeRating,
  type Substitution,
} from '@photo-calorie/domain';
import { useMemo } from 'react';
import { useAccount } from '../accounts/account-queries.ts';

export type RecipeChoice = Pick<PlannedMeal, 'recipe' | 'portion' | 'substitutions'>;

export interface RecipeVariant extends RecipeRating {
  /** With the substitutions applied. */
  recipe: Recipe;
  meal: Meal;
  substitutionsByFinding: Map<Finding, Substitution>;
}

/** Applies a portion and substitutions to a recipe, and rates it for the member's profile. */
export function useRecipeVariant(
  { recipe: originalRecipe, portion, substitutions }: RecipeChoice,
  catalog: FoodCatalog,
): RecipeVariant {
  const { profile } = useAccount();
  return useMemo(() => {
    const recipe = applySubstitutions(originalRecipe, substitutions, catalog);
    const meal = createPortionMeal(recipe, portion, catalog);
    const { checks, exclusion } = rateRecipeMeal({ meal, tags: recipe.tags }, profile, catalog);
    const substitutionsByFinding = findSubstitutions({ recipe, portion, checks }, profile, catalog);
    return { recipe, meal, checks, exclusion, substitutionsByFinding };
  }, [originalRecipe, portion, substitutions, profile, catalog]);
}
