import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { RootStack } from '../../navigation/root-stack.ts';
import { PaywallScreen } from './paywall-screen.tsx';

export function renderSubscriptionScreens(t: TFunction<'subscriptions'>): ReactNode {
  return (
    <RootStack.Screen name="Paywall" component={PaywallScreen} options={{ title: t('title') }} />
  );
}
