import type { FastifyInstance } from 'fastify';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Dependencies } from '../dependencies.ts';
import { hashText } from '../features/auth/signing-keys.ts';
import { ApiError } from './api-error.ts';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

// The counters live in PostgreSQL, so a limiter holds no state and all processes share the limit.
function createLimiter({ pool }: Dependencies, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  });
}

async function consumePoint(
  limiter: RateLimiterMemory | RateLimiterPostgres,
  limit: RateLimit,
  key: string,
): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    const retrySeconds = Math.ceil(error.msBeforeNext / 1000);
    throw new ApiError(
      'rateLimited',
      `${limit.name} allows ${limit.maxCount} in ${limit.windowSeconds} s; retry in ${retrySeconds} s`,
    );
  }
}

/** Counts one use by `subject`, such as an address or a user id, which is stored only as a hash. */
export function consumeRateLimit(
  dependencies: Dependencies,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const key = hashText(dependencies.signingKeys, subject);
  return consumePoint(createLimiter(dependencies, limit), limit, key);
}

/**
 * Limits the requests of each user, and on public routes of each IP address. Each process counts
 * in its own memory, which costs no query. Register it after access control, which sets `caller`.
 */
export function registerRequestRateLimit(app: FastifyInstance, { settings }: Dependencies): void {
  const limit = { name: 'requests', maxCount: settings.requestsPerMinute, windowSeconds: 60 };
  const limiter = new RateLimiterMemory({ points: limit.maxCount, duration: limit.windowSeconds });

  app.addHook('preParsing', async (request) => {
    await consumePoint(limiter, limit, request.caller?.id ?? request.ip);
  });
}

export async function resetRateLimit(
  dependencies: Dependencies,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await createLimiter(dependencies, limit).delete(hashText(dependencies.signingKeys, subject));
}

/** One limit covers every feature that calls the model. */
export function consumeModelCall(dependencies: Dependencies, userId: string): Promise<void> {
  const maxCount = dependencies.settings.modelCallsPerUserPerHour;
  return consumeRateLimit(
    dependencies,
    { name: 'modelCalls', maxCount, windowSeconds: 3600 },
    userId,
  );
}

export async function deleteExpiredRateLimits({ database }: Dependencies): Promise<void> {
  // The limiter writes system time, not the injected clock's.
  await database.deleteFrom('rateLimits').where('expire', '<', Date.now()).execute();
}
