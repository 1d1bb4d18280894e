import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { useScanQuotaQuery } from './scan-queries.ts';

/** Shows nothing while the quota is unknown or unlimited. */
export function RemainingScansText(): ReactNode {
  const { t } = useTranslation('scans');
  const remainingCount = useScanQuotaQuery().data?.remainingCount ?? null;
  if (remainingCount === null) return null;
  return (
    <AppText variant="caption" color="textMuted" isCentered>
      {t('remaining', { count: remainingCount })}
    </AppText>
  );
}
