import type { ScanQuota } from '@photo-calorie/api-contract';
import { getCalendarDate } from '@photo-calorie/domain';
import { subDays } from 'date-fns/subDays';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import type { User } from '../accounts/user-tables.ts';
import { getEntitlement } from '../subscriptions/subscription-repository.ts';
import type { ScanKey } from './scan-tables.ts';

const DAILY_FULL_SCAN_LIMIT = 6;

// Longer than a calendar day in any time zone.
const UNIT_RETENTION_DAYS = 2;

interface UnitClaim {
  scanId: string;
  now: Date;
  /** Null uses the unit for good. */
  reservedUntil: Date | null;
}

/**
 * A unit counts until its day has ended both in the zone in which it was used and in the user's
 * current zone, so that changing the zone never yields a second allowance.
 */
async function countUnitsToday(database: Database, user: User, now: Date): Promise<number> {
  const units = await database
    .selectFrom('quotaUnits')
    .select(['createdAt', 'timeZone'])
    .where('userId', '=', user.id)
    .where((builder) => builder('reservedUntil', 'is', null).or('reservedUntil', '>', now))
    .execute();

  return units.filter((unit) =>
    [unit.timeZone, user.timeZone].some(
      (timeZone) => getCalendarDate(unit.createdAt, timeZone) === getCalendarDate(now, timeZone),
    ),
  ).length;
}

export async function getScanQuota(database: Database, user: User, now: Date): Promise<ScanQuota> {
  const { accessLevel } = await getEntitlement(database, user.id, now);
  if (accessLevel === 'premium') return { dailyLimit: DAILY_FULL_SCAN_LIMIT, remainingCount: null };

  const usedCount = await countUnitsToday(database, user, now);
  return {
    dailyLimit: DAILY_FULL_SCAN_LIMIT,
    remainingCount: Math.max(DAILY_FULL_SCAN_LIMIT - usedCount, 0),
  };
}

export async function hasQuotaUnit(database: Database, { userId, id }: ScanKey): Promise<boolean> {
  const unit = await database
    .selectFrom('quotaUnits')
    .select('scanId')
    .where('userId', '=', userId)
    .where('scanId', '=', id)
    .executeTakeFirst();
  return unit !== undefined;
}

/** Requires the user lock, which makes the count and the insert one step. */
export async function claimQuotaUnit(
  transaction: Database,
  user: User,
  { scanId, now, reservedUntil }: UnitClaim,
): Promise<void> {
  const { remainingCount, dailyLimit } = await getScanQuota(transaction, user, now);
  if (remainingCount === 0) {
    throw new ApiError('quotaExceeded', `All ${dailyLimit} full scans of the day are used`);
  }
  await transaction
    .insertInto('quotaUnits')
    .values({ userId: user.id, scanId, timeZone: user.timeZone, reservedUntil, createdAt: now })
    .execute();
}

export async function releaseReservation(
  database: Database,
  { userId, id }: ScanKey,
): Promise<void> {
  await database
    .deleteFrom('quotaUnits')
    .where('userId', '=', userId)
    .where('scanId', '=', id)
    .where('reservedUntil', 'is not', null)
    .execute();
}

export async function deleteOldQuotaUnits({ database, clock }: Dependencies): Promise<void> {
  const cutoff = subDays(clock.getTime(), UNIT_RETENTION_DAYS);
  await database.deleteFrom('quotaUnits').where('createdAt', '<', cutoff).execute();
}
