import {
  type CheckResult,
  type Finding,
  listSourceDoubts,
  type Meal,
  type Recipe,
} from '@photo-calorie/domain';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/notice.tsx';
import { CheckCard } from '../checks/check-card.tsx';

interface RecipeCheckCardsProps {
  results: readonly CheckResult[];
  recipe: Recipe;
  meal: Meal;
  renderFindingAction?: (finding: Finding) => ReactNode;
}

/** One notice replaces the doubts about an import's caption, most of whose words are no foods. */
export function RecipeCheckCards({
  results,
  recipe,
  meal,
  renderFindingAction,
}: RecipeCheckCardsProps): ReactNode {
  const { t } = useTranslation('recipeImports');
  const sourceDoubts = listSourceDoubts(results, recipe, meal);
  const firstDoubtfulResult = results.find(({ reasons }) =>
    reasons.some((reason) => sourceDoubts.includes(reason)),
  );

  return results.map((result) => {
    const reasons = result.reasons.filter((reason) => !sourceDoubts.includes(reason));
    return (
      <Fragment key={result.check}>
        <CheckCard result={{ ...result, reasons }} renderFindingAction={renderFindingAction} />
        {result === firstDoubtfulResult && (
          <Notice title={t('sourceDoubt.title')} message={t('sourceDoubt.message')} />
        )}
      </Fragment>
    );
  });
}
