import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Images from 'lucide-react-native/icons/images';
import Unlink from 'lucide-react-native/icons/unlink';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import { ErrorNotice } from '../../components/error-notice.tsx';
import { Notice } from '../../components/notice.tsx';
import { getErrorCode } from '../../services/app-error.ts';
import { useIsOnline } from '../../services/use-is-online.ts';

interface ImportFailureNoticeProps {
  error: Error | null;
  onPasteText: () => void;
  onPickScreenshot: () => void;
}

export function ImportFailureNotice(props: ImportFailureNoticeProps): ReactNode {
  const { error, onPasteText, onPickScreenshot } = props;
  const { t } = useTranslation(['recipeImports', 'common', 'errors']);
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <Notice icon={WifiOff} title={t('common:offline.title')} message={t('source.offline')} />
    );
  }
  if (getErrorCode(error) !== 'unreadableLink') return <ErrorNotice error={error} />;

  return (
    <Notice icon={Unlink} title={t('errors:unreadableLink')} message={t('link.unreadable')}>
      <Button
        variant="text"
        icon={ClipboardPaste}
        label={t('link.pasteText')}
        onPress={onPasteText}
      />
      <Button
        variant="text"
        icon={Images}
        label={t('screenshot.pick')}
        onPress={onPickScreenshot}
      />
    </Notice>
  );
}
