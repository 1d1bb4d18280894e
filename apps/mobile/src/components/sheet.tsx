import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDiscardConfirmation } from '../navigation/use-discard-guard.ts';
import { SPACING, useColors } from '../theme/theme.ts';
import { AppText } from './app-text.tsx';
import { IconButton } from './button.tsx';
import { Row } from './layout.tsx';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Makes closing ask for confirmation. */
  hasUnsavedChanges?: boolean;
  children: ReactNode;
}

/** A bottom sheet, open while it is mounted. It covers toasts, so it shows its errors inline. */
export function Sheet({
  title,
  onClose,
  hasUnsavedChanges = false,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const confirmDiscard = useDiscardConfirmation();

  async function closeSheet(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => void closeSheet()}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { backgroundColor: colors.scrim }]}
      >
        <Pressable
          aria-hidden
          onPress={() => void closeSheet()}
          style={[styles.backdrop, { minHeight: insets.top + SPACING.xl }]}
        />
        <View
          style={[
            styles.sheet,
            { backgroundColor: colors.background, paddingBottom: insets.bottom },
          ]}
        >
          <Row justify="space-between" style={styles.header}>
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            <IconButton icon={X} label={t('close')} onPress={() => void closeSheet()} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  backdrop: { flexGrow: 1 },
  sheet: { flexShrink: 1, borderTopLeftRadius: 28, borderTopRightRadius: 28 },
  header: { paddingTop: SPACING.md, paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
  content: { padding: SPACING.lg, paddingTop: SPACING.sm, gap: SPACING.md },
});
