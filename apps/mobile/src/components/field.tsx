import type { ReactNode } from 'react';
import { AppText } from './app-text.tsx';
import { Column } from './layout.tsx';

export interface FieldProps {
  label: string;
  hint?: string;
  errorMessage?: string;
}

/** Puts the label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  errorMessage,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="xs">
      <AppText variant="captionStrong" color="textMuted">
        {label}
      </AppText>
      {children}
      {!!errorMessage && (
        <AppText variant="caption" color="critical" role="alert" aria-live="polite">
          {errorMessage}
        </AppText>
      )}
      {!errorMessage && !!hint && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </Column>
  );
}
