import type { Generated } from 'kysely';

export interface AuthTables {
  signInChallenges: {
    id: string;
    email: string;
    codeHash: string;
    attemptCount: Generated<number>;
    expiresAt: Date;
  };
  sessions: {
    id: Generated<string>;
    userId: string;
    /** Counts the rotations of the refresh token. */
    generation: Generated<number>;
    expiresAt: Date;
  };
  appleIdentities: { subject: string; userId: string; encryptedRefreshToken: string };
  appleNonces: { nonce: Generated<string>; expiresAt: Date };
  /** Refresh tokens of deleted accounts that Apple has yet to revoke. */
  appleRevocations: {
    id: Generated<string>;
    encryptedRefreshToken: string;
    nextAttemptAt: Date;
    expiresAt: Date;
  };
  rateLimits: { key: string; points: number; expire: number | null };
}
