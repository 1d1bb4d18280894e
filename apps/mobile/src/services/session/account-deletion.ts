import { deleteAccountRoute } from '@photo-calorie/api-contract';
import type { CallApi } from '../api/api-client.ts';
import { getErrorCode } from '../app-error.ts';
import type { AccountStorage } from './account-storage.ts';

const REQUEST_KEY = 'deletion-requested';

/**
 * To the app, a deleted account looks like an expired session. The stored request tells them apart
 * if the response is lost, also after a restart.
 */
interface AccountDeletion {
  isRequested: () => boolean;
  sendRequest: (callApi: CallApi) => Promise<void>;
  /** Call it when the API has shown that the account still exists. */
  clearFailedRequest: () => Promise<void>;
}

async function deleteWithRetry(callApi: CallApi): Promise<void> {
  try {
    await callApi(deleteAccountRoute, {});
  } catch (error) {
    if (getErrorCode(error) !== 'networkError') throw error;
    await callApi(deleteAccountRoute, {}).catch((retryError: unknown) => {
      // If the first request arrived, it has ended the session.
      if (getErrorCode(retryError) !== 'unauthenticated') throw retryError;
    });
  }
}

export async function openAccountDeletion(storage: AccountStorage): Promise<AccountDeletion> {
  let status: 'none' | 'sending' | 'sent' = (await storage.getItem(REQUEST_KEY)) ? 'sent' : 'none';

  async function sendRequest(callApi: CallApi): Promise<void> {
    status = 'sending';
    // Full storage must not prevent a deletion.
    await storage.setItem(REQUEST_KEY, 'true').catch(() => undefined);
    try {
      await deleteWithRetry(callApi);
    } finally {
      status = 'sent';
    }
  }

  async function clearFailedRequest(): Promise<void> {
    if (status !== 'sent') return;
    status = 'none';
    await storage.removeItem(REQUEST_KEY);
  }

  return { isRequested: () => status !== 'none', sendRequest, clearFailedRequest };
}
