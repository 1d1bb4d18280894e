import { AGE_YEARS_RANGE, type CalendarDate, getAgeYears } from '@photo-calorie/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/card.tsx';
import { Field } from '../../components/field.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useServices } from '../../services/services.ts';
import { useToday } from '../accounts/use-today.ts';
import type { ProfileFieldsProps } from './profile-form.ts';

const INITIAL_PICKER_DATE = '1990-06-15';

export function BirthDateField({ control }: ProfileFieldsProps): ReactNode {
  const { t } = useTranslation('profiles');
  const { formatDate } = useFormatters();
  const { DatePicker } = useServices();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function validateAge(birthDate: CalendarDate): true | string {
    const { min, max } = AGE_YEARS_RANGE;
    const ageYears = getAgeYears(birthDate, today);
    return (ageYears >= min && ageYears <= max) || t('invalidAge', { min, max });
  }

  const { field, fieldState } = useController({
    control,
    name: 'birthDate',
    rules: { required: t('birthDateRequired'), validate: validateAge },
  });

  return (
    <Field label={t('birthDate')} errorMessage={fieldState.error?.message}>
      <ListCard>
        <ListRow
          icon={Calendar}
          title={field.value ? formatDate(field.value, 'withYear') : t('chooseBirthDate')}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListCard>
      {isPickerOpen && (
        <DatePicker
          title={t('birthDate')}
          initialDate={field.value || INITIAL_PICKER_DATE}
          maxDate={today}
          onSelect={field.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
