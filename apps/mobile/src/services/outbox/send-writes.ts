import type { ErrorCode } from '@photo-calorie/api-contract';
import type { CallApi } from '../api/api-client.ts';
import { type AppErrorCode, getErrorCode } from '../app-error.ts';
import type { QueryCache } from '../session/query-cache.ts';
import type { OutboxStore, OutboxWrite } from './outbox-store.ts';
import type { SyncedCollection } from './synced-collection.ts';

/** Errors that repeating the same write cannot cure. After any other, the write is sent again. */
const REJECTION_CODES: readonly ErrorCode[] = [
  'invalidRequest',
  'forbidden',
  'healthConsentRequired',
  'notFound',
  'limitReached',
  'payloadTooLarge',
];

/** Errors that every further write would meet too. */
const OUTAGE_CODES: readonly AppErrorCode[] = [
  'networkError',
  'unauthenticated',
  'accountDeleted',
  'rateLimited',
  'databaseUnavailable',
];

interface SyncContext {
  store: OutboxStore;
  callApi: CallApi;
  queryCache: QueryCache;
}

/** Returns the writes that the API accepted. One failing write blocks no other. */
async function sendEachWrite(
  { store, callApi }: SyncContext,
  collection: SyncedCollection,
): Promise<OutboxWrite[]> {
  const pendingWrites = store
    .getWrites()
    .filter((write) => write.collectionName === collection.name && !write.rejection);

  if (collection.sendChanges && pendingWrites.length > 1) {
    try {
      await collection.sendChanges(callApi, pendingWrites);
      return pendingWrites;
    } catch (error) {
      // After any other error, sending the writes singly finds those that the API refuses.
      if (OUTAGE_CODES.includes(getErrorCode(error))) return [];
    }
  }

  const acceptedWrites: OutboxWrite[] = [];
  for (const write of pendingWrites) {
    try {
      await collection.sendChange(callApi, write);
      acceptedWrites.push(write);
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (OUTAGE_CODES.includes(errorCode)) break;

      const rejection = REJECTION_CODES.find((code) => code === errorCode);
      // With full storage the write stays pending, and the next sync gets the rejection again.
      if (rejection) await store.setRejection(write, rejection).catch(() => undefined);
    }
  }
  return acceptedWrites;
}

/**
 * Sends a collection's writes. An accepted write leaves the outbox only after it is in the
 * persisted cache, so that it stays visible even if the app is killed and restarts offline.
 */
export async function sendWrites(
  context: SyncContext,
  collection: SyncedCollection,
): Promise<void> {
  const acceptedWrites = await sendEachWrite(context, collection);
  if (acceptedWrites.length === 0) return;

  const { queryClient, persistCache } = context.queryCache;
  const furtherKeys = acceptedWrites.flatMap(
    (write) => collection.listFurtherQueryKeys?.(write) ?? [],
  );
  const queryKeys = [...collection.queryKeys, ...new Set(furtherKeys)];
  // A response that is still under way predates the writes and would undo them in the cache.
  await Promise.all(queryKeys.map((queryKey) => queryClient.cancelQueries({ queryKey })));
  collection.updateCache(queryClient, acceptedWrites);
  // Not awaited: a refetch pauses while the phone is offline, and would block every later sync.
  for (const queryKey of queryKeys) void queryClient.invalidateQueries({ queryKey });
  await persistCache();
  await context.store.removeWrites(acceptedWrites);
}
