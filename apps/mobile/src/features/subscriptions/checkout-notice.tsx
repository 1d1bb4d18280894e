import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/error-notice.tsx';
import { Notice } from '../../components/notice.tsx';
import type { CheckoutMutation } from './subscription-queries.ts';

/** Explains a purchase or restore that did not lead to premium. Cancelling needs no notice. */
export function CheckoutNotice({ mutation }: { mutation: CheckoutMutation }): ReactNode {
  const { t } = useTranslation('subscriptions');
  if (mutation.data === 'pending') return <Notice icon={Hourglass} message={t('pending')} />;
  if (mutation.data === 'noSubscription') return <Notice message={t('noSubscription')} />;
  return <ErrorNotice error={mutation.error} />;
}
