import type { DiaryDay } from '@photo-calorie/api-contract';
import { addCalendarDays, isFoodEntry } from '@photo-calorie/domain';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import { Sheet } from '../../components/sheet.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useToday } from '../accounts/use-today.ts';
import { type Destination, DestinationForm } from './destination-form.tsx';
import { useCopyEntriesMutation } from './entry-mutations.ts';

/** Copies the day's meals and quick adds, each into its own slot. */
export function CopyDayButton({ day }: { day: DiaryDay }): ReactNode {
  const { t } = useTranslation('diary');
  const { formatDate } = useFormatters();
  const today = useToday();
  const copyMutation = useCopyEntriesMutation();
  const [isOpen, setIsOpen] = useState(false);
  const foodEntries = day.entries.filter(isFoodEntry);
  if (foodEntries.length === 0) return null;

  function copyEntries({ date }: Destination): void {
    const entries = foodEntries.map((entry) => ({ ...entry, date }));
    const message = t('copied', { date: formatDate(date, 'short') });
    copyMutation.mutate({ entries, message }, { onSuccess: () => setIsOpen(false) });
  }

  return (
    <>
      <Button
        variant="text"
        icon={Copy}
        label={t('actions.copyDay')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('actions.copyDay')} onClose={() => setIsOpen(false)}>
          <DestinationForm
            initialDestination={{ date: day.date === today ? addCalendarDays(today, 1) : today }}
            submitLabel={t('actions.copy')}
            mutation={copyMutation}
            onSubmit={copyEntries}
          />
        </Sheet>
      )}
    </>
  );
}
