import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/app-text.tsx';
import { Button } from '../../components/button.tsx';
import { Column, Row } from '../../components/layout.tsx';
import { Notice } from '../../components/notice.tsx';
import type { AppErrorCode } from '../../services/app-error.ts';
import { RADIUS, SPACING, useColors } from '../../theme/theme.ts';
import { AnswerView, type AnswerViewProps } from './answer-view.tsx';
import type { Exchange } from './chat-storage.ts';

interface IncompleteNoticeProps {
  exchange: Exchange;
  errorCode?: AppErrorCode | null;
  onRetry?: () => void;
}

function IncompleteNotice({ exchange, errorCode, onRetry }: IncompleteNoticeProps): ReactNode {
  const { t } = useTranslation(['chat', 'common', 'errors']);
  const status = t(exchange.answer === '' ? 'unanswered' : 'cutOff');
  // The text of `invalidModelReply` says that the answer was discarded, but the chat keeps it.
  const hasCause = errorCode && errorCode !== 'invalidModelReply';
  return (
    <Notice message={hasCause ? `${status} ${t(`errors:${errorCode}`)}` : status}>
      {onRetry && (
        <Button variant="text" icon={RotateCcw} label={t('common:retry')} onPress={onRetry} />
      )}
    </Notice>
  );
}

type ExchangeViewProps = IncompleteNoticeProps & Omit<AnswerViewProps, 'answer'>;

/** Memoized, because the list renders again for each chunk of the last answer. */
export const ExchangeView = memo(function ExchangeView(props: ExchangeViewProps): ReactNode {
  const { exchange, profile, catalog, isStreaming, errorCode, onRetry } = props;
  const { question, answer, isComplete } = exchange;
  const { t } = useTranslation('chat');
  const colors = useColors();
  const hasAnswer = answer !== '';

  return (
    <Column gap="md">
      <View style={[styles.question, { backgroundColor: colors.accentSoft }]}>
        <AppText selectable>{question}</AppText>
      </View>
      {hasAnswer && (
        <AnswerView answer={answer} profile={profile} catalog={catalog} isStreaming={isStreaming} />
      )}
      {isStreaming && (
        <Row accessible aria-live="polite">
          <ActivityIndicator color={colors.accent} />
          <AppText variant="caption" color="textMuted">
            {t(hasAnswer ? 'checkPending' : 'waiting')}
          </AppText>
        </Row>
      )}
      {!isStreaming && !isComplete && (
        <IncompleteNotice exchange={exchange} errorCode={errorCode} onRetry={onRetry} />
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.surface,
    borderBottomRightRadius: SPACING.xs,
  },
});
