import { AGE_YEARS_RANGE, getAgeYears, getCalendarDate, type Profile } from '@photo-calorie/domain';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { runWithUserLock } from '../accounts/user-repository.ts';
import type { User } from '../accounts/user-tables.ts';
import { upsertProfile } from './profile-repository.ts';

export async function saveProfile(
  { database, clock }: Dependencies,
  user: User,
  profile: Profile,
): Promise<void> {
  const today = getCalendarDate(clock.getTime(), user.timeZone);
  const ageYears = getAgeYears(profile.birthDate, today);
  const { min, max } = AGE_YEARS_RANGE;
  if (ageYears < min || ageYears > max) {
    throw new ApiError('invalidAge', `age must be between ${min} and ${max}, received ${ageYears}`);
  }

  await runWithUserLock(database, user.id, (transaction) =>
    upsertProfile(transaction, user.id, profile, today),
  );
}
