import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '../theme/theme.ts';

/** A leaf on a plate inside the calorie ring. */
export function Logo({ size }: { size: number }): ReactNode {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100">
      <Circle r={42} fill="none" stroke={colors.accentSoft} strokeWidth={9} />
      <Path
        d="M0-42A42 42 0 1 1-41.3 7.9"
        fill="none"
        stroke={colors.accent}
        strokeWidth={9}
        strokeLinecap="round"
      />
      <Circle r={29} fill={colors.surface} />
      <Path d="M-13 13C-17-6-5-15 14-14C15 5 6 17-13 13Z" fill={colors.accent} />
      <Path d="M-13 13L3-3" stroke={colors.surface} strokeWidth={2.4} strokeLinecap="round" />
    </Svg>
  );
}
