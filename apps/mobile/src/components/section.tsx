import type { ReactNode } from 'react';
import { AppText } from './app-text.tsx';
import { Column, Row } from './layout.tsx';

interface SectionProps {
  title: string;
  description?: string;
  /** A button or a figure at the end of the title row. */
  trailing?: ReactNode;
  children: ReactNode;
}

export function Section({ title, description, trailing, children }: SectionProps): ReactNode {
  return (
    <Column gap="sm">
      <Row justify="space-between" wraps>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        {trailing}
      </Row>
      {description && (
        <AppText variant="caption" color="textMuted">
          {description}
        </AppText>
      )}
      {children}
    </Column>
  );
}
