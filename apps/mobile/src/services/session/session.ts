import { type Account, signOutRoute } from '@photo-calorie/api-contract';
import type { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { type CallApi, createApiClient } from '../api/api-client.ts';
import { createAuthorizedApiClient } from '../api/authorized-api-client.ts';
import { isOutboxKey } from '../outbox/outbox-store.ts';
import { openOutbox, type Outbox } from '../outbox/outbox.ts';
import type { SyncedCollection } from '../outbox/synced-collection.ts';
import type { Services } from '../services.ts';
import { type AccountStorage, createAccountStorage } from './account-storage.ts';
import { type Credentials, writeCredentials } from './credentials.ts';
import { openQueryCache } from './query-cache.ts';
import { readStoredAccount } from './stored-account.ts';

/** Everything that belongs to the signed-in account. */
export interface Session {
  callApi: CallApi;
  queryClient: QueryClient;
  outbox: Outbox;
  storage: AccountStorage;
  /** The account as it was stored when the session opened. */
  storedAccount: Account | null;
  /** Deletes the account's tokens, cache and outbox from the phone. */
  signOut: () => Promise<void>;
}

interface SessionOptions {
  credentials: Credentials;
  collections: readonly SyncedCollection[];
  onEnded: () => void;
}

export async function openSession(
  services: Services,
  { credentials, collections, onEnded }: SessionOptions,
): Promise<Session> {
  const { accountId } = credentials;
  const storage = createAccountStorage(services.storage, accountId);
  const queryCache = await openQueryCache(storage);
  let hasEnded = false;

  async function endSession({ keepsOutbox }: { keepsOutbox: boolean }): Promise<void> {
    if (hasEnded) return;
    hasEnded = true;
    queryCache.stopPersisting();
    storage.rejectWrites();
    try {
      await services.tokenStore.deleteValue();
      const keys = await storage.listKeys();
      await storage.removeItems(keepsOutbox ? keys.filter((key) => !isOutboxKey(key)) : keys);
    } finally {
      onEnded();
    }
  }

  const callApi = createAuthorizedApiClient(createApiClient(services), {
    initialTokens: credentials.tokens,
    storeTokens: async (tokens) => {
      if (!hasEnded) await writeCredentials(services.tokenStore, { accountId, tokens });
    },
    // The unsent writes wait for the next sign-in to the same account.
    onSessionExpired: () => void endSession({ keepsOutbox: true }),
  });

  async function signOut(): Promise<void> {
    // Signing out works offline too; the server's session then runs until it expires.
    callApi(signOutRoute, {}).catch(() => undefined);
    await endSession({ keepsOutbox: false });
  }

  return {
    callApi,
    queryClient: queryCache.queryClient,
    outbox: await openOutbox({
      storage,
      callApi,
      queryCache,
      collections,
      getTime: services.getTime,
    }),
    storage,
    storedAccount: await readStoredAccount(storage),
    signOut,
  };
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession must be called inside SessionContext');
  return session;
}
