import { type Account, accountSchema } from '@photo-calorie/api-contract';
import { parseJson } from '../parse-json.ts';
import type { KeyValueStorage } from '../services.ts';
import { type AccountStorage, createAccountStorage } from './account-storage.ts';

export const ACCOUNT_QUERY_KEY = ['account'];

// Kept outside the query cache, which may be discarded: an offline start needs the account.
export const ACCOUNT_KEY = 'account';

export async function readStoredAccount(storage: AccountStorage): Promise<Account | null> {
  return parseJson(await storage.getItem(ACCOUNT_KEY), accountSchema);
}

export async function storeAccount(storage: AccountStorage, account: Account): Promise<void> {
  try {
    await storage.setItem(ACCOUNT_KEY, JSON.stringify(account));
  } catch {
    // An outdated copy could lack a new allergy, so having none is safer.
    await storage.removeItem(ACCOUNT_KEY);
  }
}

/** Stores `account` for a new session. Without the health consent, no earlier value is kept. */
export async function prepareAccountStorage(
  phoneStorage: KeyValueStorage,
  account: Account,
): Promise<void> {
  const storage = createAccountStorage(phoneStorage, account.id);
  if (!account.consents.health) await storage.removeItems(await storage.listKeys());
  await storeAccount(storage, account);
}
