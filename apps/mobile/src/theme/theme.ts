import { type TextStyle, useColorScheme, useWindowDimensions } from 'react-native';

const LIGHT_COLORS = {
  background: '#F7F3EE',
  surface: '#FFFFFF',
  surfaceMuted: '#EDE6DE',
  separator: '#E4DCD3',
  outline: '#8F8380',
  text: '#241D1F',
  textMuted: '#675C5B',
  accent: '#6B2D5E',
  accentSoft: '#F0E1EC',
  onAccent: '#FFFFFF',
  critical: '#B3261E',
  criticalSoft: '#FBE6E2',
  noteworthy: '#7A4E00',
  noteworthySoft: '#FBEDCB',
  notRated: '#46566B',
  notRatedSoft: '#E4EAF1',
  unremarkable: '#25633C',
  unremarkableSoft: '#DFEFE3',
  scrim: '#1A1214A6',
};

export type ColorName = keyof typeof LIGHT_COLORS;
type Colors = Record<ColorName, string>;

const DARK_COLORS: Colors = {
  background: '#171314',
  surface: '#241F20',
  surfaceMuted: '#352D2E',
  separator: '#3A3233',
  outline: '#857976',
  text: '#F5EFEA',
  textMuted: '#B9ADA9',
  accent: '#E3A9D5',
  accentSoft: '#402A3B',
  onAccent: '#3A1032',
  critical: '#FFB4AB',
  criticalSoft: '#52201C',
  noteworthy: '#F4C76B',
  noteworthySoft: '#42320F',
  notRated: '#B9C7DA',
  notRatedSoft: '#2C3542',
  unremarkable: '#9AD5AB',
  unremarkableSoft: '#1E3828',
  scrim: '#000000B3',
};

export const COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { control: 14, surface: 20, pill: 999 };
export const MIN_TOUCH_SIZE = 44;
export const DISPLAY_FONT_FAMILY = 'Outfit_600SemiBold';

const MIN_LARGE_FONT_SCALE = 1.3;

export const TEXT_STYLES = {
  numeral: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 44, lineHeight: 50 },
  title: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 19, lineHeight: 25 },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? COLORS.dark : COLORS.light;
}

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
