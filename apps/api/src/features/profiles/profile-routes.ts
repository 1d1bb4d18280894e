import { saveProfileRoute } from '@photo-calorie/api-contract';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../../dependencies.ts';
import { registerRoute } from '../../http/register-route.ts';
import { getAccount } from '../accounts/account-service.ts';
import { saveProfile } from './profile-service.ts';

export function registerProfileRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  registerRoute(app, saveProfileRoute, async ({ caller, body }) => {
    await saveProfile(dependencies, caller, body);
    return getAccount(dependencies, caller);
  });
}
