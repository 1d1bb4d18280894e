import type { ScanHistoryPage } from '@photo-calorie/api-contract';
import type { Insertable, NotNull, Updateable } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { ScanKey, ScanRow, ScanTables } from './scan-tables.ts';

const PAGE_SIZE = 30;

export function insertScan(
  database: Database,
  scan: Insertable<ScanTables['scans']>,
): Promise<ScanRow> {
  return database.insertInto('scans').values(scan).returningAll().executeTakeFirstOrThrow();
}

export function findScan(
  database: Database,
  { userId, id }: ScanKey,
): Promise<ScanRow | undefined> {
  return database
    .selectFrom('scans')
    .selectAll()
    .where('userId', '=', userId)
    .where('id', '=', id)
    .executeTakeFirst();
}

/**
 * Updates the scan and its quota unit, which stays reserved until the scan expires, is used for good
 * when the scan is done, and lapses when it fails. Returns undefined, and changes neither, if the
 * scan was deleted or changed its status since `scan` was read.
 */
export function updateScan(
  database: Database,
  scan: ScanRow,
  changes: Updateable<ScanTables['scans']> & Pick<ScanRow, 'expiresAt'>,
): Promise<ScanRow | undefined> {
  const reservedUntil = changes.status === 'failed' ? scan.createdAt : changes.expiresAt;
  return database
    .with('updatedScan', (builder) =>
      builder
        .updateTable('scans')
        .set(changes)
        .where('userId', '=', scan.userId)
        .where('id', '=', scan.id)
        .where('sequenceNumber', '=', scan.sequenceNumber)
        .where('status', '=', scan.status)
        .returningAll(),
    )
    .with('updatedUnit', (builder) =>
      builder
        .updateTable('quotaUnits')
        .set({ reservedUntil })
        .where('userId', '=', scan.userId)
        .where('scanId', 'in', builder.selectFrom('updatedScan').select('id')),
    )
    .selectFrom('updatedScan')
    .selectAll()
    .executeTakeFirst();
}

export async function deleteScanRow(database: Database, { userId, id }: ScanKey): Promise<void> {
  await database.deleteFrom('scans').where('userId', '=', userId).where('id', '=', id).execute();
}

export function markExpiredScansFailed(database: Database, now: Date): Promise<ScanKey[]> {
  return database
    .updateTable('scans')
    .set({ status: 'failed', failure: 'expired', question: null, expiresAt: null })
    .where('expiresAt', '<=', now)
    .returning(['userId', 'id'])
    .execute();
}

export async function listFinishedScans(
  database: Database,
  userId: string,
  cursor: string | undefined,
): Promise<ScanHistoryPage> {
  const rows = await database
    .selectFrom('scans')
    .select(['id', 'createdAt', 'meal', 'entryId', 'sequenceNumber'])
    .where('userId', '=', userId)
    .where('status', '=', 'done')
    .where('sequenceNumber', '<=', Number(cursor ?? Number.MAX_SAFE_INTEGER))
    .orderBy('sequenceNumber', 'desc')
    .limit(PAGE_SIZE + 1)
    .$narrowType<{ meal: NotNull }>()
    .execute();

  return {
    scans: rows.slice(0, PAGE_SIZE).map(({ id, createdAt, meal, entryId }) => ({
      id,
      createdAt: createdAt.toISOString(),
      meal,
      entryId,
    })),
    nextCursor: rows[PAGE_SIZE]?.sequenceNumber.toString() ?? null,
  };
}
