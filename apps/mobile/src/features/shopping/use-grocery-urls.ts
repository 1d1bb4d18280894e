import type { AppConfig } from '@photo-calorie/api-contract';
import { useAccount } from '../accounts/account-queries.ts';
import { useAppConfig } from '../app-config/use-app-config.ts';

const DELIVERY_COUNTRY = 'DE';

/** Returns undefined where delivery is not offered, and while the API is unreachable. */
export function useGroceryUrls(): AppConfig['grocery'] | undefined {
  const { country } = useAccount();
  const appConfig = useAppConfig();
  return country === DELIVERY_COUNTRY && appConfig?.flags.delivery_enabled
    ? appConfig.grocery
    : undefined;
}
