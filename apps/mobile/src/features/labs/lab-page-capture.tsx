import { LAB_PHOTO_MAX_SIDE_PX, type LabPage } from '@photo-calorie/api-contract';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionScreen } from '../../components/action-screen.tsx';
import { Button } from '../../components/button.tsx';
import { ErrorNotice } from '../../components/error-notice.tsx';
import { Notice } from '../../components/notice.tsx';
import { LoadingView } from '../../components/state-view.tsx';
import { type AppErrorCode, getErrorCode } from '../../services/app-error.ts';
import { useIsOnline } from '../../services/use-is-online.ts';
import { PhotoCapture } from '../photos/photo-capture.tsx';
import { PhotoPreview } from '../photos/photo-frame.tsx';
import { useExtractLabPageMutation } from './lab-queries.ts';

/** Sending the same photo again cannot resolve these. */
const PHOTO_ERROR_CODES: AppErrorCode[] = ['invalidPhoto', 'payloadTooLarge'];

/** A whole screen that photographs one page and has it transcribed. */
export function LabPageCapture({ onPage }: { onPage: (page: LabPage) => void }): ReactNode {
  const { t } = useTranslation(['labs', 'common']);
  const isOnline = useIsOnline();
  const extractMutation = useExtractLabPageMutation();
  const { variables: photoBase64, data: page, error, isPending, reset } = extractMutation;

  function extractPage(newPhotoBase64: string): void {
    extractMutation.mutate(newPhotoBase64, {
      onSuccess: (newPage) => {
        if (newPage.rows.length > 0) onPage(newPage);
      },
    });
  }

  if (!photoBase64) {
    return (
      <PhotoCapture maxSidePx={LAB_PHOTO_MAX_SIDE_PX} onPhoto={extractPage}>
        {isOnline ? (
          <Notice message={t('page.hint')} />
        ) : (
          <Notice icon={WifiOff} title={t('common:offline.title')} message={t('page.offline')} />
        )}
      </PhotoCapture>
    );
  }
  if (isPending) {
    return (
      <ActionScreen
        footer={<LoadingView message={t('page.reading')} />}
        belowFooter={<Button variant="text" label={t('common:cancel')} onPress={reset} />}
      >
        <PhotoPreview photoBase64={photoBase64} />
      </ActionScreen>
    );
  }

  const canRetry = error !== null && !PHOTO_ERROR_CODES.includes(getErrorCode(error));
  const retryButton = <Button label={t('common:retry')} onPress={() => extractPage(photoBase64)} />;
  const retakeButton = (
    <Button variant={canRetry ? 'text' : 'primary'} label={t('page.retake')} onPress={reset} />
  );
  return (
    <ActionScreen
      footer={canRetry ? retryButton : retakeButton}
      belowFooter={canRetry && retakeButton}
    >
      <ErrorNotice error={error} />
      {page?.rows.length === 0 && <Notice isError message={t('page.noRows')} />}
      <PhotoPreview photoBase64={photoBase64} />
    </ActionScreen>
  );
}
