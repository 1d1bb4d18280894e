import {
  type CalendarDate,
  calculateCalorieTarget,
  type Profile,
  type TargetInput,
} from '@photo-calorie/domain';
import type { Database } from '../../database/database.ts';
import type { User } from '../accounts/user-tables.ts';

// The first profile also gives the days before it their target.
const EARLIEST_DATE = '1900-01-01';

/** Returns null without the health consent: a withdrawn profile is kept, but nothing may use it. */
export async function findProfile(database: Database, user: User): Promise<Profile | null> {
  if (!user.healthConsent) return null;

  const profile = await database
    .selectFrom('profiles')
    .select(['sex', 'birthDate', 'heightCm', 'weightKg', 'activityFactor', 'goal', 'rateKgPerWeek'])
    .select(['allergens', 'conditions', 'medications', 'diets', 'dislikes'])
    .where('userId', '=', user.id)
    .executeTakeFirst();
  return profile ?? null;
}

function toTargetInput(profile: Profile): TargetInput {
  const { sex, birthDate, heightCm, weightKg, activityFactor, goal, rateKgPerWeek } = profile;
  const conditions = profile.conditions.filter((condition) => condition === 'pregnancy');
  return { sex, birthDate, heightCm, weightKg, activityFactor, goal, rateKgPerWeek, conditions };
}

/** Stores the profile, and its calorie target from `today` on. */
export async function upsertProfile(
  transaction: Database,
  userId: string,
  profile: Profile,
  today: CalendarDate,
): Promise<void> {
  await transaction
    .insertInto('profiles')
    .values({ ...profile, userId })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(profile))
    .execute();

  const input = toTargetInput(profile);
  await transaction
    .insertInto('targetInputs')
    .values([
      { userId, validFrom: EARLIEST_DATE, input },
      { userId, validFrom: today, input },
    ])
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'validFrom'])
        .doUpdateSet({ input })
        .where('targetInputs.validFrom', '=', today),
    )
    .execute();

  // A move to a time zone further west can leave a row that starts tomorrow.
  await transaction
    .deleteFrom('targetInputs')
    .where('userId', '=', userId)
    .where('validFrom', '>', today)
    .execute();
}

export async function findTargetKcal(
  database: Database,
  userId: string,
  date: CalendarDate,
): Promise<number | null> {
  const row = await database
    .selectFrom('targetInputs')
    .select('input')
    .where('userId', '=', userId)
    .where('validFrom', '<=', date)
    .orderBy('validFrom', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row ? calculateCalorieTarget(row.input, date).kcal : null;
}
