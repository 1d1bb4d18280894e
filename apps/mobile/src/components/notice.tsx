import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING, useColors, useHasLargeText } from '../theme/theme.ts';
import { AppText } from './app-text.tsx';
import { Icon, type IconSource } from './icon.tsx';
import { Column, Row } from './layout.tsx';

interface NoticeProps {
  message: string;
  title?: string;
  icon?: IconSource;
  isError?: boolean;
  /** A button that resolves the notice. */
  children?: ReactNode;
}

export function Notice({ message, title, icon, isError, children }: NoticeProps): ReactNode {
  const colors = useColors();
  // At its full size, a notice in a footer would cover most of a small screen.
  const isCompact = useHasLargeText();
  const backgroundColor = isError ? colors.criticalSoft : colors.surfaceMuted;
  return (
    <Column gap="xs" style={[styles.notice, { backgroundColor }]}>
      <Row
        accessible
        role={isError ? 'alert' : undefined}
        aria-live="polite"
        gap="md"
        align="flex-start"
      >
        {!isCompact && (
          <Icon
            source={icon ?? (isError ? CircleAlert : Info)}
            color={isError ? 'critical' : 'textMuted'}
            size={20}
          />
        )}
        <Column fills>
          {title && <AppText variant="label">{title}</AppText>}
          <AppText variant={isError && !isCompact ? 'body' : 'caption'}>{message}</AppText>
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, borderRadius: RADIUS.control },
});
