import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { IconButton } from '../../components/button.tsx';
import { Row } from '../../components/layout.tsx';
import { SPACING, TEXT_STYLES, useColors } from '../../theme/theme.ts';

interface ChatComposerProps {
  draft: string;
  canSend: boolean;
  isStreaming: boolean;
  onChangeDraft: (draft: string) => void;
  onSend: () => void;
  onStop: () => void;
}

export function ChatComposer({
  draft,
  canSend,
  isStreaming,
  onChangeDraft,
  onSend,
  onStop,
}: ChatComposerProps): ReactNode {
  const { t } = useTranslation('chat');
  const colors = useColors();

  return (
    <Row align="flex-end">
      <TextInput
        multiline
        aria-label={t('question')}
        placeholder={t('placeholder')}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={2}
        value={draft}
        onChangeText={onChangeDraft}
        style={[
          styles.input,
          { color: colors.text, backgroundColor: colors.surface, borderColor: colors.outline },
        ]}
      />
      {isStreaming ? (
        <IconButton variant="secondary" icon={Square} label={t('stop')} onPress={onStop} />
      ) : (
        <IconButton
          variant="primary"
          icon={ArrowUp}
          label={t('send')}
          isDisabled={!canSend}
          onPress={onSend}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: 52,
    maxHeight: 132,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    borderRadius: 26,
    borderWidth: 1,
    fontSize: TEXT_STYLES.body.fontSize,
  },
});
