import type { Access } from '@photo-calorie/api-contract';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../dependencies.ts';
import type { User } from '../features/accounts/user-tables.ts';
import { authenticateCaller } from '../features/auth/session-service.ts';
import { ApiError } from './api-error.ts';

export function assertAccess(user: User, access: Exclude<Access, 'public'>): void {
  if (access === 'user') return;
  if (user.role !== 'member') {
    throw new ApiError('forbidden', `role must be member, received ${user.role}`);
  }
  if (access === 'consentingMember' && !user.healthConsent) {
    throw new ApiError('healthConsentRequired', 'The health consent is not given');
  }
}

/** Checks each route's declared access before its body is read. An undeclared route is denied. */
export function registerAccessControl(app: FastifyInstance, dependencies: Dependencies): void {
  app.decorateRequest('caller', null);

  app.addHook('preParsing', async (request) => {
    const access = request.routeOptions.config.route?.access;
    if (access === 'public' || request.is404) return;
    if (!access) throw new ApiError('forbidden', 'The route declares no access rule');

    const accessToken = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    request.caller = await authenticateCaller(dependencies, accessToken);
    assertAccess(request.caller, access);
  });
}
