import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/app-text.tsx';
import { IconButton } from '../../components/button.tsx';
import { Column } from '../../components/layout.tsx';
import { TabHeader } from '../../components/tab-header.tsx';
import { useServices } from '../../services/services.ts';
import { SPACING, useColors } from '../../theme/theme.ts';

export function ChatDisclosure(): ReactNode {
  const { t } = useTranslation('chat');
  return (
    <AppText variant="caption" color="textMuted">
      {t('disclosure')}
    </AppText>
  );
}

interface ChatHeaderProps {
  canClear: boolean;
  onClear: () => void;
  children: ReactNode;
}

export function ChatHeader({ canClear, onClear, children }: ChatHeaderProps): ReactNode {
  const { t } = useTranslation(['chat', 'common']);
  const { showConfirmation } = useServices();
  const colors = useColors();

  async function confirmClearing(): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: t('clear.title'),
      message: t('clear.message'),
      confirmLabel: t('common:delete'),
      cancelLabel: t('common:cancel'),
    });
    if (isConfirmed) onClear();
  }

  return (
    <Column style={[styles.header, { borderColor: colors.separator }]}>
      <TabHeader title={t('title')}>
        <IconButton
          icon={Trash}
          label={t('clear.action')}
          isDisabled={!canClear}
          onPress={() => void confirmClearing()}
        />
      </TabHeader>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  // With large text and an open keyboard, the header gives way to the composer.
  header: {
    flexShrink: 1,
    overflow: 'hidden',
    padding: SPACING.lg,
    paddingBottom: SPACING.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
