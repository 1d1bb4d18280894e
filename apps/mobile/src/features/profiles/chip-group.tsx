import type { ReactNode } from 'react';
import { Chip } from '../../components/chip.tsx';
import { Row } from '../../components/layout.tsx';
import { toggleValue } from './profile-form.ts';

interface ChipGroupProps<Value> {
  values: readonly Value[];
  getLabel: (value: Value) => string;
  /** The form's list. Entries that are not among `values` stay in it. */
  field: { value: string[]; onChange: (selectedValues: string[]) => void };
}

export function ChipGroup<Value extends string>(props: ChipGroupProps<Value>): ReactNode {
  const { values, getLabel, field } = props;
  return (
    <Row wraps>
      {values.map((value) => (
        <Chip
          key={value}
          label={getLabel(value)}
          isSelected={field.value.includes(value)}
          onPress={() => field.onChange(toggleValue(field.value, value))}
        />
      ))}
    </Row>
  );
}
