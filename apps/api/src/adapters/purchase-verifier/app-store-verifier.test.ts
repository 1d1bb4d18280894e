import { AppStoreServerAPIClient, Status } from '@apple/app-store-server-library';
import { addDays } from 'date-fns/addDays';
import { UnsecuredJWT } from 'jose';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startJsonServer } from '../../../test/json-server.ts';
import { formatLogLine } from '../../../test/log-line.ts';
import { createCertificateChain, createPrivateKeyPem } from '../../../test/signing-keys.ts';
import { createAppStoreVerifier } from './app-store-verifier.ts';

const chain = createCertificateChain();
const EXPIRES_AT = new Date('2027-08-10T10:00:00Z');
const TRANSACTION = {
  bundleId: 'app.example',
  environment: 'Production',
  originalTransactionId: '1000',
  productId: 'premium.yearly',
  appAccountToken: 'account-1',
  expiresDate: EXPIRES_AT.getTime(),
};

/** The options describe the subscription's current state. */
async function startAppStore({
  signPayload = chain.signPayload,
  status = Status.ACTIVE,
  transaction,
  renewalInfo,
  httpStatus,
  errorCode,
} = {}) {
  const currentTransaction = { ...TRANSACTION, ...transaction };
  const { environment } = currentTransaction;
  const item = {
    status,
    originalTransactionId: '1000',
    signedTransactionInfo: await signPayload(currentTransaction),
    signedRenewalInfo: await signPayload({ environment, autoRenewStatus: 1, ...renewalInfo }),
  };
  return startJsonServer({
    [`/${environment}/inApps/v1/subscriptions/1000`]: {
      status: httpStatus,
      body: errorCode ? { errorCode } : { data: [{ lastTransactions: [item] }] },
    },
  });
}

function connectVerifier({ url }, overrides) {
  function createApiClient(clientEnvironment) {
    class LoopbackClient extends AppStoreServerAPIClient {
      makeFetchRequest(path, _query, method, body, headers) {
        return fetch(`${url}/${clientEnvironment}${path}`, { method, body, headers });
      }
    }
    return new LoopbackClient(
      createPrivateKeyPem(),
      'key-id',
      'issuer-id',
      'app.example',
      clientEnvironment,
    );
  }

  return createAppStoreVerifier({
    bundleId: 'app.example',
    appAppleId: 1,
    productIds: ['premium.yearly'],
    rootCertificates: [chain.rootCertificate],
    enableOnlineChecks: false,
    createApiClient,
    ...overrides,
  });
}

async function createVerifier(state) {
  return connectVerifier(await startAppStore(state));
}

describe('the App Store verifier', () => {
  it('returns the subscription of a valid transaction', async () => {
    const verifier = await createVerifier();

    const subscription = await verifier.verifyPurchase(await chain.signPayload(TRANSACTION));

    expect(subscription).toEqual({
      reference: 'Production:1000',
      accountId: 'account-1',
      status: 'active',
      expiresAt: EXPIRES_AT,
      willRenew: true,
    });
  });

  it.each([
    ['expired', { status: Status.EXPIRED }, { status: 'ended' }],
    ['revoked', { status: Status.REVOKED }, { status: 'ended' }],
    ['refunded', { transaction: { revocationDate: 1 } }, { status: 'ended' }],
    ['in billing retry', { status: Status.BILLING_RETRY }, { status: 'suspended' }],
    ['cancelled', { renewalInfo: { autoRenewStatus: 0 } }, { status: 'active', willRenew: false }],
    [
      'in its grace period',
      { status: Status.BILLING_GRACE_PERIOD, renewalInfo: { gracePeriodExpiresDate: 5000 } },
      { status: 'active', expiresAt: new Date(5000) },
    ],
    [
      'owned by another account',
      { transaction: { appAccountToken: 'account-2' } },
      { accountId: 'account-2' },
    ],
  ])(
    'reports a subscription that is now %s, whatever the sent transaction says',
    async (_, state, expected) => {
      const verifier = await createVerifier(state);

      const subscription = await verifier.verifyPurchase(await chain.signPayload(TRANSACTION));

      expect(subscription).toMatchObject(expected);
    },
  );

  it('finds a sandbox purchase again by its reference', async () => {
    const verifier = await createVerifier({ transaction: { environment: 'Sandbox' } });
    const { reference } = await verifier.verifyPurchase(
      await chain.signPayload({ ...TRANSACTION, environment: 'Sandbox' }),
    );

    const subscription = await verifier.getSubscription(reference);

    expect(subscription).toMatchObject({ reference: 'Sandbox:1000', status: 'active' });
  });

  it.each([
    [4040010, 'invalidPurchase'],
    [4040005, 'invalidPurchase'],
    [4040006, 'storeUnavailable'],
  ])('maps errorCode %i for a stored reference to %s', async (errorCode, code) => {
    const verifier = await createVerifier({ httpStatus: 404, errorCode });

    await expect(verifier.getSubscription('Production:1000')).rejects.toMatchObject({ code });
  });

  it.each([
    ['of another app', () => chain.signPayload({ ...TRANSACTION, bundleId: 'app.other' })],
    ['of the Xcode environment', () => chain.signPayload({ ...TRANSACTION, environment: 'Xcode' })],
    ['under another root certificate', () => createCertificateChain().signPayload(TRANSACTION)],
    ['without a signature', () => new UnsecuredJWT(TRANSACTION).encode()],
    ['that is no JWS', () => 'text'],
  ])('rejects a transaction %s', async (_, createToken) => {
    const verifier = await createVerifier();

    await expect(verifier.verifyPurchase(await createToken())).rejects.toMatchObject({
      code: 'invalidPurchase',
    });
  });

  it.each([
    ['invalidPurchase', 'another product', { transaction: { productId: 'stickers' } }],
    ['storeUnavailable', 'an outage', { httpStatus: 500 }],
    ['storeUnavailable', 'rejected credentials', { httpStatus: 401 }],
  ])('answers %s for %s', async (code, _, state) => {
    const verifier = await createVerifier(state);

    await expect(
      verifier.verifyPurchase(await chain.signPayload(TRANSACTION)),
    ).rejects.toMatchObject({ code });
  });

  it.each([
    [401, { httpStatus: 401 }],
    [4290000, { httpStatus: 429, errorCode: 4290000 }],
  ])('leaves the code %i in the log', async (code, state) => {
    const verifier = await createVerifier(state);

    const logLine = await verifier.getSubscription('Production:1000').catch(formatLogLine);

    expect(logLine).toContain(`"code":${code}`);
  });
});

describe('the App Store verifier with online checks', () => {
  it('asks the store about a transaction whose certificate expired after signing', async () => {
    const appStore = await startAppStore();
    const verifier = connectVerifier(appStore, { enableOnlineChecks: true });
    const purchaseToken = await chain.signPayload({ ...TRANSACTION, signedDate: Date.now() });
    vi.useFakeTimers({ toFake: ['Date'], now: addDays(new Date(), 60) });
    onTestFinished(() => vi.useRealTimers());

    await Promise.allSettled([verifier.verifyPurchase(purchaseToken)]);

    expect(appStore.requests).toMatchObject([{ path: '/Production/inApps/v1/subscriptions/1000' }]);
  });

  it.each([
    ['an outage', { status: 503 }],
    ['a malformed response', { status: 200 }],
  ])('answers storeUnavailable for %s of the OCSP responder', async (_, response) => {
    const responder = await startJsonServer({ '/': response });
    const { rootCertificate, signPayload } = createCertificateChain({ ocspUrl: responder.url });
    const verifier = connectVerifier(await startAppStore({ signPayload }), {
      rootCertificates: [rootCertificate],
      enableOnlineChecks: true,
    });

    await expect(verifier.verifyPurchase(await signPayload(TRANSACTION))).rejects.toMatchObject({
      code: 'storeUnavailable',
    });
    expect(responder.requests).not.toEqual([]);
  });
});
