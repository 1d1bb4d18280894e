import type { UseQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/notice.tsx';

/** Shown while `query` holds data that its last refetch could not confirm. */
export function StaleNotice({
  query,
}: {
  query: Pick<UseQueryResult, 'data' | 'isError' | 'isPaused'>;
}): ReactNode {
  const { t } = useTranslation('coaches');
  if (!query.data || !(query.isError || query.isPaused)) return null;
  return <Notice icon={WifiOff} message={t('stale')} />;
}
