import { randomUUID } from 'node:crypto';
import {
  createInviteRoute,
  listCoachLinksRoute,
  recordConsentsRoute,
  removeClientRoute,
} from '@photo-calorie/api-contract';
import { describe, expect } from 'vitest';
import {
  createCoach,
  createInvite,
  createSharingMember,
  linkCoach,
  listClients,
  redeemInvite,
  revokeLink,
  setGrant,
} from '../../../test/coach-requests.ts';
import { it as baseIt } from '../../../test/fixtures.ts';

const it = baseIt.extend({
  member: async ({ api }, provide) => provide(await createSharingMember(api)),
  coach: async ({ api }, provide) => provide(await createCoach(api)),
  invite: async ({ api, member }, provide) => provide(await createInvite(api, member)),
});

async function getCoachLinks(api, member) {
  return (await api.callRoute(member, listCoachLinksRoute)).body;
}

function requestInvite(api, member) {
  return api.callRoute(member, createInviteRoute, { params: { id: randomUUID() } });
}

function recordConsents(api, member, decisions) {
  const body = { decisions, textVersion: '1', language: 'en' };
  return api.callRoute(member, recordConsentsRoute, { body });
}

async function guessCodes(api, coach, guessCount) {
  for (let index = 0; index < guessCount; index += 1) await redeemInvite(api, coach, 'wrong');
}

describe('an invite', () => {
  it('links the coach without any grant', async ({ api, member, coach, invite }) => {
    await redeemInvite(api, coach, invite.code);

    expect(await listClients(api, coach)).toEqual([
      { id: member.account.id, displayName: 'Test Member', today: '2027-07-10', grants: [] },
    ]);
  });

  it('shows the member who redeemed it', async ({ api, member, coach, invite }) => {
    await redeemInvite(api, coach, invite.code);

    expect(await getCoachLinks(api, member)).toMatchObject({
      invites: [],
      links: [{ coach: { displayName: 'Test Coach', email: coach.account.email } }],
    });
  });

  it('is created once for a repeated request', async ({ api, member, invite }) => {
    await createInvite(api, member, invite.id);

    expect((await getCoachLinks(api, member)).invites).toEqual([invite]);
  });

  it('admits one of two simultaneous coaches', async ({ api, coach, invite }) => {
    const coaches = [coach, await createCoach(api)];

    const responses = await Promise.all(
      coaches.map((user) => redeemInvite(api, user, invite.code)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
  });

  it("accepts its coach's repeated request", async ({ api, coach, invite }) => {
    await redeemInvite(api, coach, invite.code);

    expect((await redeemInvite(api, coach, invite.code)).status).toBe(200);
  });

  it('does not restore a revoked link', async ({ api, member, coach, invite }) => {
    await redeemInvite(api, coach, invite.code);
    await revokeLink(api, { member, id: invite.id });

    expect((await redeemInvite(api, coach, invite.code)).body.code).toBe('invalidInvite');
  });

  it("keeps a linked coach's grants", async ({ api, member, invite }) => {
    const { coach } = await linkCoach(api, member, ['labs']);

    await redeemInvite(api, coach, invite.code);

    expect(await listClients(api, coach)).toMatchObject([{ grants: ['labs'] }]);
  });

  it.for([
    ['2027-07-17T09:59:59.000Z', 200],
    ['2027-07-17T10:00:00.000Z', 422],
  ])('redeemed at %s gives %i', async ([time, expectedStatus], { api, coach, invite }) => {
    api.setClock(time);

    expect((await redeemInvite(api, coach, invite.code)).status).toBe(expectedStatus);
  });

  it("needs the member's name", async ({ api }) => {
    const member = await createSharingMember(api, { displayName: ' ' });

    expect((await requestInvite(api, member)).body.code).toBe('invalidRequest');
  });

  it("needs the coach's name", async ({ api, invite }) => {
    const coach = await createCoach(api, '');

    expect((await redeemInvite(api, coach, invite.code)).body.code).toBe('invalidRequest');
  });

  it('is refused beyond ten open ones', async ({ api, member }) => {
    for (let index = 0; index < 10; index += 1) await requestInvite(api, member);

    expect((await requestInvite(api, member)).body.code).toBe('limitReached');
  });

  it('is refused to a coach after 40 guesses', async ({ api, coach, invite }) => {
    await guessCodes(api, coach, 40);

    expect((await redeemInvite(api, coach, invite.code)).body.code).toBe('rateLimited');
  });

  it('is refused to an IP address after 120 guesses', async ({ api, coach, invite }) => {
    for (let index = 0; index < 3; index += 1) await guessCodes(api, await createCoach(api), 40);

    expect((await redeemInvite(api, coach, invite.code)).body.code).toBe('rateLimited');
  });
});

describe('a grant', () => {
  it.for([true, false])(
    'stays %s when an earlier request arrives later',
    async (isGranted, { api, member }) => {
      const link = await linkCoach(api, member);
      await setGrant(api, link, 'diary', { isGranted, version: 2 });

      await setGrant(api, link, 'diary', { isGranted: !isGranted, version: 1 });

      const [client] = await listClients(api, link.coach);
      expect(client.grants.includes('diary')).toBe(isGranted);
    },
  );

  it('survives a simultaneous change of another one', async ({ api, member }) => {
    const link = await linkCoach(api, member, ['diary']);

    await Promise.all([
      setGrant(api, link, 'diary', { isGranted: false, version: 2 }),
      setGrant(api, link, 'labs', { isGranted: true, version: 2 }),
    ]);

    expect(await listClients(api, link.coach)).toMatchObject([{ grants: ['labs'] }]);
  });

  it('cannot be set by another member', async ({ api, member }) => {
    const { id } = await linkCoach(api, member);
    const foreignLink = { id, member: await createSharingMember(api) };

    const { body } = await setGrant(api, foreignLink, 'diary', { isGranted: true, version: 1 });

    expect(body.code).toBe('notFound');
  });
});

describe('a link', () => {
  it('cannot be revoked by another member', async ({ api, member }) => {
    const { id, coach } = await linkCoach(api, member);

    await revokeLink(api, { id, member: await createSharingMember(api) });

    expect(await listClients(api, coach)).toHaveLength(1);
  });

  it("is ended by its coach, while the member's other links stay", async ({ api, member }) => {
    const { coach } = await linkCoach(api, member);
    const otherLink = await linkCoach(api, member);

    await api.callRoute(coach, removeClientRoute, { params: { clientId: member.account.id } });

    expect((await getCoachLinks(api, member)).links).toMatchObject([{ id: otherLink.id }]);
  });
});

describe.each(['health', 'coachSharing'])('withdrawing the %s consent', (kind) => {
  it('revokes links and invites for good', async ({ api, member }) => {
    await linkCoach(api, member, ['diary']);
    await createInvite(api, member);

    await recordConsents(api, member, { [kind]: false });
    await recordConsents(api, member, { [kind]: true });

    expect(await getCoachLinks(api, member)).toEqual({ links: [], invites: [] });
  });

  it('hides the member even if a link is still active', async ({ api, member }) => {
    const { coach } = await linkCoach(api, member, ['diary']);

    await api.dependencies.database.updateTable('users').set(`${kind}Consent`, false).execute();

    expect(await listClients(api, coach)).toEqual([]);
  });
});
