import type { CalendarDate } from '@photo-calorie/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/card.tsx';
import { Field } from '../../components/field.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useServices } from '../../services/services.ts';
import { useToday } from '../accounts/use-today.ts';

interface SamplingDateFieldProps {
  date: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
}

export function SamplingDateField({ date, onChange }: SamplingDateFieldProps): ReactNode {
  const { t } = useTranslation('labs');
  const { DatePicker } = useServices();
  const { formatDate } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const today = useToday();

  return (
    <Field label={t('form.date')} errorMessage={date ? undefined : t('form.dateRequired')}>
      <ListCard>
        <ListRow
          icon={Calendar}
          title={date ? formatDate(date, 'withYear') : t('form.chooseDate')}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListCard>
      {isPickerOpen && (
        <DatePicker
          title={t('form.date')}
          initialDate={date ?? today}
          maxDate={today}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
