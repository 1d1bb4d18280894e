import { createHmac, hkdfSync, webcrypto } from 'node:crypto';

export interface SigningKeys {
  tokenKey: webcrypto.CryptoKey;
  hashKey: Buffer;
}

function deriveKey(secret: string, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', secret, '', purpose, 32));
}

export async function createSigningKeys(secret: string): Promise<SigningKeys> {
  const tokenKey = await webcrypto.subtle.importKey(
    'raw',
    deriveKey(secret, 'token'),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
  return { tokenKey, hashKey: deriveKey(secret, 'hash') };
}

/** The hash is keyed, because an unkeyed hash of a six-digit code is trivial to invert. */
export function hashText({ hashKey }: SigningKeys, text: string): string {
  return createHmac('sha256', hashKey).update(text).digest('base64url');
}
