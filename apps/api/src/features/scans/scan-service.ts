import {
  MEAL_PHOTO_MAX_SIDE_PX,
  type ScanAnswer,
  type ScanRequest,
} from '@photo-calorie/api-contract';
import type { Profile } from '@photo-calorie/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { Dependencies } from '../../dependencies.ts';
import { assertAccess } from '../../http/access-control.ts';
import { ApiError } from '../../http/api-error.ts';
import { consumeModelCall } from '../../http/rate-limit.ts';
import { getUser, runWithUserLock } from '../accounts/user-repository.ts';
import { runWithHealthConsent } from '../consents/consent-lock.ts';
import { findProfile } from '../profiles/profile-repository.ts';
import { analyzeMeal, type ScanOutcome } from './analyze-meal.ts';
import { normalizePhoto } from './normalize-photo.ts';
import { deletePhoto, readPhoto, writePhoto } from './photo-store.ts';
import { claimQuotaUnit, hasQuotaUnit, releaseReservation } from './scan-quota.ts';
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

interface PendingScan {
  scan: ScanRow;
  /** Read under the user's lock, so that it is null after a withdrawal of the health consent. */
  profile: Profile | null;
}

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

function storeOutcome(
  { database, clock }: Dependencies,
  scan: ScanRow,
  outcome: ScanOutcome,
): Promise<ScanRow | undefined> {
  const expiresAt =
    outcome.status === 'clarifying' ? addMilliseconds(clock.getTime(), ANSWER_TIMEOUT_MS) : null;
  return updateScan(database, scan, { ...outcome, expiresAt });
}

/** Calls the model for a pending scan. The photo is on disk only while a question is open. */
async function runAnalysis(
  dependencies: Dependencies,
  { scan, profile }: PendingScan,
  photo: Buffer,
): Promise<ScanRow> {
  const { mode, language, note, clarifications } = scan;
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
  key: ScanKey,
  { mode, language, note = '' }: ScanRequest,
): Promise<PendingScan | null> {
  return runWithUserLock(dependencies.database, key.userId, async (transaction) => {
    const user = await getUser(transaction, key.userId);
    if (mode === 'full') assertAccess(user, 'consentingMember');

    const isRepeated = (await findScan(transaction, key)) ?? (await hasQuotaUnit(transaction, key));
    if (isRepeated) return null;

    const now = dependencies.clock.getTime();
    const expiresAt = getAnalysisDeadline(dependencies);
    if (mode === 'full') {
      await claimQuotaUnit(transaction, user, { scanId: key.id, now, reservedUntil: expiresAt });
    }
    const scan = await insertScan(transaction, {
      ...key,
      mode,
      language,
      note: note.trim(),
      status: 'pending',
      expiresAt,
      createdAt: now,
    });
    return { scan, profile: await findProfile(transaction, user) };
  });
}

/** A repeated request returns the stored scan and neither calls the model nor uses quota again. */
export async function startScan(
  dependencies: Dependencies,
  key: ScanKey,
  request: ScanRequest,
): Promise<ScanRow> {
  await consumeModelCall(dependencies, key.userId);

  // sharp decodes in its own thread while the database stores the scan.
  const [photo, newScan] = await Promise.allSettled([
    normalizePhoto(request.photoBase64, MEAL_PHOTO_MAX_SIDE_PX),
    createPendingScan(dependencies, key, request),
  ]);
  if (newScan.status === 'rejected') throw newScan.reason;
  if (!newScan.value) return getScan(dependencies, key);
  if (photo.status === 'rejected') {
    await deleteScan(dependencies, key);
    throw photo.reason;
  }
  return runAnalysis(dependencies, newScan.value, photo.value);
}

/** Makes the scan pending again. Returns null if the question is no longer open. */
function storeAnswer(
  dependencies: Dependencies,
  key: ScanKey,
  { questionIndex, answer }: ScanAnswer,
): Promise<PendingScan | null> {
  return runWithUserLock(dependencies.database, key.userId, async (transaction) => {
    const scan = await findScan(transaction, key);
    if (!scan?.question || isExpired(scan, dependencies.clock.getTime())) return null;
    if (scan.clarifications.length !== questionIndex) return null;

    const user = await getUser(transaction, key.userId);
    if (scan.mode === 'full') assertAccess(user, 'consentingMember');

    const clarifications = [...scan.clarifications, { question: scan.question.text, answer }];
    const updatedScan = await updateScan(transaction, scan, {
      status: 'pending',
      question: null,
      clarifications: JSON.stringify(clarifications),
      expiresAt: getAnalysisDeadline(dependencies),
    });
    if (!updatedScan) return null;
    return { scan: updatedScan, profile: await findProfile(transaction, user) };
  });
}

/** An answer to a question that is no longer open changes nothing, so it can be repeated. */
export async function answerQuestion(
  dependencies: Dependencies,
  key: ScanKey,
  answer: ScanAnswer,
): Promise<ScanRow> {
  const pendingScan = await storeAnswer(dependencies, key, answer);
  if (!pendingScan) return getScan(dependencies, key);

  const photo = await readPhoto(dependencies, key);
  if (photo) return runAnalysis(dependencies, pendingScan, photo);

  await storeOutcome(dependencies, pendingScan.scan, { status: 'failed', failure: 'expired' });
  return getScan(dependencies, key);
}

/** Also works for a deleted scan, whose meal may live on in the diary. */
export function upgradeScan({ database, clock }: Dependencies, key: ScanKey): Promise<void> {
  return runWithHealthConsent(database, key.userId, async (transaction, user) => {
    const scan = await findScan(transaction, key);
    if (scan && !scan.meal) {
      throw new ApiError('invalidRequest', `status must be done, received ${scan.status}`);
    }
    if (scan?.mode === 'full' || (await hasQuotaUnit(transaction, key))) return;

    await claimQuotaUnit(transaction, user, {
      scanId: key.id,
      now: clock.getTime(),
      reservedUntil: null,
    });
    if (scan?.meal) {
      await updateScan(transaction, scan, {
        mode: 'full',
        meal: { ...scan.meal, checkScope: 'all' },
        expiresAt: null,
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
