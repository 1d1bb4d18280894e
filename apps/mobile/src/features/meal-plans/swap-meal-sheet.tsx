import type { PlannedMeal, PlanPosition } from '@photo-calorie/domain';
import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { Button } from '../../components/button.tsx';
import { ListCard } from '../../components/card.tsx';
import { ErrorNotice } from '../../components/error-notice.tsx';
import { Column } from '../../components/layout.tsx';
import { QueryFallback } from '../../components/query-fallback.tsx';
import { Sheet } from '../../components/sheet.tsx';
import { useUndoToast } from '../../components/use-undo-toast.tsx';
import { useErrorMessage } from '../../i18n/use-error-message.ts';
import { RecipeRow } from '../recipes/recipe-row.tsx';
import {
  useAlternativesQuery,
  useDeletePlannedMealMutation,
  useRatedMeals,
  useSavePlannedMealMutation,
} from './meal-plan-queries.ts';

/** Shown in the pressed row, because the top and the bottom of the sheet can be out of view. */
function SaveStatus({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation('mealPlans');
  const getErrorMessage = useErrorMessage();
  return (
    <AppText variant="captionStrong" color={error ? 'critical' : 'accent'} aria-live="polite">
      {error ? getErrorMessage(error) : t('swap.saving')}
    </AppText>
  );
}

interface SwapMealSheetProps {
  position: PlanPosition;
  currentMeal: PlannedMeal | undefined;
  onClose: () => void;
}

export function SwapMealSheet({ position, currentMeal, onClose }: SwapMealSheetProps): ReactNode {
  const { t } = useTranslation('mealPlans');
  const navigation = useNavigation();
  const showUndoToast = useUndoToast();
  const query = useAlternativesQuery(position);
  const alternatives = useRatedMeals(query.data?.meals);
  const saveMutation = useSavePlannedMealMutation();
  const deleteMutation = useDeletePlannedMealMutation();
  const slot = t(`slots.${position.slot}`);

  function finishChange(): void {
    onClose();
    if (!currentMeal) return;
    showUndoToast(t('swap.removed', { title: currentMeal.recipe.title }), async () => {
      await saveMutation.mutateAsync(currentMeal);
    });
  }

  function chooseMeal(meal: PlannedMeal): void {
    if (!saveMutation.isPending) saveMutation.mutate(meal, { onSuccess: finishChange });
  }

  function openSearch(): void {
    onClose();
    navigation.navigate('RecipeSearch', { position });
  }

  return (
    <Sheet
      title={currentMeal ? t('swap.label', { slot }) : t('swap.choose', { slot })}
      onClose={onClose}
    >
      {alternatives ? (
        <>
          <AppText variant="caption" color="textMuted">
            {alternatives.length > 0 ? t('swap.hint') : t('swap.none')}
          </AppText>
          <ListCard>
            {alternatives.map((meal) => (
              <RecipeRow key={meal.recipe.id} entry={meal} onPress={() => chooseMeal(meal)}>
                {meal.recipe.id === saveMutation.variables?.recipe.id && (
                  <SaveStatus error={saveMutation.error} />
                )}
              </RecipeRow>
            ))}
          </ListCard>
          <ErrorNotice error={query.error} />
          {alternatives.length > 0 && (
            <Button
              variant="secondary"
              icon={RefreshCw}
              label={t('swap.more')}
              isLoading={query.isFetching}
              onPress={() => void query.refetch()}
            />
          )}
        </>
      ) : (
        <QueryFallback query={query} />
      )}
      <ErrorNotice error={deleteMutation.error} />
      <Column>
        <Button variant="text" icon={Search} label={t('swap.search')} onPress={openSearch} />
        {currentMeal && (
          <Button
            variant="destructive"
            label={t('swap.remove')}
            isLoading={deleteMutation.isPending}
            onPress={() => deleteMutation.mutate(position, { onSuccess: finishChange })}
          />
        )}
      </Column>
    </Sheet>
  );
}
