import {
  getAccountRoute,
  listProductsRoute,
  verifyPurchaseRoute,
} from '@photo-calorie/api-contract';
import { describe, expect, vi } from 'vitest';
import { it } from '../../../test/fixtures.ts';
import { runCleanup } from '../../cleanup.ts';
import { ApiError } from '../../http/api-error.ts';

const EXPIRY_TIME = '2027-07-17T10:00:00.000Z';

async function sendPurchase(api, user, overrides) {
  const purchaseToken = JSON.stringify({
    reference: 'subscription-1',
    accountId: user.account.id,
    status: 'active',
    expiresAt: EXPIRY_TIME,
    willRenew: true,
    ...overrides,
  });
  return (
    await api.callRoute(user, verifyPurchaseRoute, { body: { store: 'appStore', purchaseToken } })
  ).body;
}

async function getAccessLevel(api, user) {
  return (await api.callRoute(user, getAccountRoute)).body.entitlement.accessLevel;
}

function updateStoreState(api, changes) {
  Object.assign(api.fakes.storeSubscriptions.get('subscription-1'), changes);
}

function spyOnStore(api) {
  return vi.spyOn(api.dependencies.purchaseVerifiers.appStore, 'getSubscription');
}

async function runCleanupAt(api, isoTime) {
  await api.setTime(isoTime);
  await runCleanup(api.dependencies);
}

describe('a purchase', () => {
  it('grants premium until a day after the renewal date', async ({ api, member }) => {
    const { entitlement } = await sendPurchase(api, member);

    expect(entitlement).toEqual({
      accessLevel: 'premium',
      store: 'appStore',
      renewsAt: EXPIRY_TIME,
      expiresAt: '2027-07-18T10:00:00.000Z',
    });
  });

  it('allows a seventh full scan', async ({ api, member }) => {
    await api.runFullScans(member, 6);
    await sendPurchase(api, member);

    expect((await api.scanPhoto(member)).body.status).toBe('done');
  });

  it('allows no seventh full scan after its expiry, without any job', async ({ api, member }) => {
    await sendPurchase(api, member, { willRenew: false });
    await api.setTime(EXPIRY_TIME);
    await api.runFullScans(member, 6);

    expect((await api.scanPhoto(member)).body.code).toBe('quotaExceeded');
  });

  it.for(['suspended', 'ended'])('grants nothing if it is %s', async (status, { api, member }) => {
    const { entitlement } = await sendPurchase(api, member, { status });

    expect(entitlement).toEqual({ accessLevel: 'free' });
  });

  it('grants nothing after a plan change has replaced it', async ({ api, member }) => {
    await sendPurchase(api, member);
    await sendPurchase(api, member, {
      reference: 'subscription-2',
      replacedReference: 'subscription-1',
    });
    await sendPurchase(api, member, { reference: 'subscription-2', status: 'ended' });

    const { entitlement } = await sendPurchase(api, member);

    expect(entitlement).toEqual({ accessLevel: 'free' });
  });
});

describe('a store without settings', () => {
  it('refuses purchases', async ({ api, member }) => {
    api.dependencies.purchaseVerifiers.appStore = null;

    expect(await sendPurchase(api, member)).toMatchObject({ code: 'storeNotConfigured' });
  });

  it('lists no products', async ({ api, member }) => {
    api.dependencies.purchaseVerifiers.appStore = null;

    const { body } = await api.callRoute(member, listProductsRoute, {
      query: { store: 'appStore' },
    });

    expect(body.code).toBe('storeNotConfigured');
  });
});

describe("a subscription's owner", () => {
  it('is the account that the store names, even if another sends it first', async ({
    api,
    member,
  }) => {
    const otherMember = await api.createMember();

    const { code } = await sendPurchase(api, otherMember, { accountId: member.account.id });

    expect(code).toBe('purchaseOfAnotherAccount');
    expect(await getAccessLevel(api, otherMember)).toBe('free');
  });

  it('is no reason to refuse an ended subscription', async ({ api, member }) => {
    const otherMember = await api.createMember();

    const { entitlement } = await sendPurchase(api, otherMember, {
      accountId: member.account.id,
      status: 'ended',
    });

    expect(entitlement).toEqual({ accessLevel: 'free' });
  });

  it('is one of two parallel claimants if the store names no account', async ({ api, member }) => {
    const members = [member, await api.createMember()];

    await Promise.all(members.map((user) => sendPurchase(api, user, { accountId: undefined })));

    const levels = await Promise.all(members.map((user) => getAccessLevel(api, user)));
    expect(levels.sort()).toEqual(['free', 'premium']);
  });

  it('is the restoring account after the buyer was deleted', async ({ api, member, pool }) => {
    await sendPurchase(api, member);
    await pool.query('DELETE FROM users');
    const newMember = await api.createMember();

    await sendPurchase(api, newMember, { accountId: member.account.id });

    expect(await getAccessLevel(api, newMember)).toBe('premium');
  });

  it('changes when another account buys the subscription again', async ({ api, member }) => {
    const newMember = await api.createMember();
    await sendPurchase(api, member);

    await sendPurchase(api, newMember);

    expect(await getAccessLevel(api, member)).toBe('free');
    expect(await getAccessLevel(api, newMember)).toBe('premium');
  });
});

describe('the cleanup job', () => {
  it('ends premium within a day of a refund', async ({ api, member }) => {
    await sendPurchase(api, member);
    updateStoreState(api, { status: 'ended' });

    await runCleanupAt(api, '2027-07-11T10:00:00Z');

    expect(await getAccessLevel(api, member)).toBe('free');
  });

  it('ends premium at expiry if the renewal failed', async ({ api, member }) => {
    await sendPurchase(api, member, { expiresAt: '2027-07-10T12:00:00Z' });
    updateStoreState(api, { status: 'suspended' });

    await runCleanupAt(api, '2027-07-10T12:00:00Z');

    expect(await getAccessLevel(api, member)).toBe('free');
  });

  it('restores premium when a suspended subscription is paid', async ({ api, member }) => {
    await sendPurchase(api, member, { status: 'suspended' });
    updateStoreState(api, { status: 'active' });

    await runCleanupAt(api, '2027-07-11T10:00:00Z');

    expect(await getAccessLevel(api, member)).toBe('premium');
  });

  it('keeps premium during a store outage at renewal', async ({ api, member }) => {
    await sendPurchase(api, member);
    spyOnStore(api).mockRejectedValue(new ApiError('storeUnavailable', 'outage'));

    await runCleanupAt(api, '2027-07-18T09:59:00Z');

    expect(await getAccessLevel(api, member)).toBe('premium');
  });

  it('records the renewal 15 minutes after a failed attempt', async ({ api, member }) => {
    await sendPurchase(api, member);
    updateStoreState(api, { expiresAt: new Date('2027-08-17T10:00:00Z') });
    spyOnStore(api).mockRejectedValueOnce(new ApiError('storeUnavailable', 'outage'));
    await runCleanupAt(api, EXPIRY_TIME);

    await runCleanupAt(api, '2027-07-17T10:15:00Z');

    const { body } = await api.callRoute(member, getAccountRoute);
    expect(body.entitlement.renewsAt).toBe('2027-08-17T10:00:00.000Z');
  });

  it('stops verifying a subscription that the store no longer knows', async ({ api, member }) => {
    await sendPurchase(api, member);
    const getSubscription = spyOnStore(api).mockRejectedValue(
      new ApiError('invalidPurchase', 'unknown'),
    );

    await runCleanupAt(api, '2027-07-11T10:00:00Z');
    await runCleanupAt(api, '2027-07-12T10:00:00Z');

    expect(getSubscription).toHaveBeenCalledTimes(1);
  });

  it('asks the store once when several processes run it', async ({ api, member }) => {
    await sendPurchase(api, member);
    const getSubscription = spyOnStore(api);
    api.setClock(EXPIRY_TIME);

    await Promise.all([1, 2, 3].map(() => runCleanup(api.dependencies)));

    expect(getSubscription.mock.calls).toEqual([['subscription-1']]);
  });

  it('does not overwrite a newer purchase with a slow answer', async ({ api, member }) => {
    await sendPurchase(api, member);
    spyOnStore(api).mockImplementationOnce(async (reference) => {
      await api.setTime('2027-07-11T10:00:05Z');
      await sendPurchase(api, member);
      return { reference, status: 'ended' };
    });

    await runCleanupAt(api, '2027-07-11T10:00:00Z');

    expect(await getAccessLevel(api, member)).toBe('premium');
  });
});
