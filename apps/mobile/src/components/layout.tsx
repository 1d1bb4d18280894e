import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from '../theme/theme.ts';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space along the parent's axis. */
  fills?: boolean;
}

export function Column({ gap, align, justify, fills, style, ...props }: ColumnProps): ReactNode {
  const layoutStyle = { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify };
  return <View style={[layoutStyle, fills && { flex: 1 }, style]} {...props} />;
}

interface RowProps extends ColumnProps {
  wraps?: boolean;
}

export function Row({ wraps, gap = 'sm', align = 'center', style, ...props }: RowProps): ReactNode {
  const rowStyle: ViewStyle = { flexDirection: 'row', flexWrap: wraps ? 'wrap' : 'nowrap' };
  return <Column gap={gap} align={align} style={[rowStyle, style]} {...props} />;
}
