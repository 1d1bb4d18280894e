import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';

export function renderRecipeImportScreens(t: TFunction<'recipeImports'>): ReactNode {
  return null;
}
