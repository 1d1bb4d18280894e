import { type LabValue, MAX_LAB_VALUE_COUNT } from '@photo-calorie/api-contract';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { ApiError } from '../../http/api-error.ts';
import { runWithHealthConsent } from '../consents/consent-lock.ts';

export function listLabValues(database: Database, userId: string): Promise<LabValue[]> {
  return database
    .selectFrom('labValues')
    .select(['id', 'sampledOn', 'markerName', 'value', 'comparator', 'unit'])
    .select(['referenceText', 'refLow', 'refHigh', 'isRefExclusive'])
    .where('userId', '=', userId)
    .orderBy('sampledOn', 'desc')
    .orderBy('markerName')
    .orderBy('unit')
    .orderBy('value')
    .execute();
}

export async function deleteLabValue(
  database: Database,
  userId: string,
  id: string,
): Promise<void> {
  await database
    .deleteFrom('labValues')
    .where('userId', '=', userId)
    .where('id', '=', id)
    .execute();
}

/** A report that is saved again has new ids, so its values are also recognized by their content. */
async function replaceLabValues(
  database: Database,
  userId: string,
  labValues: LabValue[],
): Promise<void> {
  await sql`
    WITH sent AS (
      SELECT * FROM jsonb_to_recordset(${JSON.stringify(labValues)})
        AS (id uuid, "sampledOn" date, "markerName" text, value double precision, unit text)
    )
    DELETE FROM lab_values
    WHERE user_id = ${userId} AND (
      id IN (SELECT id FROM sent)
      OR (sampled_on, marker_name, value, unit)
        IN (SELECT "sampledOn", "markerName", value, unit FROM sent)
    )
  `.execute(database);
  await database
    .insertInto('labValues')
    .values(labValues.map((labValue) => ({ ...labValue, userId })))
    // Only a value that `labValues` itself repeats can still conflict.
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function saveLabValues(
  database: Database,
  userId: string,
  labValues: LabValue[],
): Promise<void> {
  return runWithHealthConsent(database, userId, async (transaction) => {
    await replaceLabValues(transaction, userId, labValues);

    const { valueCount } = await transaction
      .selectFrom('labValues')
      .select(({ fn }) => fn.countAll<number>().as('valueCount'))
      .where('userId', '=', userId)
      .executeTakeFirstOrThrow();
    if (valueCount > MAX_LAB_VALUE_COUNT) {
      throw new ApiError(
        'limitReached',
        `An account holds at most ${MAX_LAB_VALUE_COUNT} lab values`,
      );
    }
  });
}
