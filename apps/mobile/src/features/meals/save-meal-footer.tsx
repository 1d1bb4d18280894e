import type { MealEntry } from '@photo-calorie/api-contract';
import { getMealSlotForHour } from '@photo-calorie/domain';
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
import { SlotControl } from './slot-control.tsx';

interface SaveMealFooterProps {
  params: MealParams;
  onSaved: () => void;
}

export function SaveMealFooter({ params, onSaved }: SaveMealFooterProps): ReactNode {
  const { meal, scanId, entry } = params;
  const position = entry ?? params.position;
  const { t } = useTranslation('meals');
  const { formatDate } = useFormatters();
  const { createId, getTime, playHaptic } = useServices();
  const today = useToday();
  const saveMutation = useSaveDiaryEntriesMutation();
  // One id for the screen's lifetime, so that a double tap saves one entry.
  const [id] = useState(() => entry?.id ?? createId());
  const [slot, setSlot] = useState(
    () => position?.slot ?? getMealSlotForHour(getTime().getHours()),
  );
  const date = position?.date ?? today;

  function saveMeal(): void {
    const updatedAt = entry?.updatedAt ?? getTime().toISOString();
    const savedEntry: MealEntry = { type: 'meal', id, date, slot, meal, scanId, updatedAt };
    saveMutation.mutate([savedEntry], {
      onSuccess: () => {
        playHaptic('success');
        toast.success(t('saved', { slot: t(`slots.${slot}`) }));
        onSaved();
      },
    });
  }

  return (
    <>
      <ErrorNotice error={saveMutation.error} />
      <SlotControl slot={slot} onSelect={setSlot} />
      <Button
        label={date === today ? t('save') : t('saveForDate', { date: formatDate(date, 'short') })}
        onPress={saveMeal}
        isDisabled={meal.items.length === 0}
        isLoading={saveMutation.isPending}
      />
    </>
  );
}
