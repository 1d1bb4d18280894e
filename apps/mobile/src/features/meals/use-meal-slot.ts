import { getMealSlotForHour, type MealSlot } from '@photo-calorie/domain';
import { useState } from 'react';
import { useServices } from '../../services/services.ts';
import type { MealParams } from './meal-params.ts';

export function useMealSlot({ entry, position }: MealParams): [MealSlot, (slot: MealSlot) => void] {
  const { getTime } = useServices();
  return useState(entry?.slot ?? position?.slot ?? getMealSlotForHour(getTime().getHours()));
}
