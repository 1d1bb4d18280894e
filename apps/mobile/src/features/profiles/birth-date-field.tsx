import { AGE_YEARS_RANGE, isAllowedAge } from '@photo-calorie/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/app-text.tsx';
import { Field } from '../../components/field.tsx';
import { Icon } from '../../components/icon.tsx';
import { Touchable } from '../../components/touchable.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useServices } from '../../services/services.ts';
import { RADIUS, SPACING, useColors } from '../../theme/theme.ts';
import { useToday } from '../accounts/use-today.ts';
import type { ProfileFieldsProps } from './profile-form.ts';

const INITIAL_PICKER_DATE = '1990-06-15';

export function BirthDateField({ control }: ProfileFieldsProps): ReactNode {
  const { t } = useTranslation('profiles');
  const { formatDate } = useFormatters();
  const { DatePicker } = useServices();
  const colors = useColors();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { field, fieldState } = useController({
    control,
    name: 'birthDate',
    rules: {
      required: t('birthDateRequired'),
      validate: (birthDate) =>
        isAllowedAge(birthDate, today) || t('invalidAge', { ...AGE_YEARS_RANGE }),
    },
  });
  const colorStyle = {
    backgroundColor: colors.surface,
    borderColor: fieldState.error ? colors.critical : colors.outline,
  };

  return (
    <Field label={t('birthDate')} errorMessage={fieldState.error?.message}>
      <Touchable
        role="button"
        onPress={() => setIsPickerOpen(true)}
        style={[styles.input, colorStyle]}
      >
        <AppText color={field.value ? 'text' : 'textMuted'}>
          {field.value ? formatDate(field.value, 'withYear') : t('chooseBirthDate')}
        </AppText>
        <Icon source={Calendar} color="accent" />
      </Touchable>
      {isPickerOpen && (
        <DatePicker
          title={t('birthDate')}
          initialDate={field.value || INITIAL_PICKER_DATE}
          maxDate={today}
          startsWithYear
          onSelect={field.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    minHeight: 50,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
