import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { COLORS, DISPLAY_FONT_FAMILY, useColors } from '../theme/theme.ts';

export const STACK_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
  headerTitleStyle: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 19 },
};

export function ThemedNavigation({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const theme: Theme = {
    dark: colors === COLORS.dark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.separator,
      notification: colors.critical,
    },
  };
  return <NavigationContainer theme={theme}>{children}</NavigationContainer>;
}
