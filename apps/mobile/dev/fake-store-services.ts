import { Platform } from 'react-native';
import type { Services } from '../src/services/services.ts';
import { createFakeAppleSignIn } from './fake-apple-sign-in.tsx';
import { createFakeBilling } from './fake-billing.ts';

const APPLE_IDENTITY = { subject: 'dev-apple-user', verifiedEmail: 'apple@example.com' };

/** Replaces what needs a store account. Dialogs let the developer grant, deny and expire. */
export function createFakeStoreServices({
  storage,
  getTime,
  getDeviceLocale,
  showConfirmation,
}: Pick<Services, 'storage' | 'getTime' | 'getDeviceLocale' | 'showConfirmation'>): Pick<
  Services,
  'billing' | 'appleSignIn'
> {
  const askDeveloper = (message: string): Promise<boolean> =>
    showConfirmation({ title: 'Fake store', message, confirmLabel: 'Yes', cancelLabel: 'No' });

  return {
    billing: createFakeBilling({
      storage,
      getTime,
      getDeviceLocale,
      choosePurchaseStatus: async () =>
        (await askDeveloper('Grant this purchase?')) ? 'purchased' : 'denied',
      confirmExpiry: () => askDeveloper('Expire the subscription now?'),
    }),
    appleSignIn: Platform.OS === 'android' ? null : createFakeAppleSignIn(() => APPLE_IDENTITY),
  };
}
