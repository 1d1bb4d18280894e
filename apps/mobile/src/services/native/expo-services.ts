import { LANGUAGES } from '@photo-calorie/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { getCalendars, getLocales } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import { Alert } from 'react-native';
import type { Confirmation, DeviceLocale, Services, TokenStore } from '../services.ts';
import { subscribeToConnectivity } from './connectivity.ts';
import { NativeDatePicker } from './native-date-picker.tsx';
import { deleteSharedFiles, shareFile } from './share-file.ts';

const CREDENTIALS_KEY = 'credentials';

const HAPTIC_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
};

const secureTokenStore: TokenStore = {
  readValue: () => SecureStore.getItemAsync(CREDENTIALS_KEY),
  // A token refresh can finish after the phone was locked.
  writeValue: (value) =>
    SecureStore.setItemAsync(CREDENTIALS_KEY, value, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  deleteValue: () => SecureStore.deleteItemAsync(CREDENTIALS_KEY),
};

function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const [language = 'en'] = locales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((code) => code === languageCode),
  );
  // A region can also be numeric, such as 150 for Europe.
  const country = locales.find(({ regionCode }) => /^[A-Z]{2}$/.test(regionCode ?? ''))?.regionCode;
  return {
    language,
    country: country ?? 'DE',
    timeZone: getCalendars()[0].timeZone ?? 'Europe/Berlin',
  };
}

async function pickPhoto(): Promise<string | null> {
  // The system picker needs no permission.
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  return assets?.[0]?.uri ?? null;
}

function showConfirmation({
  title,
  message,
  confirmLabel,
  cancelLabel,
}: Confirmation): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

/** The services whose native modules Expo Go includes, shared by the production and dev entries. */
export const expoServices = {
  fetch: (url, init) => fetch(url, init),
  getTime: () => new Date(),
  createId: randomUUID,
  getDeviceLocale,
  subscribeToConnectivity,
  storage: AsyncStorage,
  tokenStore: secureTokenStore,
  loadFoodCatalog: async () => (await import('@photo-calorie/domain/catalog')).loadFoodCatalog(),
  pickPhoto,
  shareFile,
  deleteSharedFiles,
  showConfirmation,
  playHaptic: (feedback) => void notificationAsync(HAPTIC_TYPES[feedback]),
  DatePicker: NativeDatePicker,
} satisfies Partial<Services>;
