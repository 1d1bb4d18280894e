import { type Account, deleteAccountRoute, signOutRoute } from '@photo-calorie/api-contract';
import type { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { type CallApi, createApiClient } from '../api/api-client.ts';
import { createAuthorizedApiClient } from '../api/authorized-api-client.ts';
import { retryOnce } from '../api/retry-once.ts';
import { getErrorCode } from '../app-error.ts';
import { openOutbox, type Outbox } from '../outbox/outbox.ts';
import type { SyncedCollection } from '../outbox/synced-collection.ts';
import type { Services } from '../services.ts';
import { type AccountStorage, createAccountStorage } from './account-storage.ts';
import { type Credentials, writeCredentials } from './credentials.ts';
import { openQueryCache, QUERY_CACHE_KEY } from './query-cache.ts';
import {
  ACCOUNT_KEY,
  ACCOUNT_QUERY_KEY,
  prepareAccountStorage,
  readStoredAccount,
  storeAccount,
} from './stored-account.ts';

interface Withdrawal {
  discardedWriteCount: number;
}

/** Everything that belongs to the signed-in account. */
export interface Session {
  id: string;
  callApi: CallApi;
  queryClient: QueryClient;
  outbox: Outbox;
  storage: AccountStorage;
  /** The account as it was stored when the session opened. */
  storedAccount: Account | null;
  /** Set if the session opened because a member with a profile withdrew the health consent. */
  withdrawal: Withdrawal | null;
  /** Stores an account that the API returned. A withdrawn health consent replaces the session. */
  saveAccount: (account: Account) => Promise<void>;
  /** Deletes the account's tokens, cache and outbox from the phone. */
  signOut: () => Promise<void>;
  /** Deletes the account on the server, then on the phone. */
  deleteAccount: () => Promise<void>;
}

interface SessionOptions {
  credentials: Credentials;
  collections: readonly SyncedCollection[];
  onEnded: () => void;
  onReplaced: (session: Session) => void;
}

export async function openSession(
  services: Services,
  options: SessionOptions,
  withdrawal: Withdrawal | null = null,
): Promise<Session> {
  const { collections, onEnded, onReplaced } = options;
  let { credentials } = options;
  const storage = createAccountStorage(services.storage, credentials.accountId);
  const storedAccount = await readStoredAccount(storage);
  let latestAccount = storedAccount;
  let mayHoldHealthData = storedAccount
    ? storedAccount.consents.health === true
    : (await storage.listKeys()).length > 0;
  let hasEnded = false;
  const queryCache = await openQueryCache(storage);

  function stopStoring(): void {
    hasEnded = true;
    queryCache.stopPersisting();
    storage.rejectWrites();
    services.deleteSharedFiles();
  }

  /** Removes the tokens and the stored values of `keys`, by default all of the account's. */
  async function endSession(keys?: string[]): Promise<void> {
    if (hasEnded) return;
    stopStoring();
    try {
      const removedKeys = keys ?? (await storage.listKeys());
      await Promise.all([services.tokenStore.deleteValue(), storage.removeItems(removedKeys)]);
    } finally {
      onEnded();
    }
  }

  const callAuthorizedApi = createAuthorizedApiClient(createApiClient(services), {
    initialTokens: credentials.tokens,
    storeTokens: async (tokens) => {
      credentials = { ...credentials, tokens };
      if (!hasEnded) await writeCredentials(services.tokenStore, credentials);
    },
    // The unsent writes and the chat have no other copy, so they wait for the next sign-in.
    onSessionExpired: () => void endSession([ACCOUNT_KEY, QUERY_CACHE_KEY]),
    onAccountDeleted: () => void endSession(),
  });

  const callApi: CallApi = (route, input, requestOptions) =>
    callAuthorizedApi(route, input, requestOptions).catch((error: unknown) => {
      // The consent was withdrawn on another device.
      if (getErrorCode(error) === 'healthConsentRequired') {
        void queryCache.queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
      }
      throw error;
    });

  const { getTime } = services;
  const outbox = await openOutbox({ storage, callApi, queryCache, collections, getTime });

  /** The new session shares no cache, outbox or screen with this one, which can no longer store. */
  async function replaceSession(account: Account): Promise<void> {
    stopStoring();
    const discardedWriteCount = outbox.getWrites().length;
    const newWithdrawal = latestAccount?.profile ? { discardedWriteCount } : null;
    try {
      await prepareAccountStorage(services.storage, account);
      onReplaced(await openSession(services, { ...options, credentials }, newWithdrawal));
    } catch {
      // The next start or sign-in clears the storage again.
      onEnded();
    }
  }

  async function saveAccount(account: Account): Promise<void> {
    if (hasEnded) return;
    if (mayHoldHealthData && account.consents.health === false) return replaceSession(account);

    latestAccount = account;
    mayHoldHealthData = account.consents.health === true;
    await storeAccount(storage, account);
  }

  async function signOut(): Promise<void> {
    // Signing out works offline too; the server's session then runs until it expires.
    callApi(signOutRoute, {}).catch(() => undefined);
    await endSession();
  }

  async function deleteAccount(): Promise<void> {
    await retryOnce(() => callApi(deleteAccountRoute, {})).catch((error: unknown) => {
      if (getErrorCode(error) !== 'accountDeleted') throw error;
    });
    await endSession();
  }

  return {
    id: services.createId(),
    callApi,
    queryClient: queryCache.queryClient,
    outbox,
    storage,
    storedAccount,
    withdrawal,
    saveAccount,
    signOut,
    deleteAccount,
  };
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession must be called inside SessionContext');
  return session;
}
