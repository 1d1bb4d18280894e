import type { Scan, ScanAnswer, ScanRequest } from '@photo-calorie/api-contract';
import { onlineManager, useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AppError } from '../../services/app-error.ts';
import { useServices } from '../../services/services.ts';
import { useSession } from '../../services/session/session.ts';
import { SCANS_QUERY_KEY, useDeleteScanMutation } from './scan-queries.ts';
import { sendAnswer, sendPhoto, type SettledScan } from './scan-requests.ts';

export type FinishedScan = Extract<Scan, { status: 'done' }>;

interface ScanStep {
  request: ScanRequest;
  answer?: ScanAnswer;
}

interface ScanHandlers {
  onDone: (scan: FinishedScan, photoBase64: string) => void;
  onError: (error: Error) => void;
}

export interface ScanState {
  /** Holds the photo, in memory only, from `startScan` until `discardScan`. */
  request: ScanRequest | undefined;
  scan: SettledScan | undefined;
  error: Error | null;
  startScan: (request: ScanRequest) => void;
  answerQuestion: (answer: ScanAnswer) => void;
  discardScan: () => void;
}

/** Runs one scan from the upload through its questions to the result. */
export function useScan({ onDone, onError }: ScanHandlers): ScanState {
  const { createId } = useServices();
  const { callApi, queryClient } = useSession();
  const deleteScanMutation = useDeleteScanMutation();
  // Kept until the scan is done or failed, so that a retry never counts against the quota twice.
  const unfinishedIdRef = useRef<string | null>(null);

  const mutation = useMutation({
    mutationFn: async ({ request, answer }: ScanStep) => {
      if (!onlineManager.isOnline()) throw new AppError('networkError', 'The device is offline');

      unfinishedIdRef.current ??= createId();
      const id = unfinishedIdRef.current;
      const scan = await (answer
        ? sendAnswer(callApi, id, answer)
        : sendPhoto(callApi, id, request));
      if (scan.status !== 'clarifying') unfinishedIdRef.current = null;
      return scan;
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: SCANS_QUERY_KEY }),
  });

  function sendStep(step: ScanStep): void {
    mutation.mutate(step, {
      onError,
      onSuccess: (scan) => {
        if (scan.status === 'done') onDone(scan, step.request.photoBase64);
      },
    });
  }

  /** Frees the reserved quota and the stored photo now, instead of when the scan expires. */
  function abandonUnfinishedScan(): void {
    if (unfinishedIdRef.current) deleteScanMutation.mutate(unfinishedIdRef.current);
    unfinishedIdRef.current = null;
  }

  const abandonOnUnmount = useEffectEvent(abandonUnfinishedScan);
  useEffect(() => () => abandonOnUnmount(), []);

  return {
    request: mutation.variables?.request,
    scan: mutation.data,
    error: mutation.error,
    startScan: (request) => sendStep({ request }),
    answerQuestion: (answer) => {
      if (mutation.variables) sendStep({ request: mutation.variables.request, answer });
    },
    discardScan: () => {
      abandonUnfinishedScan();
      mutation.reset();
    },
  };
}
