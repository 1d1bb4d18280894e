import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { catalog } from '@photo-calorie/domain/test';
import { DEV_APP_CONFIG } from '../dev/dev-app-config.ts';
import { createFakeAppleTokenVerifier } from '../dev/fake-apple-token-verifier.ts';
import { createFakeCompletionClient } from '../dev/fake-completion-client.ts';
import { createFakePurchaseVerifier } from '../dev/fake-purchase-verifier.ts';
import { createVisionModel } from '../src/adapters/vision-model/vision-model.ts';
import { createDatabase } from '../src/database/database.ts';
import { createSigningKeys } from '../src/features/auth/signing-keys.ts';
import { createLogger } from '../src/logger.ts';
import { TEST_TIME } from './builders.ts';
import { createFakePageFetcher } from './fake-page-fetcher.ts';
import { recipeLibrary } from './recipe-library.ts';
import { createScriptedCompletionClient } from './scripted-completion-client.ts';

/** Returns the app's dependencies on real PostgreSQL, and the state of the fakes among them. */
export async function createTestDependencies(pool) {
  const fakes = {
    time: new Date(TEST_TIME),
    mails: [],
    logLines: [],
    storeSubscriptions: new Map(),
    revokedAppleTokens: [],
    pageFetcher: createFakePageFetcher(),
    model: createScriptedCompletionClient(createFakeCompletionClient(catalog)),
  };

  const dependencies = {
    pool,
    database: createDatabase(pool),
    catalog,
    recipeLibrary,
    clock: { getTime: () => fakes.time },
    logger: createLogger('trace', { write: (line) => fakes.logLines.push(line) }),
    signingKeys: createSigningKeys('test secret'),
    mailSender: { sendMail: async (mail) => void fakes.mails.push(mail) },
    visionModel: createVisionModel(fakes.model),
    pageFetcher: fakes.pageFetcher,
    purchaseVerifiers: {
      appStore: createFakePurchaseVerifier(fakes.storeSubscriptions),
      googlePlay: createFakePurchaseVerifier(fakes.storeSubscriptions),
    },
    appleTokenVerifier: createFakeAppleTokenVerifier(fakes.revokedAppleTokens),
    settings: {
      photoDirectory: await mkdtemp(join(tmpdir(), 'photo-calorie-test-')),
      modelTimeoutMs: 20_000,
      trustedProxies: [],
      requestsPerMinute: 100_000,
      signInCodesPerIpPerHour: 1000,
      modelCallsPerUserPerHour: 120,
      appConfig: structuredClone(DEV_APP_CONFIG),
      reportMailTo: 'reports@example.com',
    },
  };
  return { dependencies, fakes };
}
