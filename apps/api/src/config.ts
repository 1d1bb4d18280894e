import { createPrivateKey, X509Certificate } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type Type, type } from 'arktype';

const positiveIntegerSchema = type('string.integer.parse').to('number > 0');
const listSchema = type('string').pipe((list) => list.split(/[\s,]+/).filter(Boolean));

function createUrlSchema(pattern: RegExp, description: string): Type<string> {
  return type('string').narrow(
    (url, context) => (pattern.test(url) && URL.canParse(url)) || context.mustBe(description),
  );
}

const webUrlSchema = createUrlSchema(/^https:\/\//, 'an https:// URL');
const flagSchema = type("'true' | 'false'").pipe((flag) => flag === 'true');

/** .env.example describes each setting. */
export const configSchema = type({
  PORT: type('string.integer.parse').to('0 <= number <= 65535').default('3000'),
  DATABASE_URL: createUrlSchema(/^postgres(ql)?:\/\//, 'a postgres:// URL'),
  TOKEN_SECRET: 'string >= 32',
  SMTP_URL: createUrlSchema(/^smtps?:\/\//, 'an smtp:// or smtps:// URL'),
  MAIL_FROM: type(/@/).describe('an e-mail address'),
  VISION_MODEL_URL: createUrlSchema(/^https?:\/\/.+\/v1\/?$/, 'an HTTP URL that ends in /v1'),
  VISION_MODEL_NAME: 'string',
  VISION_MODEL_API_KEY: "string = 'none'",
  VISION_MODEL_EXTRA_BODY: type('string.json.parse').to('object').default('{}'),
  VISION_MODEL_CONCURRENCY: positiveIntegerSchema.default('32'),
  PHOTO_DIRECTORY: type('string').default(join(tmpdir(), 'photo-calorie-photos')),
  TRUSTED_PROXIES: listSchema.default(''),
  REQUESTS_PER_MINUTE: positiveIntegerSchema.default('1200'),
  REPORT_MAIL_TO: type(/@/).describe('an e-mail address'),
  PRIVACY_URL: webUrlSchema,
  TERMS_URL: webUrlSchema,
  IMPRINT_URL: webUrlSchema,
  DELIVERY_ENABLED: flagSchema.default('false'),
  RECIPE_IMPORT_ENABLED: flagSchema.default('false'),
  GROCERY_SEARCH_URL: createUrlSchema(
    /^https:\/\/.*\{query\}/,
    'an https:// URL with {query}',
  ).default('https://www.mytime.de/search?query={query}'),
  GROCERY_CART_URL: webUrlSchema.default('https://www.mytime.de/cart'),
  'YOUTUBE_API_KEY?': 'string',
});

export type Config = typeof configSchema.infer;

/** Accepts the path of a readable file for which `parseContent` does not throw. */
function createFileSchema(
  parseContent: (content: Buffer) => unknown,
  description: string,
): Type<string> {
  return type('string').narrow((path, context) => {
    try {
      parseContent(readFileSync(path));
      return true;
    } catch {
      return context.mustBe(`the path of ${description}`);
    }
  });
}

const keyFileSchema = createFileSchema(createPrivateKey, 'a .p8 private key');
const serviceAccountSchema = type('string.json.parse').to({
  client_email: 'string',
  private_key: 'string',
});

export function parseServiceAccount(content: Buffer): typeof serviceAccountSchema.infer {
  return serviceAccountSchema.assert(content.toString());
}

const appStoreSchema = type({
  APP_STORE_BUNDLE_ID: 'string',
  APP_STORE_APP_ID: positiveIntegerSchema,
  APP_STORE_PRODUCT_IDS: listSchema,
  APP_STORE_ISSUER_ID: 'string',
  APP_STORE_KEY_ID: 'string',
  APP_STORE_KEY_FILE: keyFileSchema,
  APP_STORE_ROOT_CERTIFICATE_FILE: createFileSchema(
    (content) => new X509Certificate(content),
    'an X.509 certificate',
  ),
});

const googlePlaySchema = type({
  GOOGLE_PLAY_PACKAGE_NAME: 'string',
  GOOGLE_PLAY_PRODUCT_IDS: listSchema,
  GOOGLE_PLAY_KEY_FILE: createFileSchema(parseServiceAccount, "a service account's JSON key"),
});

const appleSignInSchema = type({
  APPLE_SIGN_IN_BUNDLE_ID: 'string',
  APPLE_SIGN_IN_TEAM_ID: 'string',
  APPLE_SIGN_IN_KEY_ID: 'string',
  APPLE_SIGN_IN_KEY_FILE: keyFileSchema,
});

export type AppStoreConfig = typeof appStoreSchema.infer;
export type GooglePlayConfig = typeof googlePlaySchema.infer;
export type AppleSignInConfig = typeof appleSignInSchema.infer;

export interface OptionalGroups {
  appStore: AppStoreConfig | null;
  googlePlay: GooglePlayConfig | null;
  appleSignIn: AppleSignInConfig | null;
}

/** A start-up failure whose message tells the operator what to change. */
export class ConfigError extends Error {}

/** Returns the non-empty variables of the process and of `.env` in the working directory. */
export function loadEnvironment(): NodeJS.ProcessEnv {
  if (existsSync('.env')) process.loadEnvFile();
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== ''));
}

/** Throws a `ConfigError` that names every missing or invalid setting, but never its value. */
export function parseConfig<Schema extends Type>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): Schema['infer'] {
  const config = schema(environment);
  if (!(config instanceof type.errors)) return config;

  const problems = config.issues.map((error) =>
    error.code === 'required'
      ? `${error.propString} is missing`
      : `${error.propString} must be ${error.expected}`,
  );
  throw new ConfigError(`Invalid settings (see .env.example):\n- ${problems.join('\n- ')}`);
}

/** A group without any setting is null; one setting makes the whole group required. */
export function parseOptionalGroups(environment: NodeJS.ProcessEnv): OptionalGroups {
  const hasGroup = (prefix: string): boolean =>
    Object.keys(environment).some((name) => name.startsWith(prefix));
  return {
    appStore: hasGroup('APP_STORE_') ? parseConfig(appStoreSchema, environment) : null,
    googlePlay: hasGroup('GOOGLE_PLAY_') ? parseConfig(googlePlaySchema, environment) : null,
    appleSignIn: hasGroup('APPLE_SIGN_IN_') ? parseConfig(appleSignInSchema, environment) : null,
  };
}

/** Runs an entry point; a `ConfigError` ends the process with its message and no stack trace. */
export async function runEntryPoint(start: () => Promise<unknown>): Promise<void> {
  try {
    await start();
  } catch (error) {
    if (!(error instanceof ConfigError)) throw error;
    process.stderr.write(`${error.message}\n`);
    process.exit(1);
  }
}
