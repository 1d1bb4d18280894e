import type { ReactNode } from 'react';

export function MealPlanScreen(): ReactNode {
  return null;
}
