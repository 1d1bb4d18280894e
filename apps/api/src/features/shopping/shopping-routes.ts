import { getShoppingListRoute, updateShoppingListRoute } from '@photo-calorie/api-contract';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../../dependencies.ts';
import { registerRoute } from '../../http/register-route.ts';
import { listShoppingItems, updateShoppingList } from './shopping-repository.ts';

export function registerShoppingRoutes(app: FastifyInstance, { database }: Dependencies): void {
  registerRoute(app, getShoppingListRoute, async ({ caller }) => ({
    items: await listShoppingItems(database, caller.id),
  }));

  registerRoute(app, updateShoppingListRoute, ({ caller, body }) =>
    updateShoppingList(database, caller.id, body),
  );
}
