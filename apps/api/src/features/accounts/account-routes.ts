import { getAccountRoute, updateAccountRoute } from '@photo-calorie/api-contract';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../../dependencies.ts';
import { registerRoute } from '../../http/register-route.ts';
import { getAccount } from './account-service.ts';
import { updateUser } from './user-repository.ts';

export function registerAccountRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  registerRoute(app, getAccountRoute, ({ caller }) => getAccount(dependencies, caller));

  registerRoute(app, updateAccountRoute, async ({ caller, body }) =>
    getAccount(dependencies, await updateUser(dependencies.database, caller, body)),
  );
}
