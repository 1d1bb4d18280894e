import { isImportedRecipe, type Recipe } from '@photo-calorie/domain';
import { useTranslation } from 'react-i18next';
import { formatFraction } from './format-fraction.ts';

interface RecipeTexts {
  formatPortion: (portion: number) => string;
  /** Joins `details` with the recipe's time, and marks an imported recipe. */
  describeRecipe: (recipe: Recipe, details: readonly string[]) => string;
}

export function useRecipeTexts(): RecipeTexts {
  const { t } = useTranslation('recipes');
  return {
    formatPortion: (portion) =>
      t('servings', { count: Math.ceil(portion), amount: formatFraction(portion) }),
    describeRecipe: (recipe, details) => {
      const parts = [...details];
      if (recipe.durationMinutes) parts.push(t('minutes', { count: recipe.durationMinutes }));
      if (isImportedRecipe(recipe)) parts.push(t('imported'));
      return parts.join(' · ');
    },
  };
}
