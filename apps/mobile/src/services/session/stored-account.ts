import { type Account, accountSchema } from '@photo-calorie/api-contract';
import { parseJson } from '../parse-json.ts';
import type { AccountStorage } from './account-storage.ts';

// Kept outside the query cache, which may be discarded: an offline start needs the account.
const ACCOUNT_KEY = 'account';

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
