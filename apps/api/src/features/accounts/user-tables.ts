import type { ConsentKind, Role } from '@photo-calorie/api-contract';
import type { Language } from '@photo-calorie/domain';
import type { Generated, Selectable } from 'kysely';

export interface UserTables {
  users: {
    id: Generated<string>;
    role: Role;
    email: string | null;
    displayName: Generated<string>;
    country: string;
    timeZone: string;
    /** The newest decision of each kind in `consents`, so that a request needs one query. */
    healthConsent: boolean | null;
    coachSharingConsent: boolean | null;
    createdAt: Date;
  };
  /** Append-only. */
  consents: {
    id: Generated<number>;
    userId: string;
    kind: ConsentKind;
    isGranted: boolean;
    textVersion: string;
    language: Language;
    createdAt: Date;
  };
}

export type User = Selectable<UserTables['users']>;
