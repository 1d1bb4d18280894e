import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../services/services.ts';
import { useIsOnline } from '../../services/use-is-online.ts';
import { useVerifyPurchases } from './subscription-queries.ts';
import { usePremium } from './use-premium.ts';

/**
 * Sends the API the purchases that it may have missed: when the app starts, resumes or reconnects,
 * and when the store reports a renewal or an approved payment.
 */
export function PurchaseSync(): null {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const isPremium = usePremium() !== null;
  const verifyPurchases = useVerifyPurchases();

  const sendPurchases = useEffectEvent(async () => {
    const purchases = await billing.listPurchases();
    await verifyPurchases(
      isPremium ? purchases.filter(({ isFinished }) => !isFinished) : purchases,
    );
  });

  useEffect(() => {
    if (!isOnline) return;
    // After a failure the purchase stays unfinished, so the next occasion retries it.
    const syncPurchases = (): void => void sendPurchases().catch(() => undefined);
    const unsubscribeFromPurchases = billing.subscribeToPurchases(syncPurchases);
    const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
      if (isFocused) syncPurchases();
    });
    syncPurchases();
    return () => {
      unsubscribeFromPurchases();
      unsubscribeFromFocus();
    };
  }, [billing, isOnline]);

  return null;
}
