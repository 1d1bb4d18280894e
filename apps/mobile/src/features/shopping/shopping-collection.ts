import {
  type ShoppingItem,
  type ShoppingList,
  updateShoppingListRoute,
} from '@photo-calorie/api-contract';
import type { CallApi } from '../../services/api/api-client.ts';
import {
  applyChanges,
  type RecordChange,
  type SyncedCollection,
} from '../../services/outbox/synced-collection.ts';

export const SHOPPING_LIST_QUERY_KEY = ['shoppingList'];

function sendChanges(
  callApi: CallApi,
  changes: readonly RecordChange<ShoppingItem>[],
): Promise<void> {
  const savedItems = changes.flatMap(({ record }) => record ?? []);
  const deletedIds = changes.filter(({ record }) => !record).map(({ id }) => id);
  return callApi(updateShoppingListRoute, { body: { savedItems, deletedIds } });
}

export const shoppingCollection: SyncedCollection<ShoppingItem> = {
  name: 'shopping',
  queryKeys: [SHOPPING_LIST_QUERY_KEY],
  sendChange: (callApi, change) => sendChanges(callApi, [change]),
  sendChanges,

  // Items can be added before the list was ever loaded, and must stay visible offline.
  updateCache(queryClient, changes) {
    queryClient.setQueryData<ShoppingList>(SHOPPING_LIST_QUERY_KEY, (list) => ({
      items: applyChanges(list?.items ?? [], changes),
    }));
  },
};
