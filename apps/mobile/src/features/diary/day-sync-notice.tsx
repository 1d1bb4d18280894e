import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import { Notice } from '../../components/notice.tsx';
import { getErrorCode } from '../../services/app-error.ts';
import { useIsOnline } from '../../services/use-is-online.ts';
import type { DiaryDayState } from './diary-queries.ts';

/** Says that the day may differ from the server's; nothing while the API answers. */
export function DaySyncNotice({ day, query }: DiaryDayState): ReactNode {
  const { t } = useTranslation(['diary', 'common']);
  const isOnline = useIsOnline();
  if (isOnline && !query.isError) return null;

  const isServerError = isOnline && getErrorCode(query.error) !== 'networkError';
  const cause = isServerError ? t('serverError') : t('noConnection');
  const effect = day.isPartial ? t('notLoaded') : t('cachedDay');
  return (
    <Notice icon={isServerError ? CircleAlert : WifiOff} message={`${cause} ${effect}`}>
      {isOnline && (
        <Button variant="text" label={t('common:retry')} onPress={() => void query.refetch()} />
      )}
    </Notice>
  );
}
