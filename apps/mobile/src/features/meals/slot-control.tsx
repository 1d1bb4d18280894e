import { MEAL_SLOTS, type MealSlot } from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/segmented-control.tsx';

interface SlotControlProps {
  slot: MealSlot;
  onSelect: (slot: MealSlot) => void;
}

export function SlotControl({ slot, onSelect }: SlotControlProps): ReactNode {
  const { t } = useTranslation('meals');
  return (
    <SegmentedControl
      isCompact
      label={t('slot')}
      values={MEAL_SLOTS}
      selectedValue={slot}
      getLabel={(value) => t(`slots.${value}`)}
      onSelect={onSelect}
    />
  );
}
