import { createPublicKey } from 'node:crypto';
import { auth } from '@googleapis/androidpublisher';
import { jwtVerify } from 'jose';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startJsonServer } from '../../../test/json-server.ts';
import { formatLogLine } from '../../../test/log-line.ts';
import { createServiceAccount } from '../../../test/signing-keys.ts';
import { createGooglePlayClient } from './google-play-client.ts';
import { createGooglePlayVerifier } from './google-play-verifier.ts';

const ACCESS_TOKEN_PATH = '/oauth2.googleapis.com/token';
const APP_PATH = '/androidpublisher.googleapis.com/androidpublisher/v3/applications/app.example';
const PURCHASES_PATH = `${APP_PATH}/purchases/subscriptionsv2/tokens`;
const PURCHASE_PATH = `${PURCHASES_PATH}/token-1`;
const LINE_ITEM = {
  productId: 'premium',
  expiryTime: '2027-08-10T10:00:00Z',
  latestSuccessfulOrderId: 'order-1',
  autoRenewingPlan: { autoRenewEnabled: true },
};
const serviceAccount = createServiceAccount();

/** The options describe the state of `token-1`; `responses` replaces those of single paths. */
function startGooglePlay({ state = 'ACTIVE', orderState = 'PROCESSED', purchase, responses } = {}) {
  const body = {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    externalAccountIdentifiers: { obfuscatedExternalAccountId: 'account-1' },
    lineItems: [LINE_ITEM],
    ...purchase,
  };
  return startJsonServer({
    [ACCESS_TOKEN_PATH]: { body: { access_token: 'access-token-1', expires_in: 3600 } },
    [PURCHASE_PATH]: { body },
    [`${APP_PATH}/orders/order-1`]: { body: { state: orderState } },
    ...responses,
  });
}

function createVerifierWithFetch(fetchImplementation) {
  return createGooglePlayVerifier({
    client: createGooglePlayClient(serviceAccount, fetchImplementation),
    packageName: 'app.example',
    productIds: ['premium', 'premium.family'],
  });
}

/** Every request goes to the mock server, with its host as the first segment of the path. */
function connectVerifier(server) {
  return createVerifierWithFetch(({ host, pathname }, init) =>
    fetch(`${server.url}/${host}${pathname}`, init),
  );
}

async function createVerifier(state) {
  return connectVerifier(await startGooglePlay(state));
}

function buildErrorResponse(status, reason) {
  return { status, body: { error: { code: status, errors: [{ reason }] } } };
}

describe('the Google Play verifier', () => {
  it('returns the subscription of a valid token', async () => {
    const verifier = await createVerifier();

    expect(await verifier.verifyPurchase('token-1')).toEqual({
      reference: 'token-1',
      accountId: 'account-1',
      status: 'active',
      expiresAt: new Date('2027-08-10T10:00:00Z'),
      willRenew: true,
    });
  });

  it.each([
    ['cancelled', { state: 'CANCELED' }, { status: 'active', willRenew: false }],
    ['in its grace period', { state: 'IN_GRACE_PERIOD' }, { status: 'active', willRenew: false }],
    ['pending', { state: 'PENDING' }, { status: 'suspended' }],
    ['on hold', { state: 'ON_HOLD' }, { status: 'suspended' }],
    ['paused', { state: 'PAUSED' }, { status: 'suspended' }],
    ['expired', { state: 'EXPIRED' }, { status: 'ended' }],
    ['refunded but not revoked', { orderState: 'REFUNDED' }, { status: 'suspended' }],
    [
      'a plan change',
      { purchase: { linkedPurchaseToken: 'token-0' } },
      { replacedReference: 'token-0' },
    ],
    [
      'owned by another account',
      { purchase: { externalAccountIdentifiers: { obfuscatedExternalAccountId: 'account-2' } } },
      { accountId: 'account-2' },
    ],
  ])('reports a subscription that is %s', async (_, state, expected) => {
    const verifier = await createVerifier(state);

    expect(await verifier.verifyPurchase('token-1')).toMatchObject(expected);
  });

  it.each([
    ['has not started', { productId: 'premium.family' }],
    ['has expired', { productId: 'premium.family', expiryTime: '2027-07-10T10:00:00Z' }],
  ])('reads the running plan beside one that %s', async (_, otherLineItem) => {
    const verifier = await createVerifier({ purchase: { lineItems: [otherLineItem, LINE_ITEM] } });

    expect(await verifier.verifyPurchase('token-1')).toMatchObject({
      status: 'active',
      expiresAt: new Date('2027-08-10T10:00:00Z'),
    });
  });

  it('rejects a subscription to another product', async () => {
    const verifier = await createVerifier({
      purchase: { lineItems: [{ ...LINE_ITEM, productId: 'stickers' }] },
    });

    await expect(verifier.verifyPurchase('token-1')).rejects.toMatchObject({
      code: 'invalidPurchase',
    });
  });

  it.each(['../tokens/token-1', 'token-1#', 'token-1?'])(
    'does not read the token %s as token-1',
    async (token) => {
      const path = `${PURCHASES_PATH}/${encodeURIComponent(token)}`;
      const verifier = await createVerifier({
        responses: { [path]: buildErrorResponse(400, 'invalid') },
      });

      await expect(verifier.verifyPurchase(token)).rejects.toMatchObject({
        code: 'invalidPurchase',
      });
    },
  );

  it.each([
    [404, 'purchaseTokenNotFound', 'invalidPurchase'],
    [400, 'purchaseTokenDoesNotMatchPackageName', 'invalidPurchase'],
    [410, 'subscriptionPurchaseNoLongerAvailable', 'invalidPurchase'],
    [404, 'applicationNotFound', 'storeUnavailable'],
    [401, 'permissionDenied', 'storeUnavailable'],
    [503, 'backendError', 'storeUnavailable'],
  ])('maps status %i with the reason %s to %s', async (status, reason, code) => {
    const verifier = await createVerifier({
      responses: { [PURCHASE_PATH]: buildErrorResponse(status, reason) },
    });

    await expect(verifier.getSubscription('token-1')).rejects.toMatchObject({ code });
  });

  it.each([
    ["status 404 without Google's error body", PURCHASE_PATH, { status: 404 }],
    [
      'a refused access token request',
      ACCESS_TOKEN_PATH,
      { status: 400, body: { error: 'invalid_grant' } },
    ],
  ])('answers storeUnavailable for %s', async (_, path, response) => {
    const verifier = await createVerifier({ responses: { [path]: response } });

    await expect(verifier.getSubscription('token-1')).rejects.toMatchObject({
      code: 'storeUnavailable',
    });
  });

  it('leaves the status of a refusal, but no token, in the log', async () => {
    const verifier = await createVerifier({
      responses: { [PURCHASE_PATH]: buildErrorResponse(401, 'permissionDenied') },
    });

    const logLine = await verifier.getSubscription('token-1').catch(formatLogLine);

    expect(logLine).toContain('"code":401');
    expect(logLine).not.toContain('token-1');
  });

  it('answers storeUnavailable after 12 s without a response', async () => {
    const verifier = createVerifierWithFetch(() => new Promise(() => undefined));
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => vi.useRealTimers());
    const verification = verifier.verifyPurchase('token-1');

    vi.advanceTimersByTime(12_000);

    await expect(verification).rejects.toMatchObject({ code: 'storeUnavailable' });
  });
});

describe('the Google Play client', () => {
  it("requests its access token with the service account's key", async () => {
    const server = await startGooglePlay();

    await connectVerifier(server).verifyPurchase('token-1');

    const assertion = new URLSearchParams(server.requests[0].body).get('assertion');
    const { payload } = await jwtVerify(assertion, createPublicKey(serviceAccount.private_key));
    expect(payload).toMatchObject({
      iss: 'api@example.com',
      scope: 'https://www.googleapis.com/auth/androidpublisher',
    });
  });

  it('requests one access token for simultaneous verifications', async () => {
    const server = await startGooglePlay();
    const verifier = connectVerifier(server);

    await Promise.all([verifier.getSubscription('token-1'), verifier.getSubscription('token-1')]);

    expect(server.requests.filter(({ path }) => path === ACCESS_TOKEN_PATH)).toHaveLength(1);
  });

  it('does not retry a failed read', async () => {
    const server = await startGooglePlay({ responses: { [PURCHASE_PATH]: { status: 503 } } });

    await expect(connectVerifier(server).getSubscription('token-1')).rejects.toThrow();

    expect(server.requests.filter(({ path }) => path === PURCHASE_PATH)).toHaveLength(1);
  });

  it('ignores GOOGLE_CLOUD_UNIVERSE_DOMAIN', async () => {
    vi.stubEnv('GOOGLE_CLOUD_UNIVERSE_DOMAIN', 'other.example');
    onTestFinished(() => vi.unstubAllEnvs());
    const verifier = await createVerifier();

    expect((await verifier.verifyPurchase('token-1')).status).toBe('active');
  });

  it('ignores HTTPS_PROXY', async () => {
    vi.stubEnv('HTTPS_PROXY', (await startJsonServer({})).url);
    onTestFinished(() => vi.unstubAllEnvs());
    const verifier = await createVerifier();

    expect((await verifier.verifyPurchase('token-1')).status).toBe('active');
  });

  it("writes nothing to the library's debug log", async () => {
    const writeDebugLog = vi.spyOn(auth.JWT.log, 'debug');
    onTestFinished(() => writeDebugLog.mockRestore());
    const verifier = await createVerifier();

    await verifier.verifyPurchase('token-1');

    expect(writeDebugLog).not.toHaveBeenCalled();
  });
});
