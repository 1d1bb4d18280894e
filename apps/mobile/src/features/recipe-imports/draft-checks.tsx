import type { CheckKind, Meal, Recipe } from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/notice.tsx';
import { useCheckResults } from '../checks/use-check-results.ts';
import { RecipeCheckCards } from '../recipes/recipe-check-cards.tsx';
import type { DraftProblem } from './draft-review.ts';

const AMOUNT_INDEPENDENT_CHECKS: readonly CheckKind[] = ['allergy', 'gluten', 'pregnancy'];

interface DraftChecksProps {
  recipe: Recipe;
  meal: Meal;
  problems: DraftProblem[];
}

/** Without servings, amounts cannot be rated. Unconfirmed lines can warn but give no all-clear. */
export function DraftChecks({ recipe, meal, problems }: DraftChecksProps): ReactNode {
  const { t } = useTranslation('recipeImports');
  const hasServings = !problems.includes('servings');
  const isConfirmed = !problems.includes('unconfirmed');
  const results = (useCheckResults(meal) ?? [])
    .filter(({ check }) => hasServings || AMOUNT_INDEPENDENT_CHECKS.includes(check))
    .filter(({ level }) => isConfirmed || level !== 'unremarkable');

  return (
    <>
      <RecipeCheckCards results={results} recipe={recipe} meal={meal} />
      {!isConfirmed && (
        <Notice title={t('review.unconfirmedTitle')} message={t('review.unconfirmed')} />
      )}
    </>
  );
}
