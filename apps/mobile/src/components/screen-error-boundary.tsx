import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from './button.tsx';
import { Screen } from './screen.tsx';
import { StateView } from './state-view.tsx';

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <StateView icon={CircleAlert} title={t('crash.title')} message={t('crash.message')}>
        <Button variant="secondary" label={t('retry')} onPress={resetErrorBoundary} />
      </StateView>
    </Screen>
  );
}

/** Keeps a rendering error in one screen from closing the app. */
export function ScreenErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>;
}
