import { createHmac, createSecretKey, hkdfSync, type KeyObject } from 'node:crypto';
import { compactDecrypt, CompactEncrypt } from 'jose';

export interface SigningKeys {
  tokenKey: KeyObject;
  hashKey: Buffer;
  encryptionKey: Buffer;
}

function deriveKey(secret: string, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', secret, '', purpose, 32));
}

export function createSigningKeys(secret: string): SigningKeys {
  return {
    tokenKey: createSecretKey(deriveKey(secret, 'token')),
    hashKey: deriveKey(secret, 'hash'),
    encryptionKey: deriveKey(secret, 'encryption'),
  };
}

/** The hash is keyed, because an unkeyed hash of a six-digit code is trivial to invert. */
export function hashText({ hashKey }: SigningKeys, text: string): string {
  return createHmac('sha256', hashKey).update(text).digest('base64url');
}

export function encryptText({ encryptionKey }: SigningKeys, text: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(text))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(encryptionKey);
}

export async function decryptText(
  { encryptionKey }: SigningKeys,
  encryptedText: string,
): Promise<string> {
  const { plaintext } = await compactDecrypt(encryptedText, encryptionKey);
  return Buffer.from(plaintext).toString();
}
