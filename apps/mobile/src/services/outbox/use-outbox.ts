import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useSession } from '../session/session.ts';
import type { OutboxWrite } from './outbox-store.ts';
import type { Outbox } from './outbox.ts';
import type { SyncedCollection, SyncedRecord } from './synced-collection.ts';

const RETRY_INTERVAL_MS = 30_000;

/** Returns a collection's unsent writes, which a screen applies on top of its cached records. */
export function useOutboxWrites<Value extends SyncedRecord>(
  collection: SyncedCollection<Value>,
): OutboxWrite<Value>[] {
  const { outbox } = useSession();
  const writes = useSyncExternalStore(outbox.subscribe, outbox.getWrites);
  return useMemo(
    () =>
      writes.filter(
        (write): write is OutboxWrite<Value> => write.collectionName === collection.name,
      ),
    [writes, collection],
  );
}

/** Syncs at start, on reconnect, on returning to the foreground, and periodically. */
export function useOutboxSync(outbox: Outbox): void {
  useEffect(() => {
    const startSync = (): void => void outbox.syncWrites();
    const unsubscribeFromOnline = onlineManager.subscribe(startSync);
    const unsubscribeFromFocus = focusManager.subscribe(startSync);
    const retryTimer = setInterval(startSync, RETRY_INTERVAL_MS);
    startSync();

    return () => {
      unsubscribeFromOnline();
      unsubscribeFromFocus();
      clearInterval(retryTimer);
    };
  }, [outbox]);
}
