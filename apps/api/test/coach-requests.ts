import { randomUUID } from 'node:crypto';
import {
  createInviteRoute,
  listClientsRoute,
  redeemInviteRoute,
  revokeCoachLinkRoute,
  setGrantRoute,
  updateAccountRoute,
} from '@photo-calorie/api-contract';

export async function createSharingMember(api, { displayName = 'Test Member', ...overrides } = {}) {
  const consents = { health: true, coachSharing: true };
  const member = await api.createMember({ consents, ...overrides });
  await api.callRouteAs(member, updateAccountRoute, { body: { displayName } });
  return member;
}

export async function createCoach(api, displayName = 'Test Coach') {
  const coach = await api.createUser({ role: 'coach' });
  await api.callRouteAs(coach, updateAccountRoute, { body: { displayName } });
  return coach;
}

export async function createInvite(api, member, id = randomUUID()) {
  const { body } = await api.callRouteAs(member, createInviteRoute, { params: { id } });
  return body.invites.find((invite) => invite.id === id);
}

export function redeemInvite(api, coach, text) {
  return api.callRouteAs(coach, redeemInviteRoute, { body: { text } });
}

export function setGrant(api, { member, id }, grant, state) {
  return api.callRouteAs(member, setGrantRoute, { params: { id, grant }, body: state });
}

export function revokeLink(api, { member, id }) {
  return api.callRouteAs(member, revokeCoachLinkRoute, { params: { id } });
}

export async function listClients(api, coach) {
  return (await api.callRouteAs(coach, listClientsRoute, {})).body.clients;
}

/** Links a new coach to `member`, and returns the link as `{ id, member, coach }`. */
export async function linkCoach(api, member, grants = []) {
  const coach = await createCoach(api);
  const { id, code } = await createInvite(api, member);
  const { status, body } = await redeemInvite(api, coach, code);
  if (status !== 200) throw new Error(`Redeeming invite ${id} failed: ${body.message}`);

  const link = { id, member, coach };
  for (const grant of grants) await setGrant(api, link, grant, { isGranted: true, version: 1 });
  return link;
}
