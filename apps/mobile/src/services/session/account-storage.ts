import { AppError } from '../app-error.ts';
import type { KeyValueStorage } from '../services.ts';

/** The part of the phone's storage that belongs to one account. */
export interface AccountStorage {
  listKeys: () => Promise<string[]>;
  getItem: (key: string) => Promise<string | null>;
  getItems: (keys: string[]) => Promise<(string | null)[]>;
  setItem: (key: string, value: string) => Promise<void>;
  /** Rejects with the code `storageFull` if the values were not stored. */
  setItems: (entries: [key: string, value: string][]) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  removeItems: (keys: string[]) => Promise<void>;
  /** Makes later writes fail, so that a delayed one cannot restore data after sign-out. */
  rejectWrites: () => void;
}

export function createAccountStorage(storage: KeyValueStorage, accountId: string): AccountStorage {
  const prefix = `account:${accountId}:`;
  let isWritable = true;

  async function listKeys(): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  async function getItems(keys: string[]): Promise<(string | null)[]> {
    const entries = await storage.multiGet(keys.map((key) => prefix + key));
    return entries.map(([, value]) => value);
  }

  async function setItems(entries: [string, string][]): Promise<void> {
    if (!isWritable) throw new AppError('unauthenticated', 'The session has ended');
    // AsyncStorage rejects an empty list.
    if (entries.length === 0) return;
    try {
      await storage.multiSet(entries.map(([key, value]) => [prefix + key, value]));
    } catch (error) {
      throw new AppError('storageFull', `Storing ${entries.length} values failed`, {
        cause: error,
      });
    }
  }

  async function removeItems(keys: string[]): Promise<void> {
    if (keys.length > 0) await storage.multiRemove(keys.map((key) => prefix + key));
  }

  return {
    listKeys,
    getItems,
    setItems,
    removeItems,
    getItem: async (key) => (await getItems([key]))[0] ?? null,
    setItem: (key, value) => setItems([[key, value]]),
    removeItem: (key) => removeItems([key]),
    rejectWrites: () => {
      isWritable = false;
    },
  };
}
