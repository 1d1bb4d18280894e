import { MAX_MEAL_NOTE_LENGTH, mealSchema } from '@photo-calorie/domain';
import { type } from 'arktype';
import { languageSchema } from './accounts.ts';
import { checkResultSchema } from './checks.ts';
import { idParamsSchema, idSchema, type Route, timestampSchema } from './route.ts';

export const MEAL_PHOTO_MAX_SIDE_PX = 1280;
export const MAX_PHOTO_BODY_BYTES = 8_000_000;

export const photoBase64Schema = type.string.atMostLength(MAX_PHOTO_BODY_BYTES);

const scanModeSchema = type("'quick' | 'full'");
const noteSchema = type(`string <= ${MAX_MEAL_NOTE_LENGTH}`);
const scanQuestionSchema = type({ text: 'string', options: 'string[]' });
const scanFailureSchema = type.enumerated(
  'noFood',
  'tooManyQuestions',
  'modelTimeout',
  'modelBusy',
  'modelUnavailable',
  'invalidModelReply',
  'expired',
);

const scanSchema = type({ id: idSchema, mode: scanModeSchema, createdAt: timestampSchema }).and(
  type.or(
    { status: "'pending'" },
    { status: "'clarifying'", questionIndex: 'number', question: scanQuestionSchema },
    {
      status: "'done'",
      meal: mealSchema,
      /** What the model based its portion estimate on; may be empty. */
      remark: 'string',
      checks: checkResultSchema.array(),
    },
    { status: "'failed'", failure: scanFailureSchema },
  ),
);

export const finishedScanSchema = type({
  id: idSchema,
  createdAt: timestampSchema,
  meal: mealSchema,
});

const scanHistoryEntrySchema = finishedScanSchema.merge({
  /** The diary entry whose corrections `meal` has. */
  entryId: idSchema.or('null'),
});

const scanQuotaSchema = type({
  dailyLimit: 'number',
  /** Full scans left today; null when there is no limit. */
  remainingCount: 'number | null',
});

export type ScanMode = typeof scanModeSchema.infer;
export type ScanQuestion = typeof scanQuestionSchema.infer;
export type ScanFailure = typeof scanFailureSchema.infer;
export type Scan = typeof scanSchema.infer;
export type FinishedScan = typeof finishedScanSchema.infer;
export type ScanHistoryEntry = typeof scanHistoryEntrySchema.infer;
export type ScanQuota = typeof scanQuotaSchema.infer;

export const startScanRoute = {
  method: 'PUT',
  path: '/v1/scans/:id',
  summary: 'Analyze a photo; repeating the request returns the same scan',
  access: 'member',
  params: idParamsSchema,
  body: type({
    mode: scanModeSchema,
    language: languageSchema,
    'note?': noteSchema,
    photoBase64: photoBase64Schema,
  }),
  maxBodyBytes: MAX_PHOTO_BODY_BYTES,
  response: scanSchema,
} satisfies Route;

export type ScanRequest = typeof startScanRoute.body.infer;

export const answerScanRoute = {
  method: 'POST',
  path: '/v1/scans/:id/answers',
  summary: 'Answer a clarifying question; null means "I don\'t know"',
  access: 'member',
  params: idParamsSchema,
  body: type({ questionIndex: '0 <= number.integer <= 10', answer: noteSchema.or('null') }),
  response: scanSchema,
} satisfies Route;

export type ScanAnswer = typeof answerScanRoute.body.infer;

export const upgradeScanRoute = {
  method: 'POST',
  path: '/v1/scans/:id/upgrade',
  summary: 'Make a quick scan a full scan for one quota unit',
  access: 'consentingMember',
  params: idParamsSchema,
} satisfies Route;

export const getScanRoute = {
  method: 'GET',
  path: '/v1/scans/:id',
  summary: 'Read a scan, rated for the current profile',
  access: 'member',
  params: idParamsSchema,
  response: scanSchema,
} satisfies Route;

export const listScansRoute = {
  method: 'GET',
  path: '/v1/scans',
  summary: 'List finished scans, the newest first',
  access: 'member',
  query: type({ 'cursor?': /^\d{1,15}$/ }),
  response: type({ scans: scanHistoryEntrySchema.array(), nextCursor: 'string | null' }),
} satisfies Route;

export type ScanHistoryPage = typeof listScansRoute.response.infer;

export const deleteScanRoute = {
  method: 'DELETE',
  path: '/v1/scans/:id',
  summary: 'Delete a finished scan or abandon an unfinished one',
  access: 'member',
  params: idParamsSchema,
} satisfies Route;

export const getScanQuotaRoute = {
  method: 'GET',
  path: '/v1/scan-quota',
  summary: "Read today's remaining full scans",
  access: 'member',
  response: scanQuotaSchema,
} satisfies Route;
