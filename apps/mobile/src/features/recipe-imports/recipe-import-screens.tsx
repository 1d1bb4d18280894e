import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { RootStack } from '../../navigation/root-stack.ts';
import { RecipeImportScreen } from './recipe-import-screen.tsx';
import { RecipeReviewScreen } from './recipe-review-screen.tsx';

export function renderRecipeImportScreens(t: TFunction<'recipeImports'>): ReactNode {
  return (
    <>
      <RootStack.Screen
        name="RecipeImport"
        component={RecipeImportScreen}
        options={{ title: t('title') }}
      />
      <RootStack.Screen
        name="RecipeReview"
        component={RecipeReviewScreen}
        options={{ title: t('review.title') }}
      />
    </>
  );
}
