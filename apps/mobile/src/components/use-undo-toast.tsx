import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toast } from 'sonner-native';
import { useErrorToast } from '../i18n/use-error-message.ts';
import { RADIUS, SPACING, useColors, useHasLargeText } from '../theme/theme.ts';
import { AppText } from './app-text.tsx';
import { Button } from './button.tsx';
import { Row } from './layout.tsx';

const UNDO_DURATION_MS = 8000;

/** A custom toast, because the library's action button is below the minimum touch size. */
export function useUndoToast(): (message: string, undoWrite: () => Promise<void>) => void {
  const { t } = useTranslation();
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const showError = useErrorToast();

  return (message, undoWrite) => {
    const toastId = toast.custom(
      <Row
        justify="space-between"
        wraps={hasLargeText}
        style={[styles.toast, { backgroundColor: colors.surface, borderColor: colors.outline }]}
      >
        <AppText role="alert" aria-live="polite">
          {message}
        </AppText>
        <Button
          variant="text"
          label={t('undo')}
          onPress={() => void undoWrite().then(() => void toast.dismiss(toastId), showError)}
        />
      </Row>,
      { duration: UNDO_DURATION_MS },
    );
  };
}

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
