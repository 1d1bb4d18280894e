import type { Meal } from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/field.tsx';
import { SegmentedControl } from '../../components/segmented-control.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useHasLargeText } from '../../theme/theme.ts';

const FACTOR_LABELS = new Map([
  [0.5, '½'],
  [0.75, '¾'],
  [1, '1'],
  [1.5, '1½'],
  [2, '2'],
]);

interface PortionControlProps {
  meal: Meal;
  remark?: string;
  /** Null until the user chooses one. */
  factor: number | null;
  onSelect: (factor: number) => void;
}

export function PortionControl({ meal, remark, factor, onSelect }: PortionControlProps): ReactNode {
  const { items, isPortionConfirmed } = meal;
  const { t } = useTranslation('meals');
  const { formatAmount } = useFormatters();
  // With large text, five factors fit in one row only without the sign.
  const factorSign = useHasLargeText() ? '' : '×';
  if (items.length === 0) return null;

  const totalGrams = items.reduce((sum, { grams }) => sum + grams, 0);
  const weight = formatAmount(totalGrams, 'g');

  return (
    <Field
      label={t(isPortionConfirmed ? 'portionConfirmed' : 'portionEstimated', { weight })}
      hint={remark}
    >
      <SegmentedControl
        label={t('portion')}
        values={[...FACTOR_LABELS.keys()]}
        selectedValue={factor ?? (isPortionConfirmed ? 1 : null)}
        getLabel={(value) => `${FACTOR_LABELS.get(value) ?? value}${factorSign}`}
        onSelect={onSelect}
      />
    </Field>
  );
}
