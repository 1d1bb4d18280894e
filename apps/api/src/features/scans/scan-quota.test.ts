import {
  deleteScanRoute,
  getScanQuotaRoute,
  getScanRoute,
  updateAccountRoute,
  upgradeScanRoute,
} from '@photo-calorie/api-contract';
import { describe, expect } from 'vitest';
import { buildDoneReply } from '../../../test/builders.ts';
import { it } from '../../../test/fixtures.ts';

async function getRemainingCount(api, member) {
  return (await api.callRoute(member, getScanQuotaRoute)).body.remainingCount;
}

function setTimeZone(api, member, timeZone) {
  return api.callRoute(member, updateAccountRoute, { body: { timeZone } });
}

describe('the daily quota', () => {
  it('refuses a seventh full scan', async ({ api, member }) => {
    await api.runFullScans(member, 6);

    expect(await api.scanPhoto(member)).toMatchObject({
      status: 402,
      body: { code: 'quotaExceeded' },
    });
  });

  it('does not limit quick scans', async ({ api, member }) => {
    await api.runFullScans(member, 6);

    expect((await api.scanPhoto(member, { mode: 'quick' })).body.status).toBe('done');
  });

  it('lets exactly six of twenty concurrent full scans succeed', async ({ api, member }) => {
    const responses = await Promise.all(Array.from({ length: 20 }, () => api.scanPhoto(member)));

    expect(responses.filter(({ body }) => body.status === 'done')).toHaveLength(6);
    expect(responses.filter(({ body }) => body.code === 'quotaExceeded')).toHaveLength(14);
  });

  it('returns nothing for a deleted scan', async ({ api, member }) => {
    const { body } = await api.scanPhoto(member);

    await api.callRoute(member, deleteScanRoute, { params: { id: body.id } });

    expect(await getRemainingCount(api, member)).toBe(5);
  });

  it("gives no free scan for a deleted scan's id", async ({ api, member }) => {
    const { id } = (await api.scanPhoto(member)).body;
    await api.callRoute(member, deleteScanRoute, { params: { id } });

    expect((await api.scanPhoto(member, { id })).status).toBe(404);
  });

  it('releases the unit of a scan whose process never finishes', async ({ api, member }) => {
    let remainingCount;
    const reply = async () => {
      api.setClock('2027-07-10T10:00:30Z');
      remainingCount = await getRemainingCount(api, member);
      return buildDoneReply();
    };

    await api.scanPhoto(member, { reply });

    expect(remainingCount).toBe(6);
  });

  it("renews at midnight in the account's time zone", async ({ api, member }) => {
    await api.runFullScans(member, 6);
    await api.setTime('2027-07-10T22:30:00Z');

    await api.scanPhoto(member);

    expect(await getRemainingCount(api, member)).toBe(5);
  });

  it('does not renew by moving to a zone where it is already tomorrow', async ({ api, member }) => {
    await api.runFullScans(member, 6);
    await api.setTime('2027-07-10T16:00:00Z');

    await setTimeZone(api, member, 'Asia/Tokyo');

    expect(await getRemainingCount(api, member)).toBe(0);
  });

  it('does not renew twice by moving west after midnight', async ({ api, member }) => {
    await api.setTime('2027-07-10T22:30:00Z');
    await api.runFullScans(member, 6);
    await setTimeZone(api, member, 'Europe/London');

    await api.setTime('2027-07-10T23:30:00Z');

    expect(await getRemainingCount(api, member)).toBe(0);
  });
});

describe('upgrading a quick scan', () => {
  it("adds the profile's other checks", async ({ api }) => {
    const member = await api.createMember({ profile: { conditions: ['gout'] } });
    const params = { id: (await api.scanPhoto(member, { mode: 'quick' })).body.id };

    await api.callRoute(member, upgradeScanRoute, { params });

    const { body } = await api.callRoute(member, getScanRoute, { params });
    expect(body.checks.map(({ check }) => check)).toEqual(['allergy', 'gout']);
  });

  it('uses one unit, also when repeated', async ({ api, member }) => {
    const params = { id: (await api.scanPhoto(member, { mode: 'quick' })).body.id };

    await api.callRoute(member, upgradeScanRoute, { params });
    await api.callRoute(member, upgradeScanRoute, { params });

    expect(await getRemainingCount(api, member)).toBe(5);
  });

  it('is refused when the quota is used', async ({ api, member }) => {
    await api.runFullScans(member, 6);
    const params = { id: (await api.scanPhoto(member, { mode: 'quick' })).body.id };

    expect((await api.callRoute(member, upgradeScanRoute, { params })).body.code).toBe(
      'quotaExceeded',
    );
  });
});
