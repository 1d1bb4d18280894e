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
  const subtitleText = !!subtitle && <AppText color="textMuted">{subtitle}</AppText>;
  return (
    <Column>
      <Row gap="xs" justify="flex-end" wraps={hasLargeText}>
        <Column style={styles.titles}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          {!hasLargeText && subtitleText}
        </Column>
        <Row gap="xs">{children}</Row>
      </Row>
      {hasLargeText && subtitleText}
    </Column>
  );
}

const styles = StyleSheet.create({
  titles: { flexGrow: 1, flexShrink: 1 },
});
