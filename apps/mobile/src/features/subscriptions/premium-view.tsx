import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/notice.tsx';
import { Screen } from '../../components/screen.tsx';
import { useServices } from '../../services/services.ts';
import { LegalLinks } from '../app-config/legal-links.tsx';
import { ManageSubscriptionButton } from './manage-subscription-button.tsx';
import { PremiumHeader } from './premium-header.tsx';
import { type Premium, useSubscriptionStatusText } from './use-premium.ts';

export function PremiumView({ premium }: { premium: Premium }): ReactNode {
  const { t } = useTranslation('subscriptions');
  const statusText = useSubscriptionStatusText();
  const canManage = useServices().billing.store === premium.store;
  return (
    <Screen footer={canManage && <ManageSubscriptionButton variant="primary" />}>
      <PremiumHeader title={t('active')} message={statusText} />
      <Notice message={t(`billedBy.${premium.store}`)} />
      <LegalLinks />
    </Screen>
  );
}
