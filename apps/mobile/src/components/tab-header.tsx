import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useHasLargeText } from '../theme/theme.ts';
import { AppText } from './app-text.tsx';
import { Column, Row } from './layout.tsx';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  /** Icon buttons. */
  children?: ReactNode;
}

/** The large title of a tab, which scrolls with its content. */
export function TabHeader({ title, subtitle, children }: TabHeaderProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <Row gap="xs" justify="flex-end" wraps={hasLargeText}>
      <Column style={styles.titles}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        {!!subtitle && <AppText color="textMuted">{subtitle}</AppText>}
      </Column>
      <Row gap="xs">{children}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  titles: { flexGrow: 1, flexShrink: 1 },
});
