import type { ReactNode } from 'react';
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
  return (
    <Row gap="xs">
      <Column fills>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        {!!subtitle && <AppText color="textMuted">{subtitle}</AppText>}
      </Column>
      {children}
    </Row>
  );
}
