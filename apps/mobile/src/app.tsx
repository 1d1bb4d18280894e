import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppToaster } from './components/app-toaster.tsx';
import { createI18n } from './i18n/create-i18n.ts';
import { createFormatters, FormattersContext } from './i18n/use-formatters.ts';
import { SessionGate } from './navigation/session-gate.tsx';
import { type Services, ServicesContext } from './services/services.ts';
import { DISPLAY_FONT_FAMILY, useColors } from './theme/theme.ts';

/** Tells TanStack Query when the phone is online and when the app is in the foreground. */
function useDeviceState({ subscribeToConnectivity }: Services): void {
  useEffect(() => {
    const unsubscribe = subscribeToConnectivity((isOnline) => onlineManager.setOnline(isOnline));
    const appStateSubscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [subscribeToConnectivity]);
}

export function App({ services }: { services: Services }): ReactNode {
  const colors = useColors();
  const [locale] = useState(services.getDeviceLocale);
  const [i18n] = useState(() => createI18n(locale.language));
  const [formatters] = useState(() => createFormatters(locale, i18n.getFixedT(locale.language)));
  const [isFontLoaded, fontError] = useFonts({ [DISPLAY_FONT_FAMILY]: Outfit_600SemiBold });
  useDeviceState(services);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <I18nextProvider i18n={i18n}>
            <FormattersContext value={formatters}>
              {(isFontLoaded || fontError) && <SessionGate />}
            </FormattersContext>
          </I18nextProvider>
        </ServicesContext>
        <AppToaster />
        <StatusBar style="auto" />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
