import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';

export function renderDiaryScreens(t: TFunction<'diary'>): ReactNode {
  return null;
}
