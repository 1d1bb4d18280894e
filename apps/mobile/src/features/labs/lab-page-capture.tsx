import { LAB_PHOTO_MAX_SIDE_PX, type LabPage } from '@photo-calorie/api-contract';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import { ErrorNotice } from '../../components/error-notice.tsx';
import { Column } from '../../components/layout.tsx';
import { Notice } from '../../components/notice.tsx';
import { Screen } from '../../components/screen.tsx';
import { LoadingView } from '../../components/state-view.tsx';
import { useIsOnline } from '../../services/use-is-online.ts';
import { PhotoCapture } from '../photos/photo-capture.tsx';
import { PhotoPreview } from '../photos/photo-frame.tsx';
import { useExtractLabPageMutation } from './lab-queries.ts';

interface LabPageCaptureProps {
  onPage: (page: LabPage) => void;
  /** Absent while there are no values to go back to. */
  onCancel?: () => void;
}

/** A whole screen that photographs one page and has it transcribed. */
export function LabPageCapture({ onPage, onCancel }: LabPageCaptureProps): ReactNode {
  const { t } = useTranslation(['labs', 'common']);
  const isOnline = useIsOnline();
  const extraction = useExtractLabPageMutation();
  const cancelButton = onCancel && (
    <Button variant="text" label={t('page.backToReview')} onPress={onCancel} />
  );

  function extractPage(photoBase64: string): void {
    extraction.mutate(photoBase64, {
      onSuccess: (page) => {
        if (page.rows.length > 0) onPage(page);
      },
    });
  }

  if (extraction.isIdle) {
    return (
      <PhotoCapture maxSidePx={LAB_PHOTO_MAX_SIDE_PX} onPhoto={extractPage}>
        <Column gap="sm">
          {isOnline ? (
            <Notice message={t('page.hint')} />
          ) : (
            <Notice icon={WifiOff} title={t('common:offline.title')} message={t('page.offline')} />
          )}
          {cancelButton}
        </Column>
      </PhotoCapture>
    );
  }

  const { variables: photoBase64, error, isPending } = extraction;
  const failureFooter = (
    <>
      {error && <Button label={t('common:retry')} onPress={() => extractPage(photoBase64)} />}
      <Button
        variant={error ? 'text' : 'primary'}
        label={t('page.retake')}
        onPress={extraction.reset}
      />
      {cancelButton}
    </>
  );
  return (
    <Screen footer={isPending ? <LoadingView message={t('page.reading')} /> : failureFooter}>
      <ErrorNotice error={error} />
      {extraction.data?.rows.length === 0 && <Notice isError message={t('page.noRows')} />}
      <PhotoPreview photoBase64={photoBase64} />
    </Screen>
  );
}
