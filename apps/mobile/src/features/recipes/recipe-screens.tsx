import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { RootStack } from '../../navigation/root-stack.ts';
import { RecipeScreen } from './recipe-screen.tsx';
import { RecipeSearchScreen } from './recipe-search-screen.tsx';

export function renderRecipeScreens(t: TFunction<'recipes'>): ReactNode {
  return (
    <>
      <RootStack.Screen
        name="RecipeSearch"
        component={RecipeSearchScreen}
        options={{ title: t('search.title') }}
      />
      <RootStack.Screen name="Recipe" component={RecipeScreen} options={{ title: t('title') }} />
    </>
  );
}
