import { Platform } from 'react-native';
import type { Services } from '../services.ts';
import { expoServices } from './expo-services.ts';
import { nativeAppleSignIn } from './native-apple-sign-in.tsx';
import { readPhoto } from './read-photo.ts';
import { deleteSharedFiles } from './share-file.ts';
import { createStoreBilling } from './store-billing.ts';

function getApiUrl(): string {
  const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
  if (typeof apiUrl !== 'string' || !apiUrl.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// URL at build time, received ${String(apiUrl)}`,
    );
  }
  return apiUrl.replace(/\/$/, '');
}

// The system may have ended the app while the share sheet was open.
deleteSharedFiles();

export const nativeServices: Services = {
  ...expoServices,
  apiUrl: getApiUrl(),
  readPhoto,
  billing: createStoreBilling(),
  appleSignIn: Platform.OS === 'ios' ? nativeAppleSignIn : null,
};
