import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { type ColorName, TEXT_STYLES, useColors } from '../theme/theme.ts';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: AppTextProps): ReactNode {
  const colors = useColors();
  const isLarge = variant === 'numeral' || variant === 'title';
  return (
    <Text
      // Both platforms scale their own large titles less than body text.
      maxFontSizeMultiplier={isLarge ? 1.4 : 2}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
