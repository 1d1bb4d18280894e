import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';

export function renderLabScreens(t: TFunction<'labs'>): ReactNode {
  return null;
}
