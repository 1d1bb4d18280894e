import { readFileSync } from 'node:fs';
import { AppStoreServerAPIClient } from '@apple/app-store-server-library';
import {
  type AppStoreConfig,
  type GooglePlayConfig,
  type OptionalGroups,
  parseServiceAccount,
} from '../../config-groups.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createAppStoreVerifier } from './app-store-verifier.ts';
import { createGooglePlayClient } from './google-play-client.ts';
import { createGooglePlayVerifier } from './google-play-verifier.ts';
import type { PurchaseVerifier } from './purchase-verifier.ts';

function connectAppStore(config: AppStoreConfig): PurchaseVerifier {
  const privateKey = readFileSync(config.APP_STORE_KEY_FILE, 'utf8');
  return createAppStoreVerifier({
    bundleId: config.APP_STORE_BUNDLE_ID,
    appAppleId: config.APP_STORE_APP_ID,
    productIds: config.APP_STORE_PRODUCT_IDS,
    rootCertificates: [readFileSync(config.APP_STORE_ROOT_CERTIFICATE_FILE)],
    enableOnlineChecks: true,
    createApiClient: (environment) =>
      new AppStoreServerAPIClient(
        privateKey,
        config.APP_STORE_KEY_ID,
        config.APP_STORE_ISSUER_ID,
        config.APP_STORE_BUNDLE_ID,
        environment,
      ),
  });
}

function connectGooglePlay(config: GooglePlayConfig): PurchaseVerifier {
  const serviceAccount = parseServiceAccount(readFileSync(config.GOOGLE_PLAY_KEY_FILE));
  return createGooglePlayVerifier({
    client: createGooglePlayClient(serviceAccount, fetch),
    packageName: config.GOOGLE_PLAY_PACKAGE_NAME,
    productIds: config.GOOGLE_PLAY_PRODUCT_IDS,
  });
}

export function createPurchaseVerifiers({
  appStore,
  googlePlay,
}: OptionalGroups): Dependencies['purchaseVerifiers'] {
  return {
    appStore: appStore && connectAppStore(appStore),
    googlePlay: googlePlay && connectGooglePlay(googlePlay),
  };
}
