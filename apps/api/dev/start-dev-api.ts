import { tmpdir } from 'node:os';
import { join } from 'node:path';
import cors from '@fastify/cors';
import { loadFoodCatalog } from '@photo-calorie/domain/catalog';
import type { MailSender } from '../src/adapters/mail-sender/mail-sender.ts';
import { createPublicPageFetcher } from '../src/adapters/page-fetcher/public-page-fetcher.ts';
import { createOpenAiCompletionClient } from '../src/adapters/vision-model/openai-completion-client.ts';
import { createVisionModel } from '../src/adapters/vision-model/vision-model.ts';
import { createApp } from '../src/app.ts';
import { createDatabase, createPool } from '../src/database/database.ts';
import { migrateDatabase } from '../src/database/migrate-database.ts';
import { type Dependencies, systemClock } from '../src/dependencies.ts';
import { createSigningKeys } from '../src/features/auth/signing-keys.ts';
import { loadRecipeLibrary } from '../src/features/recipes/recipe-library.ts';
import { createLogger } from '../src/logger.ts';
import { startServer } from '../src/server.ts';
import { DEMO_ACCOUNTS, seedDemoAccounts } from './demo-accounts.ts';
import { DEV_APP_CONFIG } from './dev-app-config.ts';
import { DEV_MODEL_TIMEOUT_MS, type DevConfig } from './dev-config.ts';
import { createFakeAppleTokenVerifier } from './fake-apple-token-verifier.ts';
import { createFakeCompletionClient } from './fake-completion-client.ts';
import { createFakePurchaseVerifier } from './fake-purchase-verifier.ts';
import { ensureDatabase } from './postgres-server.ts';

const DEV_DATABASE_NAME = 'photo_calorie_dev';

const consoleMailSender: MailSender = {
  sendMail({ to, subject }) {
    console.log(`Mail to ${to}: ${subject}`);
    return Promise.resolve();
  },
};

async function createDevDependencies({ serverUrl, model }: DevConfig): Promise<Dependencies> {
  const logger = createLogger('warn');
  const pool = createPool(await ensureDatabase(serverUrl, DEV_DATABASE_NAME), logger);
  const catalog = loadFoodCatalog();
  const completionClient = model
    ? createOpenAiCompletionClient(model, DEV_MODEL_TIMEOUT_MS)
    : createFakeCompletionClient(catalog);

  return {
    pool,
    database: createDatabase(pool),
    logger,
    clock: systemClock,
    catalog,
    recipeLibrary: loadRecipeLibrary(catalog),
    signingKeys: createSigningKeys('development only'),
    mailSender: consoleMailSender,
    visionModel: createVisionModel(completionClient),
    pageFetcher: createPublicPageFetcher(),
    purchaseVerifiers: {
      appStore: createFakePurchaseVerifier(),
      googlePlay: createFakePurchaseVerifier(),
    },
    appleTokenVerifier: createFakeAppleTokenVerifier(),
    settings: {
      photoDirectory: join(tmpdir(), 'photo-calorie-dev-photos'),
      modelTimeoutMs: DEV_MODEL_TIMEOUT_MS,
      trustedProxies: [],
      requestsPerMinute: 100_000,
      signInCodesPerIpPerHour: 10_000,
      modelCallsPerUserPerHour: 1000,
      appConfig: DEV_APP_CONFIG,
      reportMailTo: 'reports@example.com',
    },
  };
}

function printSummary({ port, model }: DevConfig): void {
  console.log(`API: http://localhost:${port} (database ${DEV_DATABASE_NAME})`);
  console.log(
    model
      ? `Vision model: ${model.VISION_MODEL_NAME} at ${model.VISION_MODEL_URL}`
      : 'Vision model: a fake that returns samples. Set VISION_MODEL_URL to use a real one.',
  );
  console.log('Sign in with any address; its code appears here. Demo accounts:');
  for (const { email, description } of DEMO_ACCOUNTS) console.log(`  ${email}: ${description}`);
}

export async function startDevApi(config: DevConfig): Promise<void> {
  const dependencies = await createDevDependencies(config);
  await migrateDatabase(dependencies.database);
  await seedDemoAccounts(dependencies);

  const app = await createApp(dependencies);
  // The browser preview runs on another origin.
  await app.register(cors, { methods: '*' });
  await startServer(app, dependencies, config.port);
  void dependencies.recipeLibrary.preloadIndex();
  printSummary(config);
}
