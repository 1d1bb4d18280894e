import type { ReactNode } from 'react';
import type { MealParams } from './meal-params.ts';
import { SaveMealButton } from './save-meal-button.tsx';
import { SlotControl } from './slot-control.tsx';
import { useMealSlot } from './use-meal-slot.ts';

interface SaveMealFooterProps {
  params: MealParams;
  onSaved: () => void;
}

export function SaveMealFooter({ params, onSaved }: SaveMealFooterProps): ReactNode {
  const [slot, setSlot] = useMealSlot(params);
  return (
    <>
      <SlotControl slot={slot} onSelect={setSlot} />
      <SaveMealButton params={params} slot={slot} onSaved={onSaved} />
    </>
  );
}
