import type { Grant, GrantStates } from '@photo-calorie/api-contract';
import type { Generated } from 'kysely';
import type { User } from '../accounts/user-tables.ts';

export interface CoachTables {
  /** A pending link is an invite. A revoked link never becomes active again. */
  coachLinks: {
    /** The member. */
    userId: string;
    id: string;
    coachId: string | null;
    status: 'pending' | 'active' | 'revoked';
    inviteCode: string;
    inviteExpiresAt: Date;
    grantStates: Generated<GrantStates>;
  };
}

export interface LinkKey {
  userId: string;
  id: string;
}

/** A member, with what one coach may read of them. */
export type LinkedClient = User & { grants: Grant[] };
