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
import { ResponseError } from '../response-error.ts';
import { awaitStoreResponse } from './await-store-response.ts';
import type { PurchaseVerifier, StoreStatus, StoreSubscription } from './purchase-verifier.ts';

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
  /** Asks Apple's OCSP responder whether a certificate of the store's response is revoked. */
  enableOnlineChecks: boolean;
  createApiClient: (environment: Environment) => AppStoreServerAPIClient;
}

interface Connection {
  referencePrefix: string;
  purchaseTokenVerifier: SignedDataVerifier;
  responseVerifier: SignedDataVerifier;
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
  { purchaseTokenVerifier }: Connection,
  purchaseToken: string,
): Promise<JWSTransactionDecodedPayload | null> {
  try {
    return await purchaseTokenVerifier.verifyAndDecodeTransaction(purchaseToken);
  } catch (error) {
    if (!(error instanceof VerificationException)) throw error;
    if (error.status === VerificationStatus.INVALID_ENVIRONMENT) return null;
    throw new ApiError(
      'invalidPurchase',
      `purchaseToken was rejected with ${VerificationStatus[error.status]}`,
    );
  }
}

/** An `APIException` has no `code`, so the log would show only its type. */
function throwResponseError(error: unknown): never {
  if (!(error instanceof APIException)) throw error;
  throw new ResponseError(error.apiError ?? error.httpStatusCode);
}

function createConnection(options: AppStoreOptions, environment: Environment): Connection {
  const { rootCertificates, bundleId, appAppleId } = options;
  const createVerifier = (enableOnlineChecks: boolean): SignedDataVerifier =>
    new SignedDataVerifier(rootCertificates, enableOnlineChecks, environment, bundleId, appAppleId);
  return {
    referencePrefix: `${environment}:`,
    // Online checks reject a certificate that has expired since the phone received the transaction.
    purchaseTokenVerifier: createVerifier(false),
    responseVerifier: createVerifier(options.enableOnlineChecks),
    apiClient: options.createApiClient(environment),
  };
}

export function createAppStoreVerifier(options: AppStoreOptions): PurchaseVerifier {
  const { productIds } = options;
  const connections = ENVIRONMENTS.map((environment) => createConnection(options, environment));

  async function fetchSubscription(
    { referencePrefix, responseVerifier, apiClient }: Connection,
    originalTransactionId: string,
  ): Promise<StoreSubscription> {
    const { data: groups = [] } = await apiClient.getAllSubscriptionStatuses(originalTransactionId);
    const item = groups
      .flatMap((group) => group.lastTransactions ?? [])
      .find((candidate) => candidate.originalTransactionId === originalTransactionId);
    if (!item?.signedTransactionInfo || !item.signedRenewalInfo) {
      throw new ApiError('invalidPurchase', 'The transaction belongs to no subscription');
    }

    const transaction = await responseVerifier.verifyAndDecodeTransaction(
      item.signedTransactionInfo,
    );
    const renewalInfo = await responseVerifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo);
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
    verifyPurchase: (purchaseToken) =>
      awaitStoreResponse(verifyPurchase(purchaseToken).catch(throwResponseError)),
    getSubscription: (reference) =>
      awaitStoreResponse(getSubscription(reference).catch(throwResponseError)),
  };
}
