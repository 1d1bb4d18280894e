import type { Scan } from '@photo-calorie/api-contract';
import { evaluateChecks } from '@photo-calorie/domain';
import type { Dependencies } from '../../dependencies.ts';
import type { User } from '../accounts/user-tables.ts';
import { findProfile } from '../profiles/profile-repository.ts';
import { isExpired } from './scan-service.ts';
import type { ScanRow } from './scan-tables.ts';

/** Rates a finished scan for the user's current profile. */
export async function createScanResponse(
  { database, clock, catalog }: Dependencies,
  user: User,
  scan: ScanRow,
): Promise<Scan> {
  const { meal, failure, question } = scan;
  const base = { id: scan.id, mode: scan.mode, createdAt: scan.createdAt.toISOString() };

  if (meal) {
    const checks = evaluateChecks(meal, await findProfile(database, user), catalog);
    return { ...base, status: 'done', meal, remark: scan.remark, checks };
  }
  if (failure) return { ...base, status: 'failed', failure };
  if (isExpired(scan, clock.getTime())) return { ...base, status: 'failed', failure: 'expired' };
  if (question) {
    return { ...base, status: 'clarifying', question, questionIndex: scan.clarifications.length };
  }
  return { ...base, status: 'pending' };
}
