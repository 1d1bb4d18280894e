import { listProductsRoute, verifyPurchaseRoute } from '@photo-calorie/api-contract';
import {
  onlineManager,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { AppError, getErrorCode } from '../../services/app-error.ts';
import type { Offer, StorePurchase } from '../../services/billing.ts';
import { useServices } from '../../services/services.ts';
import { useSession } from '../../services/session/session.ts';
import { useAccount, useAccountMutation } from '../accounts/account-queries.ts';

type VerificationOutcome = 'premium' | 'noSubscription';
type CheckoutOutcome = VerificationOutcome | 'pending' | 'cancelled';
type CheckoutAction = { kind: 'purchase'; offer: Offer } | { kind: 'restore' };

export type CheckoutMutation = UseMutationResult<CheckoutOutcome, Error, CheckoutAction>;

export function useOffersQuery(): UseQueryResult<Offer[]> {
  const { billing } = useServices();
  const { callApi } = useSession();
  return useQuery({
    queryKey: ['offers'],
    queryFn: async () => {
      const { productIds } = await callApi(listProductsRoute, { query: { store: billing.store } });
      const offers = await billing.getOffers(productIds);
      if (offers.length === 0) {
        throw new AppError(
          'storeNotConfigured',
          `The store offers none of ${productIds.join(', ')}`,
        );
      }
      return offers;
    },
    // A price or trial from an earlier visit may no longer apply.
    gcTime: 0,
  });
}

/** Returns a function that has the API verify purchases, and finishes the verified ones. */
export function useVerifyPurchases(): (purchases: StorePurchase[]) => Promise<VerificationOutcome> {
  const { store } = useServices().billing;
  const { callApi } = useSession();
  const verifyMutation = useAccountMutation((purchaseToken: string) =>
    callApi(verifyPurchaseRoute, { body: { store, purchaseToken } }),
  );

  return async (purchases) => {
    const errors: unknown[] = [];
    let isPremium = false;
    // A failing purchase must not keep the others from being verified.
    for (const { purchaseToken, isFinished, finishTransaction } of purchases) {
      try {
        const { entitlement } = await verifyMutation.mutateAsync(purchaseToken);
        isPremium = entitlement.accessLevel === 'premium';
        if (!isFinished) await finishTransaction();
      } catch (error) {
        errors.push(error);
      }
    }
    if (isPremium) return 'premium';
    if (errors.length > 0) throw errors[0];
    return 'noSubscription';
  };
}

export function useCheckoutMutation(): CheckoutMutation {
  const { billing } = useServices();
  const { id: accountId } = useAccount();
  const verifyPurchases = useVerifyPurchases();

  async function hasSubscription(): Promise<boolean> {
    try {
      return (await verifyPurchases(await billing.listPurchases())) === 'premium';
    } catch (error) {
      if (getErrorCode(error) === 'invalidPurchase') return false;
      throw error;
    }
  }

  async function purchaseOffer(offer: Offer): Promise<CheckoutOutcome> {
    // Google Play would sell a second subscription beside one that the API does not know yet.
    if (await hasSubscription()) return 'premium';

    const result = await billing.purchaseOffer(offer, accountId);
    if (result.status === 'purchased') return verifyPurchases([result.purchase]);
    if (result.status === 'alreadyOwned') return restorePurchases();
    return result.status;
  }

  async function restorePurchases(): Promise<CheckoutOutcome> {
    await billing.restorePurchases();
    return verifyPurchases(await billing.listPurchases());
  }

  return useMutation({
    mutationFn: (action) => {
      if (!onlineManager.isOnline()) throw new AppError('networkError', 'The device is offline');
      return action.kind === 'purchase' ? purchaseOffer(action.offer) : restorePurchases();
    },
  });
}
