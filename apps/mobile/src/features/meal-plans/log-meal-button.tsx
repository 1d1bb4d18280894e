import { type RatedPlannedMeal, toMealSlot } from '@photo-calorie/domain';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUndoToast } from '../../components/use-undo-toast.tsx';
import { useErrorToast } from '../../i18n/use-error-message.ts';
import { useServices } from '../../services/services.ts';
import { useSession } from '../../services/session/session.ts';
import { diaryCollection } from '../diary/diary-collection.ts';
import { useSaveDiaryEntriesMutation } from '../diary/diary-queries.ts';
import { MealActionButton } from './meal-action-button.tsx';

interface LogMealButtonProps {
  plannedMeal: RatedPlannedMeal;
  isDisabled: boolean;
}

/** Mount it only while the meal is not logged: the id of a deleted entry cannot be used again. */
export function LogMealButton({ plannedMeal, isDisabled }: LogMealButtonProps): ReactNode {
  const { date, slot, meal } = plannedMeal;
  const { t } = useTranslation(['mealPlans', 'meals']);
  const { createId, getTime, playHaptic } = useServices();
  const { outbox } = useSession();
  const showError = useErrorToast();
  const showUndoToast = useUndoToast();
  const saveMutation = useSaveDiaryEntriesMutation();
  // One id for the button's lifetime, so that a double tap saves one entry.
  const [id] = useState(createId);
  const slotName = t(`slots.${slot}`);

  async function logMeal(): Promise<void> {
    const updatedAt = getTime().toISOString();
    await saveMutation.mutateAsync([
      { type: 'meal', id, date, slot: toMealSlot(slot), meal, scanId: null, updatedAt },
    ]);
    playHaptic('success');
    showUndoToast(t('meals:saved', { slot: slotName }), () =>
      outbox.deleteRecords(diaryCollection, [id]),
    );
  }

  return (
    <MealActionButton
      icon={NotebookPen}
      text={t('actions.log')}
      label={t('log', { slot: slotName })}
      isDisabled={isDisabled || saveMutation.isPending}
      onPress={() => void logMeal().catch(showError)}
    />
  );
}
