import type { Profile } from '@photo-calorie/domain';
import type { Dependencies } from '../src/dependencies.ts';
import { findOrCreateUser } from '../src/features/accounts/user-repository.ts';
import { recordConsents } from '../src/features/consents/consent-service.ts';
import { DEMO_COACH_EMAIL, seedDemoCoach } from './demo-coach.ts';
import { seedDemoDiary } from './demo-diary.ts';

const DEMO_MEMBER_EMAIL = 'member@example.com';

export const DEMO_ACCOUNTS = [
  {
    email: DEMO_MEMBER_EMAIL,
    description: 'a member with a wheat allergy, high blood pressure and three months of diary',
  },
  {
    email: DEMO_COACH_EMAIL,
    description: "a coach who may read that member's diary, weight and conditions",
  },
];

const DEMO_PROFILE: Profile = {
  sex: 'female',
  birthDate: '1985-04-12',
  heightCm: 168,
  weightKg: 76,
  activityFactor: 1.55,
  goal: 'lose',
  rateKgPerWeek: 0.25,
  allergens: ['wheat'],
  conditions: ['hypertension'],
  medications: ['antihypertensive'],
  diets: [],
  dislikes: [],
};

/** Creates the demo accounts once; later starts keep what was changed in them. */
export async function seedDemoAccounts(dependencies: Dependencies): Promise<void> {
  const user = await findOrCreateUser(dependencies.database, {
    email: DEMO_MEMBER_EMAIL,
    displayName: 'Demo Member',
    role: 'member',
    country: 'DE',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    createdAt: dependencies.clock.getTime(),
  });
  const isSeeded = user.healthConsent !== null;
  if (isSeeded) return;

  const decisions = { health: true, coachSharing: true };
  const member = await recordConsents(dependencies, user.id, {
    decisions,
    textVersion: 'demo',
    language: 'en',
  });
  await seedDemoDiary(dependencies, member, DEMO_PROFILE);
  await seedDemoCoach(dependencies, member);
}
