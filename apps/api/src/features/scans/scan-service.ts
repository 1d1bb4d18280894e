import {
  MEAL_PHOTO_MAX_SIDE_PX,
  type ScanAnswer,
  type ScanRequest,
} from '@photo-calorie/api-contract';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { Dependencies } from '../../dependencies.ts';
import { assertAccess } from '../../http/access-control.ts';
import { ApiError } from '../../http/api-error.ts';
import { consumeModelCall } from '../../http/rate-limit.ts';
import { runWithUserLock } from '../accounts/user-repository.ts';
import type { User } from '../accounts/user-tables.ts';
import { findProfile } from '../profiles/profile-repository.ts';
import { analyzeMeal, type ScanOutcome } from './analyze-meal.ts';
import { normalizePhoto } from './normalize-photo.ts';
import { deletePhoto, readPhoto, writePhoto } from './photo-store.ts';
import {
  claimQuotaUnit,
  hasQuotaUnit,
  releaseReservation,
  updateReservation,
} from './scan-quota.ts';
import {
  deleteScanRow,
  findScan,
  insertScan,
  markExpiredScansFailed,
  updateScan,
} from './scan-repository.ts';
import type { ScanKey, ScanRow } from './scan-tables.ts';

const ANSWER_TIMEOUT_MS = 15 * 60_000;

// Added to the model's timeout; a scan that is pending for longer has lost its process.
const ANALYSIS_MARGIN_MS = 10_000;

function getAnalysisDeadline({ clock, settings }: Dependencies): Date {
  return addMilliseconds(clock.getTime(), settings.modelTimeoutMs + ANALYSIS_MARGIN_MS);
}

export function isExpired({ expiresAt }: ScanRow, now: Date): boolean {
  return expiresAt !== null && expiresAt <= now;
}

export async function getScan({ database }: Dependencies, key: ScanKey): Promise<ScanRow> {
  const scan = await findScan(database, key);
  if (!scan) throw new ApiError('notFound', `No scan has the id ${key.id}`);
  return scan;
}

/** Stores the outcome together with its effect on the quota. */
function storeOutcome(
  { database, clock }: Dependencies,
  scan: ScanRow,
  outcome: ScanOutcome,
): Promise<ScanRow | undefined> {
  const expiresAt =
    outcome.status === 'clarifying' ? addMilliseconds(clock.getTime(), ANSWER_TIMEOUT_MS) : null;

  return database.transaction().execute(async (transaction) => {
    const storedScan = await updateScan(transaction, scan, { ...outcome, expiresAt });
    if (storedScan?.mode !== 'full') return storedScan;

    if (outcome.status === 'failed') await releaseReservation(transaction, scan);
    else await updateReservation(transaction, scan, expiresAt);
    return storedScan;
  });
}

/** Calls the model for a pending scan. The photo is on disk only while a question is open. */
async function runAnalysis(
  dependencies: Dependencies,
  user: User,
  scan: ScanRow,
  photo: Buffer,
): Promise<ScanRow> {
  const { mode, language, note, clarifications } = scan;
  const profile = await findProfile(dependencies.database, user);
  const outcome = await analyzeMeal(dependencies, {
    photo,
    mode,
    language,
    note,
    clarifications,
    profile,
  });

  if (outcome.status === 'clarifying' && clarifications.length === 0) {
    await writePhoto(dependencies, scan, photo);
  }
  const storedScan = await storeOutcome(dependencies, scan, outcome);
  if (storedScan?.status !== 'clarifying') await deletePhoto(dependencies, scan);
  return storedScan ?? getScan(dependencies, scan);
}

/** Stores a pending scan with its quota reservation. Returns null for an id that has been used. */
function createPendingScan(
  dependencies: Dependencies,
  user: User,
  id: string,
  { mode, language, note = '' }: ScanRequest,
): Promise<ScanRow | null> {
  const key = { userId: user.id, id };
  return runWithUserLock(dependencies.database, user.id, async (transaction) => {
    const isRepeated = (await findScan(transaction, key)) ?? (await hasQuotaUnit(transaction, key));
    if (isRepeated) return null;

    const now = dependencies.clock.getTime();
    const expiresAt = getAnalysisDeadline(dependencies);
    if (mode === 'full') {
      await claimQuotaUnit(transaction, user, { scanId: id, now, reservedUntil: expiresAt });
    }
    return insertScan(transaction, {
      ...key,
      mode,
      language,
      note: note.trim(),
      status: 'pending',
      expiresAt,
      createdAt: now,
    });
  });
}

/** A repeated request returns the stored scan and neither calls the model nor uses quota again. */
export async function startScan(
  dependencies: Dependencies,
  user: User,
  id: string,
  request: ScanRequest,
): Promise<ScanRow> {
  const key = { userId: user.id, id };
  if (request.mode === 'full') assertAccess(user, 'consentingMember');
  await consumeModelCall(dependencies, user.id);

  // sharp decodes in its own thread while the database stores the scan.
  const [photo, newScan] = await Promise.allSettled([
    normalizePhoto(request.photoBase64, MEAL_PHOTO_MAX_SIDE_PX),
    createPendingScan(dependencies, user, id, request),
  ]);
  if (newScan.status === 'rejected') throw newScan.reason;
  if (!newScan.value) return getScan(dependencies, key);
  if (photo.status === 'rejected') {
    await deleteScan(dependencies, key);
    throw photo.reason;
  }
  return runAnalysis(dependencies, user, newScan.value, photo.value);
}

/** An answer to a question that is no longer open changes nothing, so it can be repeated. */
export async function answerQuestion(
  dependencies: Dependencies,
  user: User,
  id: string,
  { questionIndex, answer }: ScanAnswer,
): Promise<ScanRow> {
  const { database, clock } = dependencies;
  const key = { userId: user.id, id };

  const pendingScan = await runWithUserLock(database, user.id, async (transaction) => {
    const scan = await findScan(transaction, key);
    if (!scan?.question || isExpired(scan, clock.getTime())) return null;
    if (scan.clarifications.length !== questionIndex) return null;

    const clarifications = JSON.stringify([
      ...scan.clarifications,
      { question: scan.question.text, answer },
    ]);
    const expiresAt = getAnalysisDeadline(dependencies);
    await updateReservation(transaction, scan, expiresAt);
    return updateScan(transaction, scan, {
      status: 'pending',
      question: null,
      clarifications,
      expiresAt,
    });
  });
  if (!pendingScan) return getScan(dependencies, key);

  const photo = await readPhoto(dependencies, pendingScan);
  if (photo) return runAnalysis(dependencies, user, pendingScan, photo);

  await storeOutcome(dependencies, pendingScan, { status: 'failed', failure: 'expired' });
  return getScan(dependencies, key);
}

/** Also works for a deleted scan, whose meal may live on in the diary. */
export function upgradeScan(
  { database, clock }: Dependencies,
  user: User,
  id: string,
): Promise<void> {
  const key = { userId: user.id, id };
  return runWithUserLock(database, user.id, async (transaction) => {
    const scan = await findScan(transaction, key);
    if (scan && !scan.meal) {
      throw new ApiError('invalidRequest', `status must be done, received ${scan.status}`);
    }
    if (scan?.mode === 'full' || (await hasQuotaUnit(transaction, key))) return;

    await claimQuotaUnit(transaction, user, {
      scanId: id,
      now: clock.getTime(),
      reservedUntil: null,
    });
    if (scan?.meal) {
      await updateScan(transaction, scan, {
        mode: 'full',
        meal: { ...scan.meal, checkScope: 'all' },
      });
    }
  });
}

/** Releases the quota of an unfinished scan only. */
export async function deleteScan(dependencies: Dependencies, key: ScanKey): Promise<void> {
  await runWithUserLock(dependencies.database, key.userId, async (transaction) => {
    await deleteScanRow(transaction, key);
    await releaseReservation(transaction, key);
  });
  await deletePhoto(dependencies, key);
}

export async function failExpiredScans(dependencies: Dependencies): Promise<void> {
  const expiredScans = await markExpiredScansFailed(
    dependencies.database,
    dependencies.clock.getTime(),
  );
  await Promise.all(expiredScans.map((scan) => deletePhoto(dependencies, scan)));
}
