import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../src/dependencies.ts';
import { findOrCreateUser } from '../src/features/accounts/user-repository.ts';
import type { User } from '../src/features/accounts/user-tables.ts';
import { createInviteCode } from '../src/features/coaches/invite-code.ts';

export const DEMO_COACH_EMAIL = 'coach@example.com';

const GRANTED = { isGranted: true, version: 1 };

/** Creates a coach to whom `member` has granted three of the six categories. */
export async function seedDemoCoach(
  { database, clock }: Dependencies,
  member: User,
): Promise<void> {
  const coach = await findOrCreateUser(database, {
    email: DEMO_COACH_EMAIL,
    displayName: 'Demo Coach',
    role: 'coach',
    country: member.country,
    timeZone: member.timeZone,
    createdAt: clock.getTime(),
  });
  await database
    .insertInto('coachLinks')
    .values({
      userId: member.id,
      id: randomUUID(),
      coachId: coach.id,
      status: 'active',
      inviteCode: createInviteCode(),
      inviteExpiresAt: clock.getTime(),
      grantStates: { diary: GRANTED, weight: GRANTED, profileConditions: GRANTED },
    })
    .execute();
}
