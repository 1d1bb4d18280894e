import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { RootStack } from '../../navigation/root-stack.ts';
import { DeliveryScreen } from './delivery-screen.tsx';
import { ShoppingListScreen } from './shopping-list-screen.tsx';

export function renderShoppingScreens(t: TFunction<'shopping'>): ReactNode {
  return (
    <>
      <RootStack.Screen
        name="ShoppingList"
        component={ShoppingListScreen}
        options={{ title: t('title') }}
      />
      <RootStack.Screen
        name="Delivery"
        component={DeliveryScreen}
        options={{ title: t('delivery.title') }}
      />
    </>
  );
}
