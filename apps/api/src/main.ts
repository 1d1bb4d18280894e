import {
  APPLE_ISSUER,
  createHttpAppleTokenVerifier,
} from './adapters/apple-token-verifier/http-apple-token-verifier.ts';
import { createSmtpMailSender } from './adapters/mail-sender/smtp-mail-sender.ts';
import { createPublicPageFetcher } from './adapters/page-fetcher/public-page-fetcher.ts';
import { createPurchaseVerifiers } from './adapters/purchase-verifier/create-purchase-verifiers.ts';
import { createOpenAiCompletionClient } from './adapters/vision-model/openai-completion-client.ts';
import { createVisionModel } from './adapters/vision-model/vision-model.ts';
import { createApp } from './app.ts';
import { parseOptionalGroups } from './config-groups.ts';
import { configSchema, loadEnvironment, parseConfig, runEntryPoint } from './config.ts';
import { createDatabase, createPool } from './database/database.ts';
import { migrateDatabase } from './database/migrate-database.ts';
import { type Dependencies, systemClock } from './dependencies.ts';
import { createSigningKeys } from './features/auth/signing-keys.ts';
import { loadRecipeLibrary } from './features/recipes/recipe-library.ts';
import { createLogger } from './logger.ts';
import { readFoodCatalog } from './read-food-catalog.ts';
import { startServer } from './server.ts';

const MODEL_TIMEOUT_MS = 20_000;
const QUERY_TIMEOUT_MS = 30_000;

async function startProductionApi(): Promise<void> {
  const environment = loadEnvironment();
  const config = parseConfig(configSchema, environment);
  const groups = parseOptionalGroups(environment);
  const logger = createLogger('info');

  // A migration may take longer than a request's query.
  const migrationPool = createPool(config.DATABASE_URL, logger);
  await migrateDatabase(createDatabase(migrationPool));
  await migrationPool.end();

  const pool = createPool(config.DATABASE_URL, logger, QUERY_TIMEOUT_MS);
  const catalog = readFoodCatalog();
  const dependencies: Dependencies = {
    pool,
    database: createDatabase(pool),
    logger,
    clock: systemClock,
    catalog,
    recipeLibrary: loadRecipeLibrary(catalog),
    signingKeys: createSigningKeys(config.TOKEN_SECRET),
    mailSender: createSmtpMailSender({ url: config.SMTP_URL, from: config.MAIL_FROM }),
    visionModel: createVisionModel(createOpenAiCompletionClient(config, MODEL_TIMEOUT_MS)),
    pageFetcher: createPublicPageFetcher(),
    purchaseVerifiers: createPurchaseVerifiers(groups),
    appleTokenVerifier:
      groups.appleSignIn &&
      createHttpAppleTokenVerifier(groups.appleSignIn, APPLE_ISSUER, systemClock),
    settings: {
      photoDirectory: config.PHOTO_DIRECTORY,
      modelTimeoutMs: MODEL_TIMEOUT_MS,
      trustedProxies: config.TRUSTED_PROXIES,
      requestsPerMinute: config.REQUESTS_PER_MINUTE,
      signInCodesPerIpPerHour: 100,
      modelCallsPerUserPerHour: 120,
      appConfig: {
        flags: {
          delivery_enabled: config.DELIVERY_ENABLED,
          recipe_import_enabled: config.RECIPE_IMPORT_ENABLED,
        },
        grocery: { searchUrl: config.GROCERY_SEARCH_URL, cartUrl: config.GROCERY_CART_URL },
        legalUrls: {
          privacy: config.PRIVACY_URL,
          terms: config.TERMS_URL,
          imprint: config.IMPRINT_URL,
        },
      },
      reportMailTo: config.REPORT_MAIL_TO,
      youtubeApiKey: config.YOUTUBE_API_KEY,
    },
  };
  await startServer(await createApp(dependencies), dependencies, config.PORT);
  void dependencies.recipeLibrary.preloadIndex();
}

await runEntryPoint(startProductionApi);
