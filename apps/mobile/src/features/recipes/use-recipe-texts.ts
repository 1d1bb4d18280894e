import { isImportedRecipe, type Recipe } from '@photo-calorie/domain';
import { useTranslation } from 'react-i18next';

const FRACTION_CHARACTERS = new Map([
  [0.25, '¼'],
  [0.5, '½'],
  [0.75, '¾'],
]);

/** Formats a multiple of a quarter: "¾", "1", "1½". */
export function formatQuarters(value: number): string {
  const wholeText = value < 1 ? '' : String(Math.floor(value));
  return wholeText + (FRACTION_CHARACTERS.get(value % 1) ?? '');
}

interface RecipeTexts {
  formatPortion: (portion: number) => string;
  /** Joins `details` with the recipe's time, and marks an imported recipe. */
  describeRecipe: (recipe: Recipe, details: readonly string[]) => string;
}

export function useRecipeTexts(): RecipeTexts {
  const { t } = useTranslation('recipes');
  return {
    formatPortion: (portion) =>
      t('servings', { count: Math.ceil(portion), amount: formatQuarters(portion) }),
    describeRecipe: (recipe, details) => {
      const parts = [...details];
      if (recipe.durationMinutes) parts.push(t('minutes', { count: recipe.durationMinutes }));
      if (isImportedRecipe(recipe)) parts.push(t('imported'));
      return parts.join(' · ');
    },
  };
}
