import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button.tsx';
import { Sheet } from './sheet.tsx';
import { TextField } from './text-field.tsx';

interface TextSheetProps {
  title: string;
  label: string;
  placeholder?: string;
  initialText: string;
  /** A longer text is refused, not cut: the end of a pasted text may name an allergen. */
  maxLength: number;
  isRequired?: boolean;
  /** Called with the trimmed text if it has changed. */
  onSubmit: (text: string) => void;
  onClose: () => void;
}

/** Edits one line of text. */
export function TextSheet(props: TextSheetProps): ReactNode {
  const { title, label, placeholder, initialText, maxLength, isRequired, onSubmit, onClose } =
    props;
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState(initialText);
  const text = typedText.trim();
  const hasChanged = text !== initialText;
  const isTooLong = text.length > maxLength;
  const isValid = !isTooLong && (text !== '' || !isRequired);

  function submitText(): void {
    if (!isValid) return;
    if (hasChanged) onSubmit(text);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose} hasUnsavedChanges={hasChanged}>
      <TextField
        label={label}
        placeholder={placeholder}
        errorMessage={isTooLong ? t('textTooLong', { maxLength }) : undefined}
        value={typedText}
        onChangeText={setTypedText}
        onSubmitEditing={submitText}
        enterKeyHint="done"
        autoFocus
      />
      <Button label={t('done')} onPress={submitText} isDisabled={!isValid} />
    </Sheet>
  );
}
