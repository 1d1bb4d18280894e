import type { TargetLimit } from '@photo-calorie/domain';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../i18n/use-formatters.ts';
import { Notice } from './notice.tsx';

export function TargetLimitNotice({ limit }: { limit: TargetLimit }): ReactNode {
  const { t } = useTranslation('profiles');
  const { formatAmount } = useFormatters();
  const message =
    limit.reason === 'floor'
      ? t('target.limits.floor', { rate: formatAmount(limit.achievableRateKgPerWeek, 'kg', 2) })
      : t(`target.limits.${limit.reason}`);
  return <Notice icon={ShieldCheck} title={t('target.limited')} message={message} />;
}
