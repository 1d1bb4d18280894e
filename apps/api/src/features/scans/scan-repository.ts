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

/** Returns undefined if the scan was deleted or changed its status since `scan` was read. */
export function updateScan(
  database: Database,
  scan: ScanRow,
  changes: Updateable<ScanTables['scans']>,
): Promise<ScanRow | undefined> {
  return database
    .updateTable('scans')
    .set(changes)
    .where('userId', '=', scan.userId)
    .where('id', '=', scan.id)
    .where('sequenceNumber', '=', scan.sequenceNumber)
    .where('status', '=', scan.status)
    .returningAll()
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
    .select(['id', 'createdAt', 'meal', 'sequenceNumber'])
    .where('userId', '=', userId)
    .where('status', '=', 'done')
    .where('sequenceNumber', '<=', Number(cursor ?? Number.MAX_SAFE_INTEGER))
    .orderBy('sequenceNumber', 'desc')
    .limit(PAGE_SIZE + 1)
    .$narrowType<{ meal: NotNull }>()
    .execute();

  return {
    scans: rows
      .slice(0, PAGE_SIZE)
      .map(({ id, createdAt, meal }) => ({ id, createdAt: createdAt.toISOString(), meal })),
    nextCursor: rows[PAGE_SIZE]?.sequenceNumber.toString() ?? null,
  };
}
