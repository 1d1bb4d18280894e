import { fromSystemDate, toSystemDate } from '@photo-calorie/domain';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../../components/button.tsx';
import { Column } from '../../components/layout.tsx';
import { Sheet } from '../../components/sheet.tsx';
import { useColors } from '../../theme/theme.ts';
import type { DatePickerProps } from '../services.ts';

function getDateLimits({ minDate, maxDate }: DatePickerProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    minimumDate: minDate ? toSystemDate(minDate) : undefined,
    maximumDate: maxDate ? toSystemDate(maxDate) : undefined,
  };
}

function AndroidDatePicker(props: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      startOnYearSelection: props.startsWithYear,
      value: toSystemDate(props.initialDate),
      ...getDateLimits(props),
      onValueChange: (_event, date) => {
        props.onSelect(fromSystemDate(date));
        props.onClose();
      },
      onDismiss: props.onClose,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

function IosDatePicker(props: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [date, setDate] = useState(toSystemDate(props.initialDate));

  function confirmDate(): void {
    props.onSelect(fromSystemDate(date));
    props.onClose();
  }

  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <Column align="center">
        <DateTimePicker
          mode="date"
          display={props.startsWithYear ? 'spinner' : 'inline'}
          accentColor={colors.accent}
          value={date}
          {...getDateLimits(props)}
          onValueChange={(_event, newDate) => setDate(newDate)}
        />
      </Column>
      <Button label={t('done')} onPress={confirmDate} />
    </Sheet>
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
