import {
  type Client,
  createInviteRoute,
  listClientsRoute,
  listCoachLinksRoute,
  redeemInviteRoute,
  removeClientRoute,
  revokeCoachLinkRoute,
  setGrantRoute,
} from '@photo-calorie/api-contract';
import { getCalendarDate } from '@photo-calorie/domain';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../../dependencies.ts';
import { registerRoute } from '../../http/register-route.ts';
import { registerClientDataRoutes } from './client-data-routes.ts';
import { listLinkedClients, revokeLinks } from './coach-link-repository.ts';
import { createInvite, getCoachLinks, redeemInvite, setGrant } from './coach-link-service.ts';
import type { LinkedClient } from './coach-tables.ts';

function toClient({ id, displayName, timeZone, grants }: LinkedClient, now: Date): Client {
  return { id, displayName, grants, today: getCalendarDate(now, timeZone) };
}

export function registerCoachRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  const { database, clock } = dependencies;

  registerRoute(app, listCoachLinksRoute, ({ caller }) =>
    getCoachLinks(database, caller.id, clock.getTime()),
  );

  registerRoute(app, createInviteRoute, async ({ caller, params }) => {
    await createInvite(dependencies, { userId: caller.id, id: params.id });
    return getCoachLinks(database, caller.id, clock.getTime());
  });

  registerRoute(app, setGrantRoute, ({ caller, params, body }) =>
    setGrant(database, { userId: caller.id, id: params.id }, params.grant, body),
  );

  registerRoute(app, revokeCoachLinkRoute, async ({ caller, params }) => {
    await revokeLinks(database, { userId: caller.id, id: params.id });
    return getCoachLinks(database, caller.id, clock.getTime());
  });

  registerRoute(app, listClientsRoute, async ({ caller }) => {
    const clients = await listLinkedClients(database, { coachId: caller.id });
    return { clients: clients.map((client) => toClient(client, clock.getTime())) };
  });

  registerRoute(app, redeemInviteRoute, async ({ caller, body, ip }) =>
    toClient(await redeemInvite(dependencies, caller, { ...body, ip }), clock.getTime()),
  );

  registerRoute(app, removeClientRoute, ({ caller, params }) =>
    revokeLinks(database, { userId: params.clientId, coachId: caller.id }),
  );

  registerClientDataRoutes(app, dependencies);
}
