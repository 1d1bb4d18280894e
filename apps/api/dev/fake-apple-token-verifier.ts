import { type } from 'arktype';
import type { AppleTokenVerifier } from '../src/adapters/apple-token-verifier/apple-token-verifier.ts';
import { ApiError } from '../src/http/api-error.ts';

const fakeTokenSchema = type('string.json.parse').to({
  subject: 'string',
  verifiedEmail: 'string | null',
});

/** Accepts an identity token that is the identity as JSON, and appends to `revokedTokens`. */
export function createFakeAppleTokenVerifier(revokedTokens: string[] = []): AppleTokenVerifier {
  return {
    verifyCredential({ identityToken }) {
      const identity = fakeTokenSchema(identityToken);
      if (identity instanceof type.errors) {
        return Promise.reject(new ApiError('invalidAppleCredential', identity.summary));
      }
      return Promise.resolve({ ...identity, refreshToken: `refresh-token-of-${identity.subject}` });
    },
    revokeToken(refreshToken) {
      revokedTokens.push(refreshToken);
      return Promise.resolve();
    },
  };
}
