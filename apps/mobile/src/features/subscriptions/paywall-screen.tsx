import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { OffersView } from './offers-view.tsx';
import { PremiumView } from './premium-view.tsx';
import { usePremium } from './use-premium.ts';

export function PaywallScreen({ route, navigation }: ScreenProps<'Paywall'>): ReactNode {
  const { origin } = route.params;
  const { t } = useTranslation('subscriptions');
  const premium = usePremium();
  const canResumeScan = premium !== null && origin !== 'settings';

  // Premium can also arrive without a tap, when a pending payment is approved.
  useEffect(() => {
    if (!canResumeScan) return;
    toast.success(t('active'));
    if (origin === 'camera') navigation.popTo('Camera', { mode: 'full' }, { merge: true });
    else navigation.goBack();
  }, [canResumeScan, origin, navigation, t]);

  function openQuickScan(): void {
    // The meal screen already shows a quick scan, which opening the camera would discard.
    if (origin === 'meal') navigation.goBack();
    else navigation.popTo('Camera', { mode: 'quick' }, { merge: true });
  }

  if (premium) return <PremiumView premium={premium} />;
  return (
    <OffersView
      reason={origin === 'settings' ? 'upgrade' : 'quotaUsed'}
      onQuickScan={openQuickScan}
    />
  );
}
