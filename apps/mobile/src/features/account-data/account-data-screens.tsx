import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { Screen } from '../../components/screen.tsx';
import { RootStack } from '../../navigation/root-stack.ts';
import { DeletionSection } from './deletion-section.tsx';
import { ExportSection } from './export-section.tsx';

function AccountDataScreen(): ReactNode {
  return (
    <Screen>
      <ExportSection />
      <DeletionSection />
    </Screen>
  );
}

export function renderAccountDataScreens(t: TFunction<'accountData'>): ReactNode {
  return (
    <RootStack.Screen
      name="AccountData"
      component={AccountDataScreen}
      options={{ title: t('title') }}
    />
  );
}
