import {
  answerScanRoute,
  getScanRoute,
  type Scan,
  type ScanAnswer,
  type ScanRequest,
  startScanRoute,
} from '@photo-calorie/api-contract';
import { type CallApi, MODEL_REQUEST_TIMEOUT_MS } from '../../services/api/api-client.ts';
import { getErrorCode } from '../../services/app-error.ts';

const POLL_INTERVAL_MS = 1000;
const REQUEST_OPTIONS = { timeoutMs: MODEL_REQUEST_TIMEOUT_MS };

export type SettledScan = Exclude<Scan, { status: 'pending' }>;

/** Retries once after a network error. If the first attempt did arrive, waits for its outcome. */
async function sendUntilSettled(
  callApi: CallApi,
  sendRequest: () => Promise<Scan>,
): Promise<SettledScan> {
  let scan = await sendRequest().catch((error: unknown) => {
    if (getErrorCode(error) !== 'networkError') throw error;
    return sendRequest();
  });
  while (scan.status === 'pending') {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    scan = await callApi(getScanRoute, { params: { id: scan.id } });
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
