import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { RootStack } from '../../navigation/root-stack.ts';
import { CameraScreen } from './camera-screen.tsx';
import { ScanHistoryScreen } from './scan-history-screen.tsx';

export function renderScanScreens(t: TFunction<'scans'>): ReactNode {
  return (
    <>
      <RootStack.Screen name="Camera" component={CameraScreen} options={{ title: t('title') }} />
      <RootStack.Screen
        name="ScanHistory"
        component={ScanHistoryScreen}
        options={{ title: t('history.title') }}
      />
    </>
  );
}
