import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../i18n/use-error-message.ts';
import { getErrorCode } from '../services/app-error.ts';
import { Button } from './button.tsx';
import { LoadingView, StateView } from './state-view.tsx';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isPaused'> & { refetch: () => Promise<unknown> };
}

/** The offline, error or loading state of a query that has no data. */
export function QueryFallback({ query }: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  if (query.isPaused) {
    return <StateView icon={WifiOff} title={t('offline.title')} message={t('offline.notLoaded')} />;
  }
  if (!query.error) return <LoadingView />;
  return (
    <StateView icon={CircleAlert} title={t('loadFailed')} message={getErrorMessage(query.error)}>
      {getErrorCode(query.error) !== 'notFound' && (
        <Button variant="secondary" label={t('retry')} onPress={() => void query.refetch()} />
      )}
    </StateView>
  );
}
