import { type NumberRange, parseDecimal } from '@photo-calorie/domain';
import { type ReactNode, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../i18n/use-formatters.ts';
import { TextField } from './text-field.tsx';

interface NumberFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  unit: string;
  range: NumberRange;
  hint?: string;
  autoFocus?: boolean;
  isInteger?: boolean;
  /** Called after the user, not the form, has changed the value. */
  onEdit?: () => void;
}

/** A required number with a decimal comma or point. The form holds null while the text is invalid. */
export function NumberField<Values extends FieldValues>(
  props: NumberFieldProps<Values>,
): ReactNode {
  const { control, name, label, unit, range, hint, autoFocus, isInteger, onEdit } = props;
  const { t } = useTranslation();
  const { formatNumber, formatEditableNumber } = useFormatters();
  const [typedText, setTypedText] = useState('');

  const isAllowed = (value: number): boolean =>
    value >= range.min && value <= range.max && (!isInteger || Number.isInteger(value));
  const validate = (value: unknown): true | string =>
    (typeof value === 'number' && isAllowed(value)) ||
    t(isInteger ? 'integerOutOfRange' : 'numberOutOfRange', {
      min: formatNumber(range.min, 2),
      max: formatNumber(range.max, 2),
      unit,
    });
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { validate } });

  // The typed text stays, with its trailing comma, until the form sets another value.
  const formValue: unknown = value;
  const isSetByForm = typeof formValue === 'number' && formValue !== parseDecimal(typedText);

  return (
    <TextField
      ref={ref}
      label={`${label} (${unit})`}
      hint={hint}
      errorMessage={fieldState.error?.message}
      inputMode="decimal"
      autoFocus={autoFocus}
      selectTextOnFocus
      value={isSetByForm ? formatEditableNumber(formValue) : typedText}
      onChangeText={(text) => {
        setTypedText(text);
        onChange(parseDecimal(text));
        onEdit?.();
      }}
      onBlur={onBlur}
    />
  );
}
