import { onlineManager } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import type { CallApi } from '../api/api-client.ts';
import type { AccountStorage } from '../session/account-storage.ts';
import type { QueryCache } from '../session/query-cache.ts';
import { openOutboxStore, type OutboxStore, type OutboxWrite } from './outbox-store.ts';
import { sendWrites } from './send-writes.ts';
import type { RecordChange, SyncedCollection, SyncedRecord } from './synced-collection.ts';

/** Offline writes. A method that resolves has stored its write; sending follows in the background. */
export interface Outbox extends Pick<OutboxStore, 'getWrites' | 'subscribe'> {
  /** Creates or replaces records, and advances their `updatedAt`. */
  saveRecords: <Value extends SyncedRecord>(
    collection: SyncedCollection<Value>,
    records: readonly Value[],
  ) => Promise<void>;
  /** Deletion is final; to undo it, save the record under a new id. */
  deleteRecords: (collection: SyncedCollection, ids: readonly string[]) => Promise<void>;
  retryWrite: (write: OutboxWrite) => Promise<void>;
  discardWrite: (write: OutboxWrite) => Promise<void>;
  /** Tries each pending write once. It never rejects: a write that was not sent stays queued. */
  syncWrites: () => Promise<void>;
}

interface OutboxOptions {
  storage: AccountStorage;
  callApi: CallApi;
  queryCache: QueryCache;
  collections: readonly SyncedCollection[];
  getTime: () => Date;
}

export async function openOutbox({
  storage,
  callApi,
  queryCache,
  collections,
  getTime,
}: OutboxOptions): Promise<Outbox> {
  const store = await openOutboxStore(storage);
  const syncMutex = new Mutex();
  const lastUpdatedAtMsById = new Map<string, number>();

  /**
   * An edit must win over the version that it edits, even if another phone's clock ran ahead, and
   * over this phone's earlier edits, even if it starts from an older version, as undoing does.
   */
  function advanceUpdatedAt<Value extends SyncedRecord>(record: Value): Value {
    const updatedAtMs = Math.max(
      getTime().getTime(),
      Date.parse(record.updatedAt) + 1,
      (lastUpdatedAtMsById.get(record.id) ?? 0) + 1,
    );
    lastUpdatedAtMsById.set(record.id, updatedAtMs);
    return { ...record, updatedAt: new Date(updatedAtMs).toISOString() };
  }

  async function syncWrites(): Promise<void> {
    if (!onlineManager.isOnline()) return;
    await syncMutex.runExclusive(() =>
      Promise.allSettled(
        collections.map((collection) => sendWrites({ store, callApi, queryCache }, collection)),
      ),
    );
  }

  async function queueChanges(collectionName: string, changes: RecordChange[]): Promise<void> {
    await store.putWrites(
      changes.map((change) => ({ ...change, collectionName, rejection: null })),
    );
    void syncWrites();
  }

  return {
    getWrites: store.getWrites,
    subscribe: store.subscribe,
    syncWrites,
    saveRecords: ({ name }, records) =>
      queueChanges(
        name,
        records.map((record) => ({ id: record.id, record: advanceUpdatedAt(record) })),
      ),
    deleteRecords: ({ name }, ids) =>
      queueChanges(
        name,
        ids.map((id) => ({ id, record: null })),
      ),
    retryWrite: async (write) => {
      await store.setRejection(write, null);
      void syncWrites();
    },
    discardWrite: (write) => store.removeWrites([write]),
  };
}
