import type { ErrorCode } from '@photo-calorie/api-contract';
import type { CallApi } from '../api/api-client.ts';
import { getErrorCode } from '../app-error.ts';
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

  const acceptedWrites: OutboxWrite[] = [];
  for (const write of pendingWrites) {
    try {
      await collection.sendChange(callApi, write);
      acceptedWrites.push(write);
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (errorCode === 'networkError' || errorCode === 'unauthenticated') break;

      const rejection = REJECTION_CODES.find((code) => code === errorCode);
      if (rejection) await store.setRejection(write, rejection);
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
  // A response that is still under way predates the writes and would undo them in the cache.
  await Promise.all(
    collection.queryKeys.map((queryKey) => queryClient.cancelQueries({ queryKey })),
  );
  collection.updateCache(queryClient, acceptedWrites);
  await Promise.all(
    collection.queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })),
  );
  await persistCache();
  await context.store.removeWrites(acceptedWrites);
}
