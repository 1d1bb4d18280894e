import { MAX_SOURCE_TEXT_LENGTH } from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { TextField } from '../../components/text-field.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';

export interface SourceTexts {
  link: string;
  text: string;
}

// No maxLength: it would cut a pasted recipe silently, and with it an allergen.
const INPUT_PROPS: Record<keyof SourceTexts, TextInputProps> = {
  link: { inputMode: 'url', autoCapitalize: 'none', enterKeyHint: 'go', clearButtonMode: 'always' },
  text: { multiline: true, style: { minHeight: 220 } },
};

interface SourceTextFieldProps {
  control: Control<SourceTexts>;
  kind: keyof SourceTexts;
  onSubmit: () => void;
}

export function SourceTextField({ control, kind, onSubmit }: SourceTextFieldProps): ReactNode {
  const { t } = useTranslation(['recipeImports', 'common']);
  const { formatNumber } = useFormatters();

  function validateText(text: string): true | string {
    if (text.trim() === '') return t(`${kind}.empty`);
    return (
      text.length <= MAX_SOURCE_TEXT_LENGTH ||
      t('common:textTooLong', { maxLength: formatNumber(MAX_SOURCE_TEXT_LENGTH) })
    );
  }

  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: kind, rules: { validate: validateText } });

  return (
    <TextField
      label={t(`${kind}.label`)}
      placeholder={t(`${kind}.placeholder`)}
      hint={t(`${kind}.hint`)}
      errorMessage={fieldState.error?.message}
      value={value}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      autoCorrect={false}
      {...INPUT_PROPS[kind]}
    />
  );
}
