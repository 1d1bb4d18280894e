import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { RootStack } from '../../navigation/root-stack.ts';
import { AddMealScreen } from './add-meal-screen.tsx';
import { TrendsScreen } from './trends-screen.tsx';

export function renderDiaryScreens(t: TFunction<'diary'>): ReactNode {
  return (
    <>
      <RootStack.Screen
        name="AddMeal"
        component={AddMealScreen}
        options={({ route }) => ({ title: t(`add.${route.params.slot}`) })}
      />
      <RootStack.Screen
        name="Trends"
        component={TrendsScreen}
        options={{ title: t('trends.title') }}
      />
    </>
  );
}
