import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { DISPLAY_FONT_FAMILY, useColors } from '../../theme/theme.ts';

function Leaf({ transform }: { transform: string }): ReactNode {
  const colors = useColors();
  return (
    <G transform={transform}>
      <Path d="M0 0C-4-19 8-28 27-27C28-8 19 4 0 0Z" fill={colors.accent} />
      <Path d="M0 0L16-16" stroke={colors.surface} strokeWidth={1.6} strokeLinecap="round" />
    </G>
  );
}

/** A fried egg and salad on a plate, inside the calorie ring. */
function Plate(): ReactNode {
  const colors = useColors();
  return (
    <G>
      <Circle r={92} fill="none" stroke={colors.accentSoft} strokeWidth={12} />
      <Path
        d="M0-92A92 92 0 1 1-90.6-16"
        fill="none"
        stroke={colors.accent}
        strokeWidth={12}
        strokeLinecap="round"
      />
      <Circle r={77} fill={colors.surface} />
      <Circle r={63} fill="none" stroke={colors.separator} strokeWidth={1.5} />
      <Leaf transform="translate(-9 -7) rotate(-34) scale(1.2)" />
      <Leaf transform="translate(-12 -5) rotate(-96) scale(1.15)" />
      <Leaf transform="translate(-13 -1) rotate(-158)" />
      <Path
        d="M-13 22C-16 11-5 6 0 1C6-5 8-15 20-16C31-17 34-8 42-3C51 2 54 12 48 20C43 27 44 37 35 43C26 49 18 43 10 45C1 47-7 42-7 35C-7 29-11 28-13 22Z"
        fill={colors.accentSoft}
      />
      <Circle cx={20} cy={14} r={11.5} fill={colors.accent} />
      <Path
        d="M13 13A7 7 0 0 1 19 7"
        fill="none"
        stroke={colors.accentSoft}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
    </G>
  );
}

function Callout({ text, transform }: { text: string; transform: string }): ReactNode {
  const colors = useColors();
  return (
    <G transform={transform}>
      <Rect
        transform="translate(-66 -20)"
        width={132}
        height={40}
        rx={20}
        fill={colors.surface}
        stroke={colors.separator}
      />
      <SvgText
        transform="translate(0 5.5)"
        fill={colors.text}
        fontFamily={DISPLAY_FONT_FAMILY}
        fontSize={16}
        textAnchor="middle"
      >
        {text}
      </SvgText>
    </G>
  );
}

/** Scales to the height that the sign-in form leaves free. */
export function WelcomeIllustration(): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%" viewBox="-176 -100 352 200" style={StyleSheet.absoluteFill}>
        <Plate />
        <Callout text={t('illustration.calories')} transform="translate(-108 -62)" />
        <Callout text={t('illustration.allergen')} transform="translate(108 54)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: 136, maxHeight: 220 },
});
