import { type ImportedRecipe, MAX_MEAL_ITEM_COUNT } from '@photo-calorie/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import { ErrorNotice } from '../../components/error-notice.tsx';
import { Notice } from '../../components/notice.tsx';
import { useSaveRecipeMutation } from '../recipes/recipe-queries.ts';
import type { DraftProblem } from './draft-review.ts';

interface SaveDraftFooterProps {
  recipe: ImportedRecipe;
  problems: DraftProblem[];
  onSaved: () => void;
}

export function SaveDraftFooter({
  recipe,
  problems: [problem],
  onSaved,
}: SaveDraftFooterProps): ReactNode {
  const { t } = useTranslation('recipeImports');
  const saveMutation = useSaveRecipeMutation();
  const [isSubmitted, setIsSubmitted] = useState(false);

  function saveRecipe(): void {
    setIsSubmitted(true);
    if (!problem) saveMutation.mutate(recipe, { onSuccess: onSaved });
  }

  return (
    <>
      {problem && (isSubmitted || problem === 'tooManyIngredients') ? (
        <Notice
          isError
          message={t(`review.problems.${problem}`, { maxCount: MAX_MEAL_ITEM_COUNT })}
        />
      ) : (
        <ErrorNotice error={saveMutation.error} />
      )}
      <Button label={t('review.save')} onPress={saveRecipe} isLoading={saveMutation.isPending} />
    </>
  );
}
