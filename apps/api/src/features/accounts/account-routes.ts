import { getAccountRoute, updateAccountRoute } from '@photo-calorie/api-contract';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../../dependencies.ts';
import { registerRoute } from '../../http/register-route.ts';
import { getAccount } from './account-service.ts';
import { updateUser } from './user-repository.ts';

export function registerAccountRoutes(
  app: FastifyInstance,
  { database, clock }: Dependencies,
): void {
  registerRoute(app, getAccountRoute, ({ caller }) =>
    getAccount(database, caller, clock.getTime()),
  );

  registerRoute(app, updateAccountRoute, async ({ caller, body }) =>
    getAccount(database, await updateUser(database, caller, body), clock.getTime()),
  );
}
