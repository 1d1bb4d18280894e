import type { MealEntry } from '@photo-calorie/api-contract';
import type { MealSlot } from '@photo-calorie/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { Button } from '../../components/button.tsx';
import { ErrorNotice } from '../../components/error-notice.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useServices } from '../../services/services.ts';
import { useToday } from '../accounts/use-today.ts';
import { useSaveDiaryEntriesMutation } from '../diary/diary-queries.ts';
import type { MealParams } from './meal-params.ts';

interface SaveMealButtonProps {
  params: MealParams;
  slot: MealSlot;
  isDisabled?: boolean;
  onSaved: () => void;
}

export function SaveMealButton({
  params,
  slot,
  isDisabled = false,
  onSaved,
}: SaveMealButtonProps): ReactNode {
  const { meal, scanId, entry } = params;
  const position = entry ?? params.position;
  const { t } = useTranslation('meals');
  const { formatDate } = useFormatters();
  const { createId, getTime, playHaptic } = useServices();
  const today = useToday();
  const saveMutation = useSaveDiaryEntriesMutation();
  // One id for the screen's lifetime, so that a double tap saves one entry.
  const [id] = useState(() => entry?.id ?? createId());
  // A meal that is opened before midnight and saved after it belongs to the earlier day.
  const [openedOn] = useState(today);
  const date = position?.date ?? openedOn;

  function saveMeal(): void {
    const updatedAt = entry?.updatedAt ?? getTime().toISOString();
    const savedEntry: MealEntry = { type: 'meal', id, date, slot, meal, scanId, updatedAt };
    saveMutation.mutate([savedEntry], {
      onSuccess: () => {
        playHaptic('success');
        toast.success(entry ? t('changesSaved') : t('saved', { slot: t(`slots.${slot}`) }));
        onSaved();
      },
    });
  }

  function getLabel(): string {
    if (entry) return t('saveChanges');
    return date === today ? t('save') : t('saveForDate', { date: formatDate(date, 'short') });
  }

  return (
    <>
      <ErrorNotice error={saveMutation.error} />
      <Button
        label={getLabel()}
        onPress={saveMeal}
        isDisabled={isDisabled || meal.items.length === 0}
        isLoading={saveMutation.isPending}
      />
    </>
  );
}
