import { shoppingLineSchema } from '@photo-calorie/domain';
import { type } from 'arktype';
import { idSchema, type Route, timestampSchema } from './route.ts';

/** Two planned weeks with room to spare. A full list still fits the phone's persisted cache. */
export const MAX_SHOPPING_ITEM_COUNT = 700;

const shoppingItemSchema = shoppingLineSchema.merge({ id: idSchema, updatedAt: timestampSchema });
const shoppingListSchema = type({ items: shoppingItemSchema.array() });

export type ShoppingItem = typeof shoppingItemSchema.infer;
export type ShoppingList = typeof shoppingListSchema.infer;

export const getShoppingListRoute = {
  method: 'GET',
  path: '/v1/shopping-list',
  summary: 'Read the unmerged items of the shopping list, in the order of their creation',
  access: 'consentingMember',
  response: shoppingListSchema,
} satisfies Route;

export const updateShoppingListRoute = {
  method: 'PATCH',
  path: '/v1/shopping-list',
  summary:
    'Save and delete items, all or none; the later version of an item wins, and a deleted id cannot be used again',
  access: 'consentingMember',
  body: type({
    savedItems: shoppingItemSchema.array().atMostLength(MAX_SHOPPING_ITEM_COUNT),
    deletedIds: idSchema.array().atMostLength(MAX_SHOPPING_ITEM_COUNT),
  }),
} satisfies Route;
