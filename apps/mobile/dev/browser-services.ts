import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services, SharedFile } from '../src/services/services.ts';
import { resizePhoto } from './resize-photo.ts';
import { TypedDatePicker } from './typed-date-picker.tsx';

const CREDENTIALS_KEY = 'credentials';

function downloadFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

/** Minimal versions of what a browser lacks, for the preview, screenshots and the browser test. */
export const browserServices = {
  tokenStore: {
    readValue: () => AsyncStorage.getItem(CREDENTIALS_KEY),
    writeValue: (value) => AsyncStorage.setItem(CREDENTIALS_KEY, value),
    deleteValue: () => AsyncStorage.removeItem(CREDENTIALS_KEY),
  },
  readPhoto: async (uri, maxSidePx) => (await resizePhoto(uri, maxSidePx)).base64,
  shareFile: downloadFile,
  deleteSharedFiles: () => undefined,
  showConfirmation: ({ title, message }) => Promise.resolve(confirm(`${title}\n\n${message}`)),
  DatePicker: TypedDatePicker,
} satisfies Partial<Services>;
