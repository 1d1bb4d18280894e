import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { RootStack } from '../../navigation/root-stack.ts';
import { MealScreen } from './meal-screen.tsx';
import { TypeMealScreen } from './type-meal-screen.tsx';

export function renderMealScreens(t: TFunction<'meals'>): ReactNode {
  return (
    <>
      <RootStack.Screen name="Meal" component={MealScreen} options={{ title: t('title') }} />
      <RootStack.Screen
        name="TypeMeal"
        component={TypeMealScreen}
        options={{ title: t('typed.title') }}
      />
    </>
  );
}
