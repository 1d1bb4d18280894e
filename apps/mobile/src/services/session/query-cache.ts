import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type Query, QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { getErrorCode } from '../app-error.ts';
import type { AccountStorage } from './account-storage.ts';

declare module '@tanstack/react-query' {
  interface Register {
    /** A query is available offline only if it sets `isPersisted`. */
    queryMeta: { isPersisted?: boolean };
  }
}

export const QUERY_CACHE_KEY = 'query-cache';

/** Change it when the shape of a persisted response changes. The outbox is not affected. */
const CACHE_VERSION = '1';

// Android cannot read back a value of more than about 2 MB; a character takes up to 3 bytes.
const MAX_CACHE_LENGTH = 600_000;

export interface QueryCache {
  queryClient: QueryClient;
  /** Writes the cache at once, without the usual delay. */
  persistCache: () => Promise<void>;
  stopPersisting: () => void;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30_000,
        // A garbage-collected query would also leave the persisted cache.
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < 1 && getErrorCode(error) === 'networkError',
      },
      // Offline writes go through the outbox; any other mutation fails at once instead of pausing.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Keeps the most recently updated queries that fit into one stored value. */
function serializeCache(client: PersistedClient): string {
  let totalLength = 0;
  const queries = [...client.clientState.queries]
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .filter((query) => {
      const queryLength = JSON.stringify(query).length;
      if (totalLength + queryLength > MAX_CACHE_LENGTH) return false;
      totalLength += queryLength;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

// The default would drop a query whose last refetch failed, although its data is still needed.
function shouldDehydrateQuery(query: Query): boolean {
  return query.meta?.isPersisted === true && query.state.data !== undefined;
}

/** Restores the account's read cache, so that the first screen renders before any request. */
export async function openQueryCache(storage: AccountStorage): Promise<QueryCache> {
  const queryClient = createQueryClient();
  const persisterOptions = { storage, key: QUERY_CACHE_KEY, serialize: serializeCache };
  const immediatePersister = createAsyncStoragePersister({ ...persisterOptions, throttleTime: 0 });
  const options = {
    queryClient,
    persister: createAsyncStoragePersister(persisterOptions),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery },
  };

  // On failure the library has discarded the unreadable cache, and the API has the same data.
  await persistQueryClientRestore(options).catch(() => undefined);
  await queryClient.invalidateQueries();

  return {
    queryClient,
    persistCache: () => persistQueryClientSave({ ...options, persister: immediatePersister }),
    stopPersisting: persistQueryClientSubscribe(options),
  };
}
