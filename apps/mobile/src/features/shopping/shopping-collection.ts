import type { SyncedCollection } from '../../services/outbox/synced-collection.ts';

export const shoppingCollection: SyncedCollection = {
  name: 'shopping',
  queryKeys: [],
  sendChange: () => Promise.resolve(),
  updateCache: () => undefined,
};
