import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { emailSchema } from '@photo-calorie/api-contract';
import { type Type, type } from 'arktype';
import ipaddr from 'ipaddr.js';

export const positiveIntegerSchema = type('string.integer.parse').to('number > 0');
export const listSchema = type('string').pipe((list) => list.split(/[\s,]+/).filter(Boolean));

function createUrlSchema(pattern: RegExp, description: string): Type<string> {
  return type('string').narrow(
    (url, context) => (pattern.test(url) && URL.canParse(url)) || context.mustBe(description),
  );
}

const webUrlSchema = createUrlSchema(/^https:\/\//, 'an https:// URL');
const flagSchema = type("'true' | 'false'").pipe((flag) => flag === 'true');
const addressListSchema = listSchema.narrow(
  (entries, context) =>
    entries.every((entry) => ipaddr.isValid(entry) || ipaddr.isValidCIDR(entry)) ||
    context.mustBe('a list of IP addresses or CIDR ranges'),
);

/** .env.example describes each setting. */
export const configSchema = type({
  PORT: type('string.integer.parse').to('0 <= number <= 65535').default('3000'),
  DATABASE_URL: createUrlSchema(/^postgres(ql)?:\/\//, 'a postgres:// URL'),
  TOKEN_SECRET: 'string >= 32',
  SMTP_URL: createUrlSchema(/^smtps?:\/\//, 'an smtp:// or smtps:// URL'),
  MAIL_FROM: type(/@/).describe('an e-mail address'),
  VISION_MODEL_URL: createUrlSchema(
    /^https?:\/\/[^@]+\/v1\/?$/,
    'an HTTP URL without credentials that ends in /v1',
  ),
  VISION_MODEL_NAME: 'string',
  VISION_MODEL_API_KEY: "string = 'none'",
  VISION_MODEL_EXTRA_BODY: type('string.json.parse').to('object').default('{}'),
  VISION_MODEL_CONCURRENCY: positiveIntegerSchema.default('32'),
  PHOTO_DIRECTORY: type('string').default(join(tmpdir(), 'photo-calorie-photos')),
  TRUSTED_PROXIES: addressListSchema.default(''),
  REQUESTS_PER_MINUTE: positiveIntegerSchema.default('1200'),
  REPORT_MAIL_TO: emailSchema,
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
