import type { ModelConfig } from '../src/adapters/vision-model/openai-completion-client.ts';
import { configSchema, loadEnvironment, parseConfig } from '../src/config.ts';
import { DEFAULT_SERVER_URL } from './postgres-server.ts';

/** A model on a laptop is far slower than one on the operator's GPU. */
export const DEV_MODEL_TIMEOUT_MS = 120_000;

const devConfigSchema = configSchema
  .pick(
    'PORT',
    'DATABASE_URL',
    'VISION_MODEL_NAME',
    'VISION_MODEL_API_KEY',
    'VISION_MODEL_EXTRA_BODY',
    'VISION_MODEL_CONCURRENCY',
  )
  .merge(configSchema.pick('VISION_MODEL_URL').partial());

export interface DevConfig {
  port: number;
  /** Any database on the server on which dev tools and tests create their own. */
  serverUrl: string;
  /** Null unless `VISION_MODEL_URL` is set. */
  model: ModelConfig | null;
}

export function loadDevConfig(): DevConfig {
  const defaults = { DATABASE_URL: DEFAULT_SERVER_URL, VISION_MODEL_NAME: 'default' };
  const config = parseConfig(devConfigSchema, { ...defaults, ...loadEnvironment() });
  const { VISION_MODEL_URL } = config;
  return {
    port: config.PORT,
    serverUrl: config.DATABASE_URL,
    model: VISION_MODEL_URL ? { ...config, VISION_MODEL_URL } : null,
  };
}
