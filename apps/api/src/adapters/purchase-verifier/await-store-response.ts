import { ApiError } from '../../http/api-error.ts';
import type { StoreSubscription } from './purchase-verifier.ts';

/** Shorter than the app's request timeout, so that the app receives the error code. */
export const STORE_TIMEOUT_MS = 12_000;

/**
 * Limits all requests of one verification together, and reports a library's error as
 * `storeUnavailable`. Apple's client has no timeout, and Google's retries its access token request.
 */
export async function awaitStoreResponse(
  verification: Promise<StoreSubscription>,
): Promise<StoreSubscription> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new ApiError('storeUnavailable', `The store timed out after ${STORE_TIMEOUT_MS} ms`));
    }, STORE_TIMEOUT_MS);
  });

  try {
    return await Promise.race([verification, timeout]);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError('storeUnavailable', 'The request to the store failed', { cause: error });
  } finally {
    clearTimeout(timer);
  }
}
