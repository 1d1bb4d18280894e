import { calendarDateSchema } from '@photo-calorie/domain';
import { type ReactNode, useState } from 'react';
import { Button } from '../src/components/button.tsx';
import { Sheet } from '../src/components/sheet.tsx';
import { TextField } from '../src/components/text-field.tsx';
import type { DatePickerProps } from '../src/services/services.ts';

/** Stands in for the native date picker in the browser and in tests. */
export function TypedDatePicker({
  title,
  initialDate,
  onSelect,
  onClose,
}: DatePickerProps): ReactNode {
  const [date, setDate] = useState(initialDate);

  function confirmDate(): void {
    onSelect(date);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <TextField label="YYYY-MM-DD" value={date} onChangeText={setDate} />
      <Button label="OK" onPress={confirmDate} isDisabled={!calendarDateSchema.allows(date)} />
    </Sheet>
  );
}
