import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ScreenFrame } from '../../components/screen.tsx';
import { SPACING } from '../../theme/theme.ts';
import type { RefreshControlElement } from './use-refresh-control.tsx';

interface RefreshableScreenProps {
  refreshControl: RefreshControlElement;
  children: ReactNode;
  footer?: ReactNode;
}

export function RefreshableScreen({
  refreshControl,
  children,
  footer,
}: RefreshableScreenProps): ReactNode {
  return (
    <ScreenFrame footer={footer}>
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg, gap: SPACING.lg },
});
