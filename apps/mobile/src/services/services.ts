import type { CalendarDate, FoodCatalog, Language } from '@photo-calorie/domain';
import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { type ComponentType, createContext, use } from 'react';
import type { Billing } from './billing.ts';

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

/** Holds one secret value in the keychain or keystore. */
export interface TokenStore {
  readValue: () => Promise<string | null>;
  writeValue: (value: string) => Promise<void>;
  deleteValue: () => Promise<void>;
}

export interface DeviceLocale {
  language: Language;
  country: string;
  timeZone: string;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface DatePickerProps {
  title: string;
  initialDate: CalendarDate;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  /** Shows the years first, for a date that can be decades away. */
  startsWithYear?: boolean;
  onSelect: (date: CalendarDate) => void;
  onClose: () => void;
}

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  /** Empty after the first authorization. */
  name: string;
}

export interface AppleSignIn {
  Button: ComponentType<{ onPress: () => void }>;
  /** Returns null if the user cancels. */
  requestCredential: (nonce: string) => Promise<AppleCredential | null>;
}

/** Everything outside the app's JavaScript. Each entry point hands in its own implementations. */
export interface Services {
  apiUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  getTime: () => Date;
  createId: () => string;
  getDeviceLocale: () => DeviceLocale;
  /** Calls `listener` with the current state and with each change. Returns the unsubscriber. */
  subscribeToConnectivity: (listener: (isOnline: boolean) => void) => () => void;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  loadFoodCatalog: () => Promise<FoodCatalog>;
  /** Returns the URI of a cached copy of the chosen photo, or null if the user cancels. */
  pickPhoto: () => Promise<string | null>;
  /** Returns the photo as a base64 JPEG of at most `maxSidePx`, and deletes the cache file. */
  readPhoto: (uri: string, maxSidePx: number) => Promise<string>;
  /** Opens the share sheet. The file may stay in the cache directory until `deleteSharedFiles`. */
  shareFile: (file: SharedFile) => Promise<void>;
  deleteSharedFiles: () => void;
  /** Asks before a destructive action. */
  showConfirmation: (confirmation: Confirmation) => Promise<boolean>;
  playHaptic: (feedback: 'success' | 'warning') => void;
  /** Open while it is mounted. A component, because iOS has no function that opens a picker. */
  DatePicker: ComponentType<DatePickerProps>;
  billing: Billing;
  /** Null on Android. */
  appleSignIn: AppleSignIn | null;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside ServicesContext');
  return services;
}
