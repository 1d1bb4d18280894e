import {
  getShoppingListRoute,
  MAX_SHOPPING_ITEM_COUNT,
  type ShoppingItem,
  type ShoppingList,
} from '@photo-calorie/api-contract';
import {
  createProductResolver,
  mergeShoppingLines,
  type ShoppingEntry,
  type ShoppingLine,
} from '@photo-calorie/domain';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useErrorToast } from '../../i18n/use-error-message.ts';
import { AppError, getErrorCode } from '../../services/app-error.ts';
import { applyChanges } from '../../services/outbox/synced-collection.ts';
import { useOutboxWrites } from '../../services/outbox/use-outbox.ts';
import { useServices } from '../../services/services.ts';
import { useSession } from '../../services/session/session.ts';
import { useAccount } from '../accounts/account-queries.ts';
import { useFoodCatalog } from '../foods/use-food-catalog.ts';
import { SHOPPING_LIST_QUERY_KEY, shoppingCollection } from './shopping-collection.ts';
import { useOpenListAction } from './use-open-list-action.tsx';

export type ListEntry = ShoppingEntry<ShoppingItem>;

interface ShoppingListState {
  /** Undefined while there is nothing to show. */
  entries: ListEntry[] | undefined;
  query: UseQueryResult<ShoppingList>;
}

function useShoppingListQuery(): UseQueryResult<ShoppingList> {
  const { callApi } = useSession();
  return useQuery({
    queryKey: SHOPPING_LIST_QUERY_KEY,
    queryFn: () => callApi(getShoppingListRoute, {}),
    meta: { isPersisted: true },
  });
}

/** The server's items with the unsent writes on top. */
export function useShoppingItems(): { items: ShoppingItem[]; query: UseQueryResult<ShoppingList> } {
  const query = useShoppingListQuery();
  const writes = useOutboxWrites(shoppingCollection);
  const items = useMemo(() => applyChanges(query.data?.items ?? [], writes), [query.data, writes]);
  return { items, query };
}

export function useShoppingList(): ShoppingListState {
  const { profile } = useAccount();
  const catalog = useFoodCatalog();
  const { items, query } = useShoppingItems();
  const resolveProduct = useMemo(
    () => catalog && createProductResolver(profile, catalog),
    [profile, catalog],
  );
  const entries = useMemo(() => {
    if (!resolveProduct || (!query.data && items.length === 0)) return undefined;
    return mergeShoppingLines(items, resolveProduct);
  }, [query.data, items, resolveProduct]);
  return { entries, query };
}

/**
 * Returns a stable function that stores lines on the phone. A line without an id becomes a new
 * item; it rejects with `limitReached` if the new items do not fit.
 */
export function useSaveShoppingLines(): (
  lines: readonly (ShoppingLine | ShoppingItem)[],
) => Promise<void> {
  const { outbox, queryClient } = useSession();
  const { createId, getTime } = useServices();
  // Loads the list for the limit, and for use offline even if its screen was never opened.
  useShoppingListQuery();

  return useCallback(
    async (lines) => {
      const list = queryClient.getQueryData<ShoppingList>(SHOPPING_LIST_QUERY_KEY);
      const writes = outbox
        .getWrites()
        .filter(({ collectionName }) => collectionName === shoppingCollection.name);
      const newItemCount = lines.filter((line) => !('id' in line)).length;
      const itemCount = applyChanges(list?.items ?? [], writes).length + newItemCount;
      if (newItemCount > 0 && itemCount > MAX_SHOPPING_ITEM_COUNT) {
        throw new AppError(
          'limitReached',
          `itemCount must be at most ${MAX_SHOPPING_ITEM_COUNT}, received ${itemCount}`,
        );
      }

      const updatedAt = getTime().toISOString();
      const items = lines.map((line) =>
        'id' in line ? line : { ...line, id: createId(), updatedAt },
      );
      await outbox.saveRecords(shoppingCollection, items);
    },
    [outbox, queryClient, createId, getTime],
  );
}

/** Adds lines from another screen, and shows the outcome in a toast. */
export function useAddToShoppingListMutation(): UseMutationResult<
  void,
  Error,
  readonly ShoppingLine[]
> {
  const { t } = useTranslation('shopping');
  const saveLines = useSaveShoppingLines();
  const showError = useErrorToast();
  const action = useOpenListAction();

  return useMutation({
    mutationFn: saveLines,
    onSuccess: () => void toast.success(t('added'), { action }),
    onError: (error) => {
      if (getErrorCode(error) === 'limitReached') toast.error(t('listFull'), { action });
      else showError(error);
    },
  });
}
