import { type ErrorCode, errorResponseSchema } from '@photo-calorie/api-contract';
import { type } from 'arktype';
import { Mutex } from 'async-mutex';
import { parseJson } from '../parse-json.ts';
import type { AccountStorage } from '../session/account-storage.ts';
import type { RecordChange, SyncedRecord } from './synced-collection.ts';

const KEY_PREFIX = 'outbox:';
const FORMAT_VERSION = 1;

export interface OutboxWrite<
  Value extends SyncedRecord = SyncedRecord,
> extends RecordChange<Value> {
  collectionName: string;
  /** Why the API refused the write. It stays until the user edits, retries or discards it. */
  rejection: ErrorCode | null;
}

interface QueuedWrite extends OutboxWrite {
  /** The position in the queue. A replacement keeps it, so that editing reorders no list. */
  sequence: number;
}

const errorCodeSchema = errorResponseSchema.get('code');

const storedWriteSchema = type({
  version: type.unit(FORMAT_VERSION),
  sequence: 'number',
  collectionName: 'string',
  id: 'string',
  record: type({ id: 'string', updatedAt: 'string' }).or('null'),
  // A code that this version does not know must not hide the write, so it is sent again.
  rejection: type('string | null').pipe((code) => (errorCodeSchema.allows(code) ? code : null)),
});

/** The unsent writes, one storage value each. Memory changes only after storage has. */
export interface OutboxStore {
  getWrites: () => readonly OutboxWrite[];
  subscribe: (listener: () => void) => () => void;
  /** Replaces earlier writes to the same records. */
  putWrites: (writes: readonly OutboxWrite[]) => Promise<void>;
  /** These two skip a write that was replaced meanwhile, so that the newer one is still sent. */
  removeWrites: (writes: readonly OutboxWrite[]) => Promise<void>;
  setRejection: (write: OutboxWrite, rejection: ErrorCode | null) => Promise<void>;
}

function getWriteKey({ collectionName, id }: OutboxWrite): string {
  return `${KEY_PREFIX}${collectionName}:${id}`;
}

async function readWrites(storage: AccountStorage): Promise<QueuedWrite[]> {
  const keys = await storage.listKeys();
  const values = await storage.getItems(keys.filter((key) => key.startsWith(KEY_PREFIX)));
  return values
    .flatMap((value) => parseJson(value, storedWriteSchema) ?? [])
    .sort((left, right) => left.sequence - right.sequence);
}

export async function openOutboxStore(storage: AccountStorage): Promise<OutboxStore> {
  const listeners = new Set<() => void>();
  const mutex = new Mutex();
  let writes: readonly QueuedWrite[] = await readWrites(storage);

  function publishWrites(newWrites: readonly QueuedWrite[]): void {
    writes = newWrites;
    for (const listener of listeners) listener();
  }

  async function storeWrites(newWrites: readonly OutboxWrite[]): Promise<void> {
    const writesByKey = new Map(writes.map((write) => [getWriteKey(write), write]));
    const nextSequence = (writes.at(-1)?.sequence ?? 0) + 1;
    const queuedWrites = newWrites.map((write, index) => ({
      ...write,
      version: FORMAT_VERSION,
      sequence: writesByKey.get(getWriteKey(write))?.sequence ?? nextSequence + index,
    }));
    await storage.setItems(
      queuedWrites.map((write) => [getWriteKey(write), JSON.stringify(write)]),
    );

    for (const write of queuedWrites) writesByKey.set(getWriteKey(write), write);
    publishWrites([...writesByKey.values()]);
  }

  return {
    getWrites: () => writes,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    putWrites: (newWrites) => mutex.runExclusive(() => storeWrites(newWrites)),
    removeWrites: (removedWrites) =>
      mutex.runExclusive(async () => {
        const removedSet = new Set(removedWrites);
        await storage.removeItems(writes.filter((write) => removedSet.has(write)).map(getWriteKey));
        publishWrites(writes.filter((write) => !removedSet.has(write)));
      }),
    setRejection: (write, rejection) =>
      mutex.runExclusive(async () => {
        if (writes.some((queuedWrite) => queuedWrite === write)) {
          await storeWrites([{ ...write, rejection }]);
        }
      }),
  };
}
