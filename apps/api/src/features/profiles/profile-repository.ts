import {
  type CalendarDate,
  calculateCalorieTarget,
  type Profile,
  type TargetInput,
} from '@photo-calorie/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { User } from '../accounts/user-tables.ts';
import type { RecordedWeight } from './profile-tables.ts';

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

export function toTargetInput(profile: Profile): TargetInput {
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

export function getProfileWeight(database: Database, userId: string): Promise<RecordedWeight> {
  return database
    .selectFrom('profileWeights')
    .select(['kg', 'date', 'updatedAt'])
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
}

export async function upsertProfileWeight(
  database: Database,
  userId: string,
  weight: RecordedWeight,
): Promise<void> {
  await database
    .insertInto('profileWeights')
    .values({ ...weight, userId })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(weight))
    .execute();
}

export async function findTargetKcal(
  database: Database,
  userId: string,
  date: CalendarDate,
): Promise<number | null> {
  return (await getTargetKcalByDate(database, userId, [date])).get(date) ?? null;
}

/** The map is empty without a profile. */
export async function getTargetKcalByDate(
  database: Database,
  userId: string,
  dates: CalendarDate[],
): Promise<Map<CalendarDate, number>> {
  const inputOnDate = database
    .selectFrom('targetInputs')
    .select('input')
    .where('userId', '=', userId)
    .where('validFrom', '<=', sql.ref<CalendarDate>('date'))
    .orderBy('validFrom', 'desc')
    .limit(1);
  const { rows } = await sql<{ date: CalendarDate; input: TargetInput }>`
    SELECT date, input
    FROM unnest(${dates}::date[]) AS date, LATERAL ${inputOnDate} AS target
  `.execute(database);
  return new Map(rows.map(({ date, input }) => [date, calculateCalorieTarget(input, date).kcal]));
}
