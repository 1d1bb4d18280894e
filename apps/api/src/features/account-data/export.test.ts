import {
  deleteDiaryEntryRoute,
  exportAccountRoute,
  exportDiaryRoute,
} from '@photo-calorie/api-contract';
import { describe, expect } from 'vitest';
import {
  createFullMember,
  exportData,
  listUserTables,
  withdrawHealthConsent,
} from '../../../test/account-data.ts';
import { buildWaterEntry, TEST_TIME } from '../../../test/builders.ts';
import { saveEntries } from '../../../test/diary-requests.ts';
import { it } from '../../../test/fixtures.ts';

function toCamelCase(name) {
  return name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());
}

describe('the export', () => {
  it('has records of every table but codes and counters, without the health consent', async ({
    api,
  }) => {
    const { member } = await createFullMember(api);
    await withdrawHealthConsent(api, member);

    const data = await exportData(api, member);

    const tableNames = await listUserTables(api);
    expect(tableNames.filter((name) => !data[toCamelCase(name)]?.length)).toEqual([
      'rate_limits',
      'sign_in_challenges',
    ]);
  });

  it("holds the records' content", async ({ api }) => {
    const { member } = await createFullMember(api);

    expect(await exportData(api, member)).toMatchObject({
      users: [{ email: member.account.email, createdAt: TEST_TIME }],
      profiles: [{ birthDate: '1990-05-20', allergens: ['peanuts'] }],
      diaryEntries: [{ slot: 'lunch', meal: { name: 'Reis' } }],
      labValues: [{ markerName: 'Glucose', value: 92, sampledOn: '2027-03-10' }],
      coachLinks: [{ status: 'active', grantStates: { diary: { isGranted: true } } }],
    });
  });

  it.for([
    ['apple_identities', 'encrypted_refresh_token'],
    ['coach_links', 'invite_code'],
    ['sessions', 'id'],
    ['sign_in_challenges', 'code_hash'],
    ['subscriptions', 'store_reference'],
  ])('leaves out %s.%s', async ([table, column], { api, pool }) => {
    const { member } = await createFullMember(api);
    const { rows } = await pool.query(`SELECT ${column} AS secret FROM ${table}`);

    const text = JSON.stringify(await exportData(api, member));

    expect(rows).not.toEqual([]);
    expect(rows.filter(({ secret }) => text.includes(secret))).toEqual([]);
  });

  it.for([
    ['member', 'coach'],
    ['coach', 'member'],
  ])('of a %s does not identify the linked %s', async ([role, otherRole], { api }) => {
    const link = await createFullMember(api);

    const text = JSON.stringify(await exportData(api, link[role]));

    expect(text).toContain(link[role].account.id);
    expect(text).not.toContain(link[otherRole].account.id);
  });

  it("holds none of another member's rows", async ({ api, member }) => {
    const expectedData = await exportData(api, member);

    await createFullMember(api);

    expect(await exportData(api, member)).toEqual(expectedData);
  });

  it('leaves out a deleted entry', async ({ api, member }) => {
    const entry = buildWaterEntry();
    await saveEntries(api, member, [entry]);
    await api.callRoute(member, deleteDiaryEntryRoute, { params: { id: entry.id } });

    expect((await exportData(api, member)).diaryEntries).toEqual([]);
  });

  it.for(['Europe/Berlin', 'America/Los_Angeles'])(
    "keeps an entry's date in %s",
    async (timeZone, { api }) => {
      const member = await api.createMember({ timeZone });
      await saveEntries(api, member, [buildWaterEntry({ date: '2027-02-10' })]);

      const { diaryEntries } = await exportData(api, member);
      const { body } = await api.callRoute(member, exportDiaryRoute, { query: { language: 'de' } });

      expect(diaryEntries).toMatchObject([{ date: '2027-02-10', ml: 250 }]);
      expect(body.csv).toContain('"2027-02-10";"Wasser"');
    },
  );

  it('is limited to 20 an hour', async ({ api, member }) => {
    for (let index = 0; index < 20; index += 1) await exportData(api, member);

    expect((await api.callRoute(member, exportAccountRoute)).status).toBe(429);
  });
});
