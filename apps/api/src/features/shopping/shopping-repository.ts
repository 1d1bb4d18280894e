import { MAX_SHOPPING_ITEM_COUNT, type ShoppingItem } from '@photo-calorie/api-contract';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { ApiError } from '../../http/api-error.ts';
import { runWithHealthConsent } from '../consents/consent-lock.ts';

interface ShoppingChanges {
  savedItems: ShoppingItem[];
  deletedIds: string[];
}

export async function listShoppingItems(
  database: Database,
  userId: string,
): Promise<ShoppingItem[]> {
  const rows = await database
    .selectFrom('shoppingItems')
    .select('item')
    .where('userId', '=', userId)
    .where('item', 'is not', null)
    .orderBy('sequence')
    .execute();
  return rows.flatMap(({ item }) => item ?? []);
}

/** The later `updatedAt` wins. A tombstone's is null, so no version replaces it. */
async function upsertItems(
  database: Database,
  userId: string,
  items: ShoppingItem[],
): Promise<void> {
  await sql`
    INSERT INTO shopping_items AS stored (user_id, id, updated_at, item)
    SELECT ${userId}, id, updated_at, item
    FROM (
      SELECT DISTINCT ON (id)
        (item->>'id')::uuid AS id, (item->>'updatedAt')::timestamptz AS updated_at, item, index
      FROM jsonb_array_elements(${JSON.stringify(items)}) WITH ORDINALITY AS sent (item, index)
      ORDER BY id, updated_at DESC
    ) AS latest
    ORDER BY index
    ON CONFLICT (user_id, id) DO UPDATE
    SET updated_at = excluded.updated_at, item = excluded.item
    WHERE stored.updated_at < excluded.updated_at
  `.execute(database);
}

async function deleteItems(database: Database, userId: string, ids: string[]): Promise<void> {
  await sql`
    INSERT INTO shopping_items (user_id, id)
    SELECT DISTINCT ${userId}::uuid, unnest(${ids}::uuid[])
    ON CONFLICT (user_id, id) DO UPDATE SET updated_at = NULL, item = NULL
  `.execute(database);
}

async function countItems(database: Database, userId: string): Promise<number> {
  const { itemCount } = await database
    .selectFrom('shoppingItems')
    .select(sql<number>`count(*)::integer`.as('itemCount'))
    .where('userId', '=', userId)
    .where('item', 'is not', null)
    .executeTakeFirstOrThrow();
  return itemCount;
}

export function updateShoppingList(
  database: Database,
  userId: string,
  { savedItems, deletedIds }: ShoppingChanges,
): Promise<void> {
  return runWithHealthConsent(database, userId, async (transaction) => {
    if (deletedIds.length > 0) await deleteItems(transaction, userId, deletedIds);
    if (savedItems.length === 0) return;

    await upsertItems(transaction, userId, savedItems);
    if ((await countItems(transaction, userId)) > MAX_SHOPPING_ITEM_COUNT) {
      throw new ApiError(
        'limitReached',
        `A shopping list holds at most ${MAX_SHOPPING_ITEM_COUNT} items`,
      );
    }
  });
}
