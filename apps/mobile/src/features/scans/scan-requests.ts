import {
  answerScanRoute,
  getScanRoute,
  type Scan,
  type ScanAnswer,
  type ScanRequest,
  startScanRoute,
} from '@photo-calorie/api-contract';
import { type CallApi, MODEL_REQUEST_TIMEOUT_MS } from '../../services/api/api-client.ts';
import { retryOnce } from '../../services/api/retry-once.ts';

const POLL_INTERVAL_MS = 1000;
const REQUEST_OPTIONS = { timeoutMs: MODEL_REQUEST_TIMEOUT_MS };

export type SettledScan = Exclude<Scan, { status: 'pending' }>;

/** The scan is pending if the attempt before a retry did arrive; this polls for its outcome. */
async function sendUntilSettled(
  callApi: CallApi,
  sendRequest: () => Promise<Scan>,
): Promise<SettledScan> {
  let scan = await retryOnce(sendRequest);
  const params = { id: scan.id };
  while (scan.status === 'pending') {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    scan = await retryOnce(() => callApi(getScanRoute, { params }));
  }
  return scan;
}

export function sendPhoto(callApi: CallApi, id: string, body: ScanRequest): Promise<SettledScan> {
  return sendUntilSettled(callApi, () =>
    callApi(startScanRoute, { params: { id }, body }, REQUEST_OPTIONS),
  );
}

export function sendAnswer(callApi: CallApi, id: string, body: ScanAnswer): Promise<SettledScan> {
  return sendUntilSettled(callApi, () =>
    callApi(answerScanRoute, { params: { id }, body }, REQUEST_OPTIONS),
  );
}
