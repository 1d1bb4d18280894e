import { recordConsentsRoute } from '@photo-calorie/api-contract';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../../dependencies.ts';
import { registerRoute } from '../../http/register-route.ts';
import { getAccount } from '../accounts/account-service.ts';
import { recordConsents } from './consent-service.ts';

export function registerConsentRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  registerRoute(app, recordConsentsRoute, async ({ caller, body }) =>
    getAccount(dependencies, await recordConsents(dependencies, caller.id, body)),
  );
}
