import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../i18n/use-error-message.ts';
import type { OutboxWrite } from '../services/outbox/outbox-store.ts';
import { useServices } from '../services/services.ts';
import { useSession } from '../services/session/session.ts';
import { AppText } from './app-text.tsx';
import { Button } from './button.tsx';
import { Icon } from './icon.tsx';
import { Row } from './layout.tsx';
import { Notice } from './notice.tsx';

/** Shows why the API rejected the first of `writes`, and retries or discards all of them. */
export function RejectedWritesNotice({ writes }: { writes: readonly OutboxWrite[] }): ReactNode {
  const { t } = useTranslation(['common', 'errors']);
  const { outbox } = useSession();
  const { showConfirmation } = useServices();
  const showError = useErrorToast();
  const rejection = writes[0]?.rejection;
  if (!rejection) return null;

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: t('sync.discardTitle', { count: writes.length }),
      message: t('sync.discardMessage', { count: writes.length }),
      confirmLabel: t('sync.discard'),
      cancelLabel: t('cancel'),
    });
    if (isConfirmed) await Promise.all(writes.map(outbox.discardWrite));
  }

  return (
    <Notice isError title={t('sync.rejected')} message={t(`errors:${rejection}`)}>
      <Row justify="flex-end" wraps>
        <Button
          variant="destructive"
          label={t('sync.discard')}
          onPress={() => void confirmDiscard().catch(showError)}
        />
        <Button
          variant="text"
          label={t('retry')}
          onPress={() => void Promise.all(writes.map(outbox.retryWrite)).catch(showError)}
        />
      </Row>
    </Notice>
  );
}

/**
 * Shows that a record is not synced yet, or why the API rejected it; nothing without `write`.
 * It can contain buttons, so put it beside a pressable row, not inside it.
 */
export function SyncStatus({ write }: { write: OutboxWrite | undefined }): ReactNode {
  const { t } = useTranslation();
  if (!write) return null;
  if (write.rejection) return <RejectedWritesNotice writes={[write]} />;

  return (
    <Row gap="xs">
      <Icon source={CloudOff} color="textMuted" size={14} />
      <AppText variant="caption" color="textMuted">
        {t('sync.pending')}
      </AppText>
    </Row>
  );
}
