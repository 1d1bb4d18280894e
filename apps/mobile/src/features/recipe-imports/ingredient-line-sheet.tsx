import { MAX_INGREDIENT_LINE_LENGTH } from '@photo-calorie/api-contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import { Sheet } from '../../components/sheet.tsx';
import { TextField } from '../../components/text-field.tsx';

interface IngredientLineSheetProps {
  /** Absent for a new ingredient. */
  line?: string;
  /** Receives null if the line is removed. */
  onSubmit: (line: string | null) => void;
  onClose: () => void;
}

export function IngredientLineSheet({
  line = '',
  onSubmit,
  onClose,
}: IngredientLineSheetProps): ReactNode {
  const { t } = useTranslation(['recipeImports', 'common']);
  const [text, setText] = useState(line);
  const isTooLong = text.length > MAX_INGREDIENT_LINE_LENGTH;
  const isValid = !isTooLong && text.trim() !== '';

  function submitLine(newLine: string | null): void {
    onSubmit(newLine);
    onClose();
  }

  function submitText(): void {
    if (isValid) submitLine(text.trim());
  }

  return (
    <Sheet
      title={line === '' ? t('ingredients.add') : t('ingredients.edit')}
      onClose={onClose}
      hasUnsavedChanges={text !== line}
    >
      <TextField
        label={t('ingredients.label')}
        placeholder={t('ingredients.placeholder')}
        errorMessage={
          isTooLong ? t('common:textTooLong', { maxLength: MAX_INGREDIENT_LINE_LENGTH }) : undefined
        }
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        enterKeyHint="done"
        autoFocus
      />
      <Button label={t('common:done')} onPress={submitText} isDisabled={!isValid} />
      {line !== '' && (
        <Button
          variant="destructive"
          label={t('ingredients.remove')}
          onPress={() => submitLine(null)}
        />
      )}
    </Sheet>
  );
}
