import { androidpublisher, type androidpublisher_v3, auth } from '@googleapis/androidpublisher';
import type { ServiceAccount } from '../../config-groups.ts';
import { STORE_TIMEOUT_MS } from './await-store-response.ts';

export type GooglePlayClient = androidpublisher_v3.Androidpublisher;

/** `fetchImplementation` sends every request, also the one for the access token. */
export function createGooglePlayClient(
  serviceAccount: ServiceAccount,
  fetchImplementation: typeof fetch,
): GooglePlayClient {
  // Explicit credentials keep the library from looking for a cloud metadata server.
  const credentials = new auth.JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: 'https://www.googleapis.com/auth/androidpublisher',
    transporterOptions: { fetchImplementation, timeout: STORE_TIMEOUT_MS },
    // With GOOGLE_SDK_NODE_LOGGING set, the default interceptors log access and purchase tokens.
    useAuthRequestParameters: false,
  });
  return androidpublisher({
    version: 'v3',
    auth: credentials,
    // GOOGLE_CLOUD_UNIVERSE_DOMAIN would otherwise choose the host that receives the access token.
    universeDomain: 'googleapis.com',
    // The app and the cleanup job retry on their own schedules.
    retry: false,
  });
}
