import { setTimeout } from 'node:timers/promises';
import {
  APIError,
  APIException,
  type AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
  type LastTransactionsItem,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { ApiError } from '../../http/api-error.ts';
import {
  type PurchaseVerifier,
  STORE_TIMEOUT_MS,
  type StoreStatus,
  type StoreSubscription,
} from './purchase-verifier.ts';

// App Review buys in the sandbox. The library checks no signature in its other environments.
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

const UNKNOWN_TRANSACTION_ERRORS: APIException['apiError'][] = [
  APIError.TRANSACTION_ID_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
];

interface AppStoreOptions {
  bundleId: string;
  appAppleId: number;
  productIds: string[];
  rootCertificates: Buffer[];
  /** Asks Apple's OCSP responder whether a certificate is revoked. */
  enableOnlineChecks: boolean;
  createApiClient: (environment: Environment) => AppStoreServerAPIClient;
}

interface Connection {
  referencePrefix: string;
  verifier: SignedDataVerifier;
  apiClient: AppStoreServerAPIClient;
}

function toStoreStatus(
  { status }: LastTransactionsItem,
  { expiresDate, revocationDate }: JWSTransactionDecodedPayload,
  { autoRenewStatus, gracePeriodExpiresDate }: JWSRenewalInfoDecodedPayload,
): StoreStatus {
  if (revocationDate) return { status: 'ended' };
  if (status === Status.ACTIVE && expiresDate) {
    const willRenew = autoRenewStatus === AutoRenewStatus.ON;
    return { status: 'active', expiresAt: new Date(expiresDate), willRenew };
  }
  if (status === Status.BILLING_GRACE_PERIOD && gracePeriodExpiresDate) {
    return { status: 'active', expiresAt: new Date(gracePeriodExpiresDate), willRenew: false };
  }
  return { status: status === Status.BILLING_RETRY ? 'suspended' : 'ended' };
}

/** Returns null for a transaction of another environment. */
async function decodeTransaction(
  { verifier }: Connection,
  purchaseToken: string,
): Promise<JWSTransactionDecodedPayload | null> {
  try {
    return await verifier.verifyAndDecodeTransaction(purchaseToken);
  } catch (error) {
    if (!(error instanceof VerificationException)) throw error;
    if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) throw error;
    if (error.status === VerificationStatus.INVALID_ENVIRONMENT) return null;
    throw new ApiError(
      'invalidPurchase',
      `purchaseToken was rejected with ${VerificationStatus[error.status]}`,
    );
  }
}

/** Apple's client has no timeout option. */
async function awaitStoreResponse(request: Promise<StoreSubscription>): Promise<StoreSubscription> {
  try {
    const response = await Promise.race([
      request,
      setTimeout(STORE_TIMEOUT_MS, null, { ref: false }),
    ]);
    if (response) return response;
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError('storeUnavailable', 'The App Store request failed', { cause: error });
  }
  throw new ApiError('storeUnavailable', `The App Store timed out after ${STORE_TIMEOUT_MS} ms`);
}

export function createAppStoreVerifier(options: AppStoreOptions): PurchaseVerifier {
  const { rootCertificates, enableOnlineChecks, bundleId, appAppleId, productIds } = options;
  const connections = ENVIRONMENTS.map((environment): Connection => ({
    referencePrefix: `${environment}:`,
    verifier: new SignedDataVerifier(
      rootCertificates,
      enableOnlineChecks,
      environment,
      bundleId,
      appAppleId,
    ),
    apiClient: options.createApiClient(environment),
  }));

  async function fetchSubscription(
    { referencePrefix, verifier, apiClient }: Connection,
    originalTransactionId: string,
  ): Promise<StoreSubscription> {
    const { data: groups = [] } = await apiClient.getAllSubscriptionStatuses(originalTransactionId);
    const item = groups
      .flatMap((group) => group.lastTransactions ?? [])
      .find((candidate) => candidate.originalTransactionId === originalTransactionId);
    if (!item?.signedTransactionInfo || !item.signedRenewalInfo) {
      throw new ApiError('invalidPurchase', 'The transaction belongs to no subscription');
    }

    const transaction = await verifier.verifyAndDecodeTransaction(item.signedTransactionInfo);
    const renewalInfo = await verifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo);
    const { productId = '', appAccountToken } = transaction;
    if (!productIds.includes(productId)) {
      throw new ApiError('invalidPurchase', `productId ${productId} does not grant premium`);
    }
    return {
      reference: referencePrefix + originalTransactionId,
      accountId: appAccountToken,
      ...toStoreStatus(item, transaction, renewalInfo),
    };
  }

  // A signed transaction stays valid after a refund, so it only identifies the subscription.
  async function verifyPurchase(purchaseToken: string): Promise<StoreSubscription> {
    for (const connection of connections) {
      const transaction = await decodeTransaction(connection, purchaseToken);
      if (transaction?.originalTransactionId) {
        return fetchSubscription(connection, transaction.originalTransactionId);
      }
    }
    throw new ApiError(
      'invalidPurchase',
      'purchaseToken must be a Production or Sandbox transaction',
    );
  }

  async function getSubscription(reference: string): Promise<StoreSubscription> {
    const connection = connections.find(({ referencePrefix }) =>
      reference.startsWith(referencePrefix),
    );
    if (!connection) throw new ApiError('invalidPurchase', 'reference names no environment');
    try {
      return await fetchSubscription(
        connection,
        reference.slice(connection.referencePrefix.length),
      );
    } catch (error) {
      if (error instanceof APIException && UNKNOWN_TRANSACTION_ERRORS.includes(error.apiError)) {
        throw new ApiError('invalidPurchase', 'reference is unknown to the App Store');
      }
      throw error;
    }
  }

  return {
    productIds,
    verifyPurchase: (purchaseToken) => awaitStoreResponse(verifyPurchase(purchaseToken)),
    getSubscription: (reference) => awaitStoreResponse(getSubscription(reference)),
  };
}
