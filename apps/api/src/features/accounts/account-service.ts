import type { Account } from '@photo-calorie/api-contract';
import type { Dependencies } from '../../dependencies.ts';
import { findProfile } from '../profiles/profile-repository.ts';
import { getEntitlement } from '../subscriptions/subscription-repository.ts';
import type { User } from './user-tables.ts';

export async function getAccount({ database, clock }: Dependencies, user: User): Promise<Account> {
  const { id, role, email, displayName, country, timeZone } = user;
  return {
    id,
    role,
    email,
    displayName,
    country,
    timeZone,
    consents: { health: user.healthConsent, coachSharing: user.coachSharingConsent },
    profile: await findProfile(database, user),
    entitlement: await getEntitlement(database, id, clock.getTime()),
  };
}
