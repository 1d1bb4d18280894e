import { randomUUID } from 'node:crypto';
import { TEST_TIME } from '@photo-calorie/api/test/builders.ts';
import { catalog } from '@photo-calorie/domain/test';
import { Platform } from 'react-native';
import { createFakeAppleSignIn } from '../dev/fake-apple-sign-in.tsx';
import { createFakeBilling } from '../dev/fake-billing.ts';
import { TypedDatePicker } from '../dev/typed-date-picker.tsx';

function createStorage(phone) {
  return {
    getAllKeys: async () => [...phone.storedValues.keys()],
    multiGet: async (keys) => keys.map((key) => [key, phone.storedValues.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => phone.storedValues.delete(key)),
    async multiSet(entries) {
      if (phone.isStorageFull) throw new Error('database or disk is full');
      for (const [key, value] of entries) phone.storedValues.set(key, value);
    },
  };
}

function createTokenStore(phone) {
  return {
    readValue: async () => phone.secret,
    writeValue: async (value) => void (phone.secret = value),
    deleteValue: async () => void (phone.secret = null),
  };
}

/** A phone's state, which a test reads and changes, and the `services` that the app sees it through. */
export function createFakePhone(api, { user, language = 'en' } = {}) {
  const connectivityListeners = new Set();
  const phone = {
    time: new Date(TEST_TIME),
    isOnline: true,
    isStorageFull: false,
    /** What the camera and the gallery deliver. */
    photoBase64: '',
    storedValues: new Map(),
    secret: user ? JSON.stringify({ accountId: user.account.id, tokens: user.tokens }) : null,
    sharedFiles: [],
    confirmations: [],
    confirmationAnswer: true,
    /** How the store's payment dialog ends. */
    purchaseStatus: 'purchased',
    /** Null cancels Apple's sign-in dialog. */
    appleIdentity: { subject: randomUUID(), verifiedEmail: null },
    /** Replace it to delay, fail or lose requests. */
    sendRequest: (url, init) => globalThis.nodeFetch(url, init),
    setOnline(isOnline) {
      phone.isOnline = isOnline;
      for (const listener of connectivityListeners) listener(isOnline);
    },
  };

  const getDeviceLocale = () => ({ language, country: 'DE', timeZone: 'Europe/Berlin' });
  phone.services = {
    apiUrl: api.url,
    fetch: (url, init) =>
      phone.isOnline
        ? phone.sendRequest(url, init)
        : Promise.reject(new TypeError('Network request failed')),
    getTime: () => phone.time,
    createId: randomUUID,
    getDeviceLocale,
    subscribeToConnectivity(listener) {
      listener(phone.isOnline);
      connectivityListeners.add(listener);
      return () => connectivityListeners.delete(listener);
    },
    storage: createStorage(phone),
    tokenStore: createTokenStore(phone),
    loadFoodCatalog: async () => catalog,
    pickPhoto: async () => 'file:///cache/picked.jpg',
    readPhoto: async () => phone.photoBase64,
    shareFile: async (file) => void phone.sharedFiles.push(file),
    deleteSharedFiles: () => void phone.sharedFiles.splice(0),
    async showConfirmation(confirmation) {
      phone.confirmations.push(confirmation);
      return phone.confirmationAnswer;
    },
    playHaptic: () => undefined,
    DatePicker: TypedDatePicker,
    billing: createFakeBilling({
      storage: createStorage(phone),
      getTime: () => phone.time,
      getDeviceLocale,
      choosePurchaseStatus: async () => phone.purchaseStatus,
      confirmExpiry: async () => phone.confirmationAnswer,
    }),
    appleSignIn: Platform.OS === 'ios' ? createFakeAppleSignIn(() => phone.appleIdentity) : null,
  };
  return phone;
}
