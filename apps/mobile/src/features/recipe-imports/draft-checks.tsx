import type { Meal } from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/notice.tsx';
import { CheckCard } from '../checks/check-card.tsx';
import { useCheckResults } from '../checks/use-check-results.ts';
import type { DraftProblem } from './draft-review.ts';

interface DraftChecksProps {
  meal: Meal;
  problems: DraftProblem[];
}

/** Without servings, amounts cannot be rated. Unconfirmed lines can warn but give no all-clear. */
export function DraftChecks({ meal, problems }: DraftChecksProps): ReactNode {
  const { t } = useTranslation('recipeImports');
  const hasServings = !problems.includes('servings');
  const isConfirmed = !problems.includes('unconfirmed');
  const results = (useCheckResults(meal) ?? [])
    .filter(({ check }) => hasServings || check === 'allergy')
    .filter(({ level }) => isConfirmed || level !== 'unremarkable');

  return (
    <>
      {results.map((result) => (
        <CheckCard key={result.check} result={result} />
      ))}
      {!isConfirmed && (
        <Notice title={t('review.unconfirmedTitle')} message={t('review.unconfirmed')} />
      )}
    </>
  );
}
