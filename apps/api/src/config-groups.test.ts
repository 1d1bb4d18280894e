import { describe, expect, it } from 'vitest';
import {
  createCertificateChain,
  createPrivateKeyPem,
  createServiceAccount,
  writeKeyFile,
} from '../test/signing-keys.ts';
import { createPurchaseVerifiers } from './adapters/purchase-verifier/create-purchase-verifiers.ts';
import { parseOptionalGroups } from './config-groups.ts';

const serviceAccount = createServiceAccount();
const chain = createCertificateChain();

describe('parseOptionalGroups', () => {
  it('returns null for each group without settings', () => {
    expect(parseOptionalGroups({})).toEqual({
      appStore: null,
      googlePlay: null,
      appleSignIn: null,
    });
  });

  it.each([
    ['APP_STORE_KEY_ID', 'APP_STORE_ISSUER_ID'],
    ['GOOGLE_PLAY_PACKAGE_NAME', 'GOOGLE_PLAY_KEY_FILE'],
    ['APPLE_SIGN_IN_KEY_ID', 'APPLE_SIGN_IN_TEAM_ID'],
  ])('with only %s, names the missing %s', (givenName, missingName) => {
    expect(() => parseOptionalGroups({ [givenName]: 'value' })).toThrow(
      `${missingName} is missing`,
    );
  });

  it.each([
    ['APP_STORE_KEY_FILE', 'plain text', 'text'],
    ['APP_STORE_KEY_FILE', 'an RSA key', serviceAccount.private_key],
    ['APPLE_SIGN_IN_KEY_FILE', 'an RSA key', serviceAccount.private_key],
    ['APP_STORE_ROOT_CERTIFICATE_FILE', 'plain text', 'text'],
    [
      'APP_STORE_ROOT_CERTIFICATE_FILE',
      'an intermediate certificate',
      chain.intermediateCertificate,
    ],
    ['GOOGLE_PLAY_KEY_FILE', 'plain text', 'text'],
    [
      'GOOGLE_PLAY_KEY_FILE',
      'a malformed key',
      JSON.stringify({ ...serviceAccount, private_key: 'text' }),
    ],
  ])('names %s if the file holds %s', (name, _, content) => {
    expect(() => parseOptionalGroups({ [name]: writeKeyFile(content) })).toThrow(
      `${name} must be the path of`,
    );
  });

  it('yields a verifier for each complete store group', () => {
    const groups = parseOptionalGroups({
      APP_STORE_BUNDLE_ID: 'app.example',
      APP_STORE_APP_ID: '1',
      APP_STORE_PRODUCT_IDS: 'yearly, monthly',
      APP_STORE_ISSUER_ID: 'issuer-id',
      APP_STORE_KEY_ID: 'key-id',
      APP_STORE_KEY_FILE: writeKeyFile(createPrivateKeyPem()),
      APP_STORE_ROOT_CERTIFICATE_FILE: writeKeyFile(chain.rootCertificate),
      GOOGLE_PLAY_PACKAGE_NAME: 'app.example',
      GOOGLE_PLAY_PRODUCT_IDS: 'premium',
      GOOGLE_PLAY_KEY_FILE: writeKeyFile(JSON.stringify(serviceAccount)),
    });

    expect(createPurchaseVerifiers(groups)).toMatchObject({
      appStore: { productIds: ['yearly', 'monthly'] },
      googlePlay: { productIds: ['premium'] },
    });
  });
});
