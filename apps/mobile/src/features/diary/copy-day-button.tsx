import type { DiaryDay } from '@photo-calorie/api-contract';
import { addCalendarDays, type CalendarDate } from '@photo-calorie/domain';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import { Sheet } from '../../components/sheet.tsx';
import { useToday } from '../accounts/use-today.ts';
import { type Destination, DestinationForm } from './destination-form.tsx';
import { useCopyEntriesMutation } from './entry-mutations.ts';

interface CopyDayButtonProps {
  day: DiaryDay;
  onCopied: (date: CalendarDate) => void;
}

/** Copies the day's meals and quick adds, each into its own slot. */
export function CopyDayButton({ day, onCopied }: CopyDayButtonProps): ReactNode {
  const { t } = useTranslation('diary');
  const today = useToday();
  const copyMutation = useCopyEntriesMutation(t('copied'));
  const [isOpen, setIsOpen] = useState(false);
  const foodEntries = day.entries.filter((entry) => 'slot' in entry);
  if (foodEntries.length === 0) return null;

  function copyEntries({ date }: Destination): void {
    const copies = foodEntries.map((entry) => ({ ...entry, date }));
    copyMutation.mutate(copies, {
      onSuccess: () => {
        setIsOpen(false);
        onCopied(date);
      },
    });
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
