import {
  addsUncookedFood,
  type FoodCatalog,
  isImportedRecipe,
  type Recipe,
  scaleStep,
  type Substitution,
} from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StepsSection } from './recipe-sections.tsx';
import { getSubstitutionNames } from './substitution-names.ts';
import { useAmountText } from './use-amount-text.ts';
import { useRecipeTexts } from './use-recipe-texts.ts';

interface RecipeStepsProps {
  recipe: Recipe;
  servings: number;
  substitutions: readonly Substitution[];
  catalog: FoodCatalog;
}

/** The steps for `servings`. An import's steps can have any wording, so they stay as they are. */
export function RecipeSteps({
  recipe,
  servings,
  substitutions,
  catalog,
}: RecipeStepsProps): ReactNode {
  const { t } = useTranslation('recipes');
  const { formatPortion } = useRecipeTexts();
  const formatAmount = useAmountText();
  const factor = servings / recipe.servings;
  const isImported = isImportedRecipe(recipe);
  const steps = isImported
    ? recipe.steps
    : recipe.steps.map((step) => scaleStep(step, factor, formatAmount));
  const description = t(isImported ? 'unscaledSteps' : 'scaledSteps', {
    servings: formatPortion(recipe.servings),
  });

  function describeSubstitution(substitution: Substitution): string {
    const key = addsUncookedFood(substitution, catalog) ? 'uncookedStepNote' : 'stepNote';
    return t(`substitution.${key}`, { ...getSubstitutionNames(substitution, 'de', catalog) });
  }

  return (
    <StepsSection
      steps={steps}
      description={factor === 1 ? undefined : description}
      substitutionNotes={substitutions.map(describeSubstitution)}
    />
  );
}
