import {
  deleteAccountRoute,
  deleteHealthDataRoute,
  getAccountRoute,
} from '@photo-calorie/api-contract';
import { describe, expect } from 'vitest';
import {
  createFullMember,
  exportData,
  listReferringTables,
  listUserTables,
  withdrawHealthConsent,
} from '../../../test/account-data.ts';
import { listClients } from '../../../test/coach-requests.ts';
import { it } from '../../../test/fixtures.ts';
import { sendAppleRevocations } from '../auth/apple-revocations.ts';

// Test files share the database, and no user's deletion cascades to this table.
it.afterEach(async ({ pool }) => {
  await pool.query('DELETE FROM apple_revocations');
});

it('starts from a member with a row in every table and a stored photo', async ({ api }) => {
  const { member } = await createFullMember(api);

  expect(await listReferringTables(api, member)).toEqual(await listUserTables(api));
  expect(await api.listPhotoFiles()).toHaveLength(1);
});

describe('deleting the account', () => {
  it.for(['member', 'coach'])('leaves no row that refers to the %s', async (role, { api }) => {
    const user = (await createFullMember(api))[role];

    await api.callRoute(user, deleteAccountRoute);

    expect(await listReferringTables(api, user)).toEqual([]);
  });

  it.for(['member', 'coach'])('invalidates the access token of a %s', async (role, { api }) => {
    const user = (await createFullMember(api))[role];

    await api.callRoute(user, deleteAccountRoute);

    expect((await api.callRoute(user, getAccountRoute)).status).toBe(401);
  });

  it('of a coach takes only the link from the member', async ({ api }) => {
    const { member, coach } = await createFullMember(api);
    const earlierData = await exportData(api, member);

    await api.callRoute(coach, deleteAccountRoute);

    expect(await exportData(api, member)).toEqual({ ...earlierData, coachLinks: [] });
  });

  it('of a member leaves the coach signed in, without the client', async ({ api }) => {
    const { member, coach } = await createFullMember(api);

    await api.callRoute(member, deleteAccountRoute);

    expect(await listClients(api, coach)).toEqual([]);
  });

  it("revokes Apple's token", async ({ api }) => {
    const { member } = await createFullMember(api);

    await api.callRoute(member, deleteAccountRoute);
    await sendAppleRevocations(api.dependencies);

    expect(api.fakes.revokedAppleTokens).toContain(`apple-${member.account.id}`);
  });
});

describe('deleting the health data', () => {
  it('keeps only the tables without health data', async ({ api }) => {
    const { member } = await createFullMember(api);
    await withdrawHealthConsent(api, member);

    await api.callRoute(member, deleteHealthDataRoute);

    expect(await listReferringTables(api, member)).toEqual([
      'apple_identities',
      'coach_links',
      'consents',
      'imported_recipes',
      'quota_units',
      'rate_limits',
      'sessions',
      'shopping_items',
      'sign_in_challenges',
      'subscriptions',
      'users',
    ]);
  });

  it('is refused while the health consent is given', async ({ api, member }) => {
    expect((await api.callRoute(member, deleteHealthDataRoute)).status).toBe(400);
  });
});

it.for([deleteAccountRoute, deleteHealthDataRoute])(
  "DELETE $path removes the stored photo and spares another member's data",
  async (route, { api }) => {
    const { member } = await createFullMember(api);
    const { member: otherMember } = await createFullMember(api);
    await withdrawHealthConsent(api, member);

    await api.callRoute(member, route);

    expect(await api.listPhotoFiles()).toEqual([expect.stringContaining(otherMember.account.id)]);
    expect(await listReferringTables(api, otherMember)).toEqual(await listUserTables(api));
  },
);
