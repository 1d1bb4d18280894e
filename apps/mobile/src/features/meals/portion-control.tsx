import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/field.tsx';
import { SegmentedControl } from '../../components/segmented-control.tsx';

const FACTOR_LABELS = new Map([
  [0.5, '½'],
  [0.75, '¾'],
  [1, '1'],
  [1.5, '1½'],
  [2, '2'],
]);

interface PortionControlProps {
  isConfirmed: boolean;
  remark?: string;
  factor: number | null;
  onSelect: (factor: number) => void;
}

export function PortionControl({
  isConfirmed,
  remark,
  factor,
  onSelect,
}: PortionControlProps): ReactNode {
  const { t } = useTranslation('meals');
  return (
    <Field label={isConfirmed ? t('portion') : t('portionEstimated')} hint={remark}>
      <SegmentedControl
        label={t('portion')}
        values={[...FACTOR_LABELS.keys()]}
        selectedValue={factor}
        getLabel={(value) => `${FACTOR_LABELS.get(value) ?? value}×`}
        onSelect={onSelect}
      />
    </Field>
  );
}
