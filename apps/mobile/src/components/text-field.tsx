import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { RADIUS, SPACING, TEXT_STYLES, useColors } from '../theme/theme.ts';
import { Field, type FieldProps } from './field.tsx';

interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  errorMessage,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const colorStyle = {
    color: colors.text,
    backgroundColor: colors.surface,
    borderColor: errorMessage ? colors.critical : colors.outline,
  };
  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        style={[styles.input, inputProps.multiline && styles.multiline, colorStyle, style]}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 50,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  multiline: { minHeight: 132, maxHeight: 220, textAlignVertical: 'top' },
});
