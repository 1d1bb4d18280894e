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
  rateLimits: { key: string; points: number; expire: number | null };
}
