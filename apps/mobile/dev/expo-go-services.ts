import Constants from 'expo-constants';
import { deleteCacheFile } from '../src/services/native/cache-files.ts';
import { expoServices } from '../src/services/native/expo-services.ts';
import type { Services } from '../src/services/services.ts';
import { resizePhoto } from './resize-photo.ts';

/** The dev API runs on the computer that serves the bundle, so a phone needs no configuration. */
function getApiUrl(): string {
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${host}:${String(process.env.EXPO_PUBLIC_API_PORT ?? 3000)}`;
}

async function readPhoto(uri: string, maxSidePx: number): Promise<string> {
  try {
    const resizedPhoto = await resizePhoto(uri, maxSidePx);
    deleteCacheFile(resizedPhoto.uri);
    return resizedPhoto.base64;
  } finally {
    deleteCacheFile(uri);
  }
}

/** Replaces only what needs a native build. */
export const expoGoServices = {
  ...expoServices,
  apiUrl: getApiUrl(),
  readPhoto,
} satisfies Partial<Services>;
