import type { ScanMode, ScanRequest } from '@photo-calorie/api-contract';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionScreen } from '../../components/action-screen.tsx';
import { Button } from '../../components/button.tsx';
import { ErrorNotice } from '../../components/error-notice.tsx';
import { Column } from '../../components/layout.tsx';
import { Notice } from '../../components/notice.tsx';
import { Screen } from '../../components/screen.tsx';
import { LoadingView } from '../../components/state-view.tsx';
import { getErrorCode } from '../../services/app-error.ts';
import { useFoodCatalog } from '../foods/use-food-catalog.ts';
import { PhotoPreview } from '../photos/photo-frame.tsx';
import { usePremium } from '../subscriptions/use-premium.ts';
import { ClarifySheet } from './clarify-sheet.tsx';
import type { ScanState } from './use-scan.ts';

/** Failures that the same photo would cause again. */
const PHOTO_FAILURES: readonly string[] = [
  'noFood',
  'tooManyQuestions',
  'invalidPhoto',
  'payloadTooLarge',
];

function FailureNotice({ scanState }: { scanState: ScanState }): ReactNode {
  const { request, scan, error } = scanState;
  const { t } = useTranslation('scans');
  const premium = usePremium();
  if (premium && getErrorCode(error) === 'quotaExceeded') {
    return <Notice message={t('readyToSend')} />;
  }
  if (scan?.status === 'failed') {
    const failureText = t(`failures.${scan.failure}`);
    if (premium || request?.mode === 'quick') return <Notice isError message={failureText} />;
    return <Notice isError title={failureText} message={t('notCounted')} />;
  }
  if (getErrorCode(error) === 'networkError') {
    return (
      <Notice isError icon={WifiOff} title={t('offline.title')} message={t('offline.afterPhoto')} />
    );
  }
  return <ErrorNotice error={error} />;
}

interface ScanProgressProps {
  scanState: ScanState;
  request: ScanRequest;
  /** Differs from the request's mode when the quota has run out meanwhile. */
  retryMode: ScanMode;
  onRetry: (photoBase64: string) => void;
  /** Offered after a failure, beside retrying and retaking. */
  fallbackAction: ReactNode;
}

/** Shows the photo while it is analyzed, under a question, or with the reason that it failed. */
export function ScanProgress({
  scanState,
  request: { photoBase64, mode },
  retryMode,
  onRetry,
  fallbackAction,
}: ScanProgressProps): ReactNode {
  const { scan, error, answerQuestion, discardScan } = scanState;
  const { t } = useTranslation('scans');
  // Loads during the analysis, so that the result appears together with its checks.
  useFoodCatalog();
  const hasFailed = error !== null || scan?.status === 'failed';
  const canRetry = !PHOTO_FAILURES.includes(
    scan?.status === 'failed' ? scan.failure : getErrorCode(error),
  );

  if (hasFailed) {
    const isDowngraded = mode === 'full' && retryMode === 'quick';
    const retryButton = (
      <Button
        label={t(isDowngraded ? 'retryAsQuickScan' : 'retry')}
        onPress={() => onRetry(photoBase64)}
      />
    );
    const retakeButton = (
      <Button variant={canRetry ? 'text' : 'primary'} label={t('retake')} onPress={discardScan} />
    );
    return (
      <ActionScreen
        footer={canRetry ? retryButton : retakeButton}
        belowFooter={
          <Column>
            {canRetry && retakeButton}
            {fallbackAction}
          </Column>
        }
      >
        <FailureNotice scanState={scanState} />
        <PhotoPreview photoBase64={photoBase64} />
      </ActionScreen>
    );
  }
  return (
    <Screen footer={<LoadingView message={t('analyzing')} />}>
      <PhotoPreview photoBase64={photoBase64} />
      {scan?.status === 'clarifying' && (
        <ClarifySheet
          question={scan.question}
          onAnswer={(answer) => answerQuestion({ questionIndex: scan.questionIndex, answer })}
          onDiscard={discardScan}
        />
      )}
    </Screen>
  );
}
