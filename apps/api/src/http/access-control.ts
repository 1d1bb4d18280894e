import { type AccountAccess, type Grant, idSchema } from '@photo-calorie/api-contract';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../database/database.ts';
import type { Dependencies } from '../dependencies.ts';
import type { User } from '../features/accounts/user-tables.ts';
import { createAuthenticator } from '../features/auth/authenticator.ts';
import { listLinkedClients } from '../features/coaches/coach-link-repository.ts';
import type { LinkedClient } from '../features/coaches/coach-tables.ts';
import { ApiError } from './api-error.ts';

export function assertAccess(user: User, access: AccountAccess): void {
  if (access === 'user') return;

  const requiredRole = access === 'coach' ? 'coach' : 'member';
  if (user.role !== requiredRole) {
    throw new ApiError('forbidden', `role must be ${requiredRole}, received ${user.role}`);
  }
  if ((access === 'consentingMember' || access === 'sharingMember') && !user.healthConsent) {
    throw new ApiError('healthConsentRequired', 'The health consent is not given');
  }
  if (access === 'sharingMember' && !user.coachSharingConsent) {
    throw new ApiError('forbidden', 'The coachSharing consent is not given');
  }
}

/** Every refusal is the same, so that it tells nothing about the member or whether one exists. */
async function authorizeClientRead(
  database: Database,
  coach: User,
  clientId: unknown,
  grant: Grant,
): Promise<LinkedClient> {
  assertAccess(coach, 'coach');
  const [client] = idSchema.allows(clientId)
    ? await listLinkedClients(database, { coachId: coach.id, userId: clientId })
    : [];
  if (!client?.grants.includes(grant)) {
    throw new ApiError('forbidden', `clientId names no client who has granted ${grant}`);
  }
  return client;
}

/** Checks each route's declared access before its body is read. An undeclared route is denied. */
export function registerAccessControl(app: FastifyInstance, dependencies: Dependencies): void {
  const authenticateCaller = createAuthenticator(dependencies);
  app.decorateRequest('caller', null);
  app.decorateRequest('client', null);

  app.addHook<{ Params: { clientId?: string } }>('preParsing', async (request) => {
    const access = request.routeOptions.config.route?.access;
    if (access === 'public' || request.is404) return;
    if (!access) throw new ApiError('forbidden', 'The route declares no access rule');

    const accessToken = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    request.caller = await authenticateCaller(accessToken);
    if (typeof access === 'string') {
      assertAccess(request.caller, access);
      return;
    }
    request.client = await authorizeClientRead(
      dependencies.database,
      request.caller,
      request.params.clientId,
      access.grant,
    );
  });
}
