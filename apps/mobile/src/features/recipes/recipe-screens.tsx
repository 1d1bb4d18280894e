import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';

export function renderRecipeScreens(t: TFunction<'recipes'>): ReactNode {
  return null;
}
