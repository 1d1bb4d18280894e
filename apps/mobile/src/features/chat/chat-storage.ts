import { type } from 'arktype';
import { parseJson } from '../../services/parse-json.ts';
import type { AccountStorage } from '../../services/session/account-storage.ts';

const STORAGE_KEY = 'chat';
const FORMAT_VERSION = 1;

/** At 5,000 characters each, they stay below the 2 MB that Android can read back as one value. */
export const MAX_EXCHANGE_COUNT = 50;

const exchangeSchema = type({
  id: 'string',
  question: 'string',
  answer: 'string',
  isComplete: 'boolean',
});

const storedChatSchema = type({
  version: type.unit(FORMAT_VERSION),
  exchanges: exchangeSchema.array(),
});

/** A question with as much of its answer as has arrived. */
export type Exchange = typeof exchangeSchema.infer;

export async function readExchanges(storage: AccountStorage): Promise<Exchange[]> {
  return parseJson(await storage.getItem(STORAGE_KEY), storedChatSchema)?.exchanges ?? [];
}

export function storeExchanges(storage: AccountStorage, exchanges: Exchange[]): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify({ version: FORMAT_VERSION, exchanges }));
}

export function deleteExchanges(storage: AccountStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}
