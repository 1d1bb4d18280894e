import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { type ColorName, TEXT_STYLES, useColors } from '../theme/theme.ts';

// Both platforms scale their own titles less than body text, so that long words still fit.
const MAX_FONT_SCALES: Partial<Record<keyof typeof TEXT_STYLES, number>> = {
  numeral: 1.4,
  title: 1.4,
  heading: 1.8,
};
const MAX_BODY_FONT_SCALE = 2;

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
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_BODY_FONT_SCALE}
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
