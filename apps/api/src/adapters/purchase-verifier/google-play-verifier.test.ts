import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { describe, expect, it } from 'vitest';
import { startJsonServer } from '../../../test/json-server.ts';
import { createGooglePlayVerifier } from './google-play-verifier.ts';

const APP_PATH = '/androidpublisher/v3/applications/app.example';

/** The options describe the state of `token-1` on the mock server. */
async function createVerifier({
  state = 'ACTIVE',
  orderState = 'PROCESSED',
  productId = 'premium',
  packageName = 'app.example',
  purchase,
  httpStatus,
} = {}) {
  const body = {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    externalAccountIdentifiers: { obfuscatedExternalAccountId: 'account-1' },
    lineItems: [
      {
        productId,
        expiryTime: '2027-08-10T10:00:00Z',
        latestSuccessfulOrderId: 'order-1',
        autoRenewingPlan: { autoRenewEnabled: true },
      },
    ],
    ...purchase,
  };
  const { url } = await startJsonServer({
    [`${APP_PATH}/purchases/subscriptionsv2/tokens/token-1`]: { status: httpStatus, body },
    [`${APP_PATH}/orders/order-1`]: { body: { state: orderState } },
  });
  // With an access token and no refresh token, the client contacts no authorization server.
  const credentials = new auth.OAuth2();
  credentials.setCredentials({ access_token: 'test-token' });
  const client = androidpublisher({ version: 'v3', auth: credentials, rootUrl: url });
  return createGooglePlayVerifier({ client, packageName, productIds: ['premium'] });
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

  it.each(['token-2', '../tokens/token-1', 'token-1#', 'token-1?'])(
    'rejects the unknown token %s',
    async (token) => {
      const verifier = await createVerifier();

      await expect(verifier.verifyPurchase(token)).rejects.toMatchObject({
        code: 'invalidPurchase',
      });
    },
  );

  it.each([
    ['invalidPurchase', 'another product', { productId: 'stickers' }],
    ['invalidPurchase', 'a token of another app', { packageName: 'app.other' }],
    ['storeUnavailable', 'an outage', { httpStatus: 503 }],
    ['storeUnavailable', 'rejected credentials', { httpStatus: 403 }],
  ])('answers %s for %s', async (code, _, state) => {
    const verifier = await createVerifier(state);

    await expect(verifier.verifyPurchase('token-1')).rejects.toMatchObject({ code });
  });

  it('does not mistake a refused access token request for an invalid purchase', async () => {
    const { url } = await startJsonServer({
      '/token': { status: 400, body: { error: 'invalid_grant' } },
    });
    const credentials = new auth.OAuth2({ endpoints: { oauth2TokenUrl: `${url}/token` } });
    credentials.setCredentials({ refresh_token: 'revoked-token' });
    const client = androidpublisher({ version: 'v3', auth: credentials, rootUrl: url });
    const verifier = createGooglePlayVerifier({
      client,
      packageName: 'app.example',
      productIds: ['premium'],
    });

    await expect(verifier.verifyPurchase('token-1')).rejects.toMatchObject({
      code: 'storeUnavailable',
    });
  });
});
