import { MAX_CHAT_QUESTION_LENGTH } from '@photo-calorie/api-contract';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Notice } from '../../components/notice.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { SPACING } from '../../theme/theme.ts';
import { EmergencyNotice } from './emergency-notice.tsx';

interface ChatNoticesProps {
  hasAcuteSymptoms: boolean;
  isDraftTooLong: boolean;
  isOffline: boolean;
  hasStorageError: boolean;
}

/** Outside the message list, so that no answer can scroll the 112 notice out of view. */
export function ChatNotices({
  hasAcuteSymptoms,
  isDraftTooLong,
  isOffline,
  hasStorageError,
}: ChatNoticesProps): ReactNode {
  const { t } = useTranslation(['chat', 'common']);
  const { formatNumber } = useFormatters();
  if (!hasAcuteSymptoms && !isDraftTooLong && !isOffline && !hasStorageError) return null;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {hasAcuteSymptoms && <EmergencyNotice />}
      {isDraftTooLong && (
        <Notice
          isError
          message={t('common:textTooLong', { maxLength: formatNumber(MAX_CHAT_QUESTION_LENGTH) })}
        />
      )}
      {isOffline && !hasAcuteSymptoms && <Notice icon={WifiOff} message={t('offline')} />}
      {hasStorageError && <Notice isError message={t('notStored')} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
