import { type } from 'arktype';

/** Every error code with its HTTP status. Codes are stable; the app translates them. */
export const ERROR_STATUSES = {
  invalidRequest: 400,
  unauthenticated: 401,
  accountDeleted: 401,
  quotaExceeded: 402,
  forbidden: 403,
  healthConsentRequired: 403,
  featureDisabled: 403,
  notFound: 404,
  limitReached: 409,
  purchaseOfAnotherAccount: 409,
  payloadTooLarge: 413,
  invalidCode: 422,
  expiredCode: 422,
  invalidInvite: 422,
  invalidAge: 422,
  invalidPhoto: 422,
  unreadableLink: 422,
  noRecipeFound: 422,
  invalidPurchase: 422,
  invalidAppleCredential: 422,
  rateLimited: 429,
  internalError: 500,
  storeNotConfigured: 501,
  appleSignInNotConfigured: 501,
  invalidModelReply: 502,
  modelBusy: 503,
  modelUnavailable: 503,
  mailUnavailable: 503,
  databaseUnavailable: 503,
  storeUnavailable: 503,
  appleUnavailable: 503,
  modelTimeout: 504,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorResponseSchema = type({
  code: type.enumerated(...(Object.keys(ERROR_STATUSES) as ErrorCode[])),
  /** For developers. Users see the translation of `code`. */
  message: 'string',
});

export type ErrorResponse = typeof errorResponseSchema.infer;
