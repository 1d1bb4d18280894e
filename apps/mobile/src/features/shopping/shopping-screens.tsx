import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';

export function renderShoppingScreens(t: TFunction<'shopping'>): ReactNode {
  return null;
}
