import { tokensSchema } from '@photo-calorie/api-contract';
import { type } from 'arktype';
import { parseJson } from '../parse-json.ts';
import type { TokenStore } from '../services.ts';

const credentialsSchema = type({ accountId: 'string', tokens: tokensSchema });

export type Credentials = typeof credentialsSchema.infer;

export async function readCredentials(tokenStore: TokenStore): Promise<Credentials | null> {
  return parseJson(await tokenStore.readValue(), credentialsSchema);
}

export function writeCredentials(tokenStore: TokenStore, credentials: Credentials): Promise<void> {
  return tokenStore.writeValue(JSON.stringify(credentials));
}
