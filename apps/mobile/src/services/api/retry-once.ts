import { getErrorCode } from '../app-error.ts';

/** Sends an idempotent request again if it or its response was lost. */
export async function retryOnce<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  try {
    return await sendRequest();
  } catch (error) {
    if (getErrorCode(error) !== 'networkError') throw error;
    return sendRequest();
  }
}
