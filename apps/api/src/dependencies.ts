import type { AppConfig, Store } from '@photo-calorie/api-contract';
import type { FoodCatalog } from '@photo-calorie/domain';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { AppleTokenVerifier } from './adapters/apple-token-verifier/apple-token-verifier.ts';
import type { MailSender } from './adapters/mail-sender/mail-sender.ts';
import type { PageFetcher } from './adapters/page-fetcher/page-fetcher.ts';
import type { PurchaseVerifier } from './adapters/purchase-verifier/purchase-verifier.ts';
import type { VisionModel } from './adapters/vision-model/vision-model.ts';
import type { Database } from './database/database.ts';
import type { SigningKeys } from './features/auth/signing-keys.ts';
import type { RecipeLibrary } from './features/recipes/recipe-library.ts';

export interface Clock {
  getTime: () => Date;
}

export const systemClock: Clock = { getTime: () => new Date() };

interface Settings {
  /** Holds the photos of scans that wait for an answer. All API processes share it. */
  photoDirectory: string;
  modelTimeoutMs: number;
  /** Addresses or CIDR ranges of the proxies whose X-Forwarded-For header is believed. */
  trustedProxies: string[];
  /** For each user, and on public routes for each IP address, in one process. */
  requestsPerMinute: number;
  signInCodesPerIpPerHour: number;
  modelCallsPerUserPerHour: number;
  appConfig: AppConfig;
  /** Receives the chat answers that members report. */
  reportMailTo: string;
  youtubeApiKey?: string;
}

/** What an entry point hands to `createApp`. */
export interface Dependencies {
  pool: Pool;
  database: Database;
  clock: Clock;
  logger: Logger;
  catalog: FoodCatalog;
  recipeLibrary: RecipeLibrary;
  signingKeys: SigningKeys;
  mailSender: MailSender;
  visionModel: VisionModel;
  pageFetcher: PageFetcher;
  /** A verifier is null if the operator has not configured it. */
  purchaseVerifiers: Record<Store, PurchaseVerifier | null>;
  appleTokenVerifier: AppleTokenVerifier | null;
  settings: Settings;
}
