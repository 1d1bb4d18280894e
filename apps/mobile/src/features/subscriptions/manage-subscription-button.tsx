import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import { useErrorToast } from '../../i18n/use-error-message.ts';
import { useServices } from '../../services/services.ts';

export function ManageSubscriptionButton({ variant }: { variant: 'primary' | 'text' }): ReactNode {
  const { t } = useTranslation('subscriptions');
  const { billing } = useServices();
  const showErrorToast = useErrorToast();
  return (
    <Button
      variant={variant}
      label={t('manage')}
      onPress={() => void billing.openSubscriptionSettings().catch(showErrorToast)}
    />
  );
}
