import { parseShoppingText } from '@photo-calorie/domain';
import { useMutation } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/button.tsx';
import { ErrorNotice } from '../../components/error-notice.tsx';
import { Column, Row } from '../../components/layout.tsx';
import { TextField } from '../../components/text-field.tsx';
import { useDiscardGuard } from '../../navigation/use-discard-guard.ts';
import { useServices } from '../../services/services.ts';
import { useFoodCatalog } from '../foods/use-food-catalog.ts';
import { useSaveShoppingLines } from './shopping-queries.ts';

const MAX_TEXT_LENGTH = 5000;

export function AddItemsForm(): ReactNode {
  const { t } = useTranslation(['shopping', 'common']);
  const { playHaptic } = useServices();
  const catalog = useFoodCatalog();
  const saveMutation = useMutation({ mutationFn: useSaveShoppingLines() });
  const [text, setText] = useState('');
  const hasText = text.trim() !== '';
  const isTooLong = text.length > MAX_TEXT_LENGTH;
  const canSubmit = !!catalog && hasText && !isTooLong && !saveMutation.isPending;
  useDiscardGuard(hasText);

  function submitText(): void {
    if (!canSubmit) return;
    saveMutation.mutate(parseShoppingText(text, catalog), {
      onSuccess: () => {
        // Keeps what was typed while the items were being stored.
        setText((currentText) => currentText.replace(text, ''));
        playHaptic('success');
      },
    });
  }

  return (
    <>
      <ErrorNotice error={saveMutation.error} />
      <Row align="flex-end">
        <Column fills>
          <TextField
            label={t('input.label')}
            placeholder={t('input.placeholder')}
            errorMessage={
              isTooLong ? t('common:textTooLong', { maxLength: MAX_TEXT_LENGTH }) : undefined
            }
            value={text}
            onChangeText={setText}
            // A single-line field would drop the line breaks of a pasted list.
            multiline
            submitBehavior="submit"
            returnKeyType="done"
            onSubmitEditing={submitText}
            style={styles.input}
          />
        </Column>
        <IconButton
          variant="primary"
          icon={Plus}
          label={t('input.submit')}
          isDisabled={!canSubmit}
          onPress={submitText}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 52, maxHeight: 120 },
});
