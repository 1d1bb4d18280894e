import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { CallApi } from '../api/api-client.ts';

export interface SyncedRecord {
  id: string;
  updatedAt: string;
}

/** The newest local state of one record; `record` is null for a deletion. */
export interface RecordChange<Value extends SyncedRecord = SyncedRecord> {
  id: string;
  record: Value | null;
}

/** Tells the outbox how one kind of record reaches the API and the query cache. */
export interface SyncedCollection<Value extends SyncedRecord = SyncedRecord> {
  /** Part of the storage key; it never changes. */
  name: string;
  /** The prefixes of the queries that a change makes stale. */
  queryKeys: readonly QueryKey[];
  /** The prefixes of the queries that only some changes make stale. */
  listFurtherQueryKeys?(change: RecordChange<Value>): readonly QueryKey[];
  /** Must be idempotent: a change is sent again when its response is lost. */
  sendChange(callApi: CallApi, change: RecordChange<Value>): Promise<void>;
  /** Sends several changes in one request, which the API applies all or none. */
  sendChanges?(callApi: CallApi, changes: readonly RecordChange<Value>[]): Promise<void>;
  /** Writes accepted changes into the cached responses, which may not be refetched for a while. */
  updateCache(queryClient: QueryClient, changes: readonly RecordChange<Value>[]): void;
}

/**
 * Returns `records` with the changes applied: edits in place, new records at the end.
 * A record whose deletion was rejected stays, so that its row can show the reason.
 */
export function applyChanges<Value extends SyncedRecord>(
  records: readonly Value[],
  changes: readonly (RecordChange<Value> & { rejection?: string | null })[],
): Value[] {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  for (const { id, record, rejection } of changes) {
    if (record) recordsById.set(id, record);
    else if (!rejection) recordsById.delete(id);
  }
  return [...recordsById.values()];
}
