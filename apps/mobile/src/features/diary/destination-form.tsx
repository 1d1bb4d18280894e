import type { CalendarDate, MealSlot } from '@photo-calorie/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import { ListCard } from '../../components/card.tsx';
import { ErrorNotice } from '../../components/error-notice.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useServices } from '../../services/services.ts';
import { SlotControl } from '../meals/slot-control.tsx';

export interface Destination {
  date: CalendarDate;
  /** Without an initial slot, the form asks for none. */
  slot?: MealSlot;
}

interface DestinationFormProps {
  initialDestination: Destination;
  maxDate?: CalendarDate;
  submitLabel: string;
  mutation: { error: Error | null; isPending: boolean };
  onSubmit: (destination: Destination) => void;
}

/** Asks where to move or copy entries. */
export function DestinationForm(props: DestinationFormProps): ReactNode {
  const { initialDestination, maxDate, submitLabel, mutation, onSubmit } = props;
  const { t } = useTranslation('diary');
  const { formatDate } = useFormatters();
  const { DatePicker } = useServices();
  const [date, setDate] = useState(initialDestination.date);
  const [slot, setSlot] = useState(initialDestination.slot);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <ListCard>
        <ListRow
          title={t('date')}
          value={formatDate(date, 'full')}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListCard>
      {slot && <SlotControl slot={slot} onSelect={setSlot} />}
      <ErrorNotice error={mutation.error} />
      <Button
        label={submitLabel}
        onPress={() => onSubmit({ date, slot })}
        isLoading={mutation.isPending}
      />
      {isPickerOpen && (
        <DatePicker
          title={t('date')}
          initialDate={date}
          maxDate={maxDate}
          onSelect={setDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
