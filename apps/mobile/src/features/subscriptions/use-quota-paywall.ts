import { useNavigation } from '@react-navigation/native';
import { useClearEntitlement } from '../accounts/account-queries.ts';

/** Returns a function that opens the paywall after the API has answered `quotaExceeded`. */
export function useQuotaPaywall(origin: 'camera' | 'meal'): () => void {
  const navigation = useNavigation();
  const clearEntitlement = useClearEntitlement();
  return () => {
    // The refusal proves that a cached premium is outdated, as it is after a refund.
    clearEntitlement();
    navigation.navigate('Paywall', { origin });
  };
}
