import type { Dependencies } from './dependencies.ts';
import { sendAppleRevocations } from './features/auth/apple-revocations.ts';
import { deleteExpiredAppleNonces } from './features/auth/apple-sign-in-service.ts';
import { deleteExpiredSessions } from './features/auth/session-service.ts';
import { deleteExpiredChallenges } from './features/auth/sign-in-code-service.ts';
import { deleteOldPhotos } from './features/scans/photo-store.ts';
import { deleteOldQuotaUnits } from './features/scans/scan-quota.ts';
import { failExpiredScans } from './features/scans/scan-service.ts';
import { reverifyDueSubscriptions } from './features/subscriptions/subscription-service.ts';
import { deleteExpiredRateLimits } from './http/rate-limit.ts';

const CLEANUP_TASKS = [
  deleteOldPhotos,
  failExpiredScans,
  deleteOldQuotaUnits,
  deleteExpiredChallenges,
  deleteExpiredSessions,
  deleteExpiredRateLimits,
  deleteExpiredAppleNonces,
  reverifyDueSubscriptions,
  sendAppleRevocations,
];

/** Each task is idempotent, so every process may run it. A failing task stops no other. */
export async function runCleanup(dependencies: Dependencies): Promise<void> {
  for (const task of CLEANUP_TASKS) {
    try {
      await task(dependencies);
    } catch (error) {
      dependencies.logger.error({ err: error, task: task.name }, 'cleanup task failed');
    }
  }
}
