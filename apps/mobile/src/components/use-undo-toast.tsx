import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toast } from 'sonner-native';
import { useErrorToast } from '../i18n/use-error-message.ts';
import { RADIUS, SPACING, useColors, useHasLargeText } from '../theme/theme.ts';
import { AppText } from './app-text.tsx';
import { Button } from './button.tsx';
import { Row } from './layout.tsx';

const UNDO_DURATION_MS = 8000;

interface UndoToastProps {
  message: string;
  /** Toasts render outside the i18n provider. */
  undoLabel: string;
  onUndo: () => void;
}

function UndoToast({ message, undoLabel, onUndo }: UndoToastProps): ReactNode {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  return (
    <Row
      justify="flex-end"
      wraps={hasLargeText}
      style={[styles.toast, { backgroundColor: colors.surface, borderColor: colors.outline }]}
    >
      <AppText role="alert" aria-live="polite" style={styles.message}>
        {message}
      </AppText>
      <Button variant="text" label={undoLabel} onPress={onUndo} />
    </Row>
  );
}

/** A custom toast, because the library's action button is below the minimum touch size. */
export function useUndoToast(): (message: string, undoWrite: () => Promise<void>) => void {
  const { t } = useTranslation();
  const showError = useErrorToast();
  return (message, undoWrite) => {
    const toastId = toast.custom(
      <UndoToast
        message={message}
        undoLabel={t('undo')}
        onUndo={() => void undoWrite().then(() => void toast.dismiss(toastId), showError)}
      />,
      { duration: UNDO_DURATION_MS },
    );
  };
}

const styles = StyleSheet.create({
  message: { flexGrow: 1 },
  toast: {
    rowGap: 0,
    marginHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
