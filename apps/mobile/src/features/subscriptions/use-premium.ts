import type { Entitlement } from '@photo-calorie/api-contract';
import { getCalendarDate } from '@photo-calorie/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useServices } from '../../services/services.ts';
import { useAccount } from '../accounts/account-queries.ts';

export type Premium = Extract<Entitlement, { accessLevel: 'premium' }>;

/** A cached entitlement applies until it expires. */
export function usePremium(): Premium | null {
  const { entitlement } = useAccount();
  const now = useServices().getTime();
  return entitlement.accessLevel === 'premium' && entitlement.expiresAt > now.toISOString()
    ? entitlement
    : null;
}

/** Says when the subscription renews or ends, or what the free level includes. */
export function useSubscriptionStatusText(): string {
  const { t } = useTranslation('subscriptions');
  const { formatDate } = useFormatters();
  const { timeZone } = useAccount();
  const premium = usePremium();
  if (!premium) return t('status.free');

  const date = getCalendarDate(new Date(premium.renewsAt ?? premium.expiresAt), timeZone);
  return t(premium.renewsAt ? 'status.renews' : 'status.ends', {
    date: formatDate(date, 'withYear'),
  });
}
