import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { type ColorName, useColors, useHasLargeText } from '../theme/theme.ts';

const LARGE_TEXT_SCALE = 1.3;

/** Import each from `lucide-react-native/icons/<name>`: the package's index bundles every icon. */
export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  color?: ColorName;
  size?: number;
}

/** Memoized, because an SVG costs more to render than the row around it. */
export const Icon = memo(function Icon({
  source: Source,
  color = 'text',
  size = 22,
}: IconProps): ReactNode {
  const colors = useColors();
  const scale = useHasLargeText() ? LARGE_TEXT_SCALE : 1;
  return (
    <View aria-hidden>
      <Source color={colors[color]} size={Math.round(size * scale)} />
    </View>
  );
});
