export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  nonce: string;
}

export interface AppleIdentity {
  /** The token's `sub` claim, which is stable for the developer team. */
  subject: string;
  verifiedEmail: string | null;
  refreshToken: string;
}

/** Both functions reject with an `ApiError`: `invalidAppleCredential` or `appleUnavailable`. */
export interface AppleTokenVerifier {
  verifyCredential: (credential: AppleCredential) => Promise<AppleIdentity>;
  revokeToken: (refreshToken: string) => Promise<void>;
}
