import { SIGN_IN_CODE_INTERVAL_SECONDS } from '@photo-calorie/api-contract';
import { useSyncExternalStore } from 'react';
import { useServices } from '../../services/services.ts';
import type { SentCode } from './auth-params.ts';

const CLOCK_POLL_INTERVAL_MS = 250;

/** The API sends an address no second code within `SIGN_IN_CODE_INTERVAL_SECONDS`. */
export function getSecondsUntilResend({ sentAt }: SentCode, now: Date): number {
  const elapsedSeconds = (now.getTime() - sentAt.getTime()) / 1000;
  return Math.max(Math.ceil(SIGN_IN_CODE_INTERVAL_SECONDS - elapsedSeconds), 0);
}

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CLOCK_POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

export function useResendCountdown(sentCode: SentCode): number {
  const { getTime } = useServices();
  return useSyncExternalStore(subscribeToClock, () => getSecondsUntilResend(sentCode, getTime()));
}
