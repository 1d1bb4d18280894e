import {
  AGE_YEARS_RANGE,
  type CalendarDate,
  getAgeYears,
  getCalendarDate,
  isAllowedAge,
  type Profile,
} from '@photo-calorie/domain';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import type { User } from '../accounts/user-tables.ts';
import { runWithHealthConsent } from '../consents/consent-lock.ts';
import {
  findProfile,
  getProfileWeight,
  upsertProfile,
  upsertProfileWeight,
} from './profile-repository.ts';
import type { RecordedWeight } from './profile-tables.ts';

export async function saveProfile(
  { database, clock }: Dependencies,
  user: User,
  profile: Profile,
): Promise<void> {
  const today = getCalendarDate(clock.getTime(), user.timeZone);
  if (!isAllowedAge(profile.birthDate, today)) {
    const { min, max } = AGE_YEARS_RANGE;
    const ageYears = getAgeYears(profile.birthDate, today);
    throw new ApiError('invalidAge', `age must be between ${min} and ${max}, received ${ageYears}`);
  }

  await runWithHealthConsent(database, user.id, async (transaction) => {
    const storedProfile = await findProfile(transaction, user);
    if (profile.weightKg !== storedProfile?.weightKg) {
      const weight = { kg: profile.weightKg, date: today, updatedAt: clock.getTime() };
      await upsertProfileWeight(transaction, user.id, weight);
    }
    await upsertProfile(transaction, user.id, profile, today);
  });
}

function isOlder(left: RecordedWeight, right: RecordedWeight): boolean {
  return left.date === right.date ? left.updatedAt < right.updatedAt : left.date < right.date;
}

/**
 * Sets the profile's weight, and with it the target from `today` on, to the newer of the diary's
 * newest weight and the weight that was last typed into the profile.
 */
export async function applyDiaryWeight(
  transaction: Database,
  user: User,
  diaryWeight: RecordedWeight | undefined,
  today: CalendarDate,
): Promise<void> {
  const profile = await findProfile(transaction, user);
  if (!profile) return;

  const profileWeight = await getProfileWeight(transaction, user.id);
  const { kg } = !diaryWeight || isOlder(diaryWeight, profileWeight) ? profileWeight : diaryWeight;
  if (kg !== profile.weightKg) {
    await upsertProfile(transaction, user.id, { ...profile, weightKg: kg }, today);
  }
}
