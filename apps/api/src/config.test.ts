import { describe, expect, it } from 'vitest';
import { createCertificateChain, createPrivateKeyPem, writeKeyFile } from '../test/signing-keys.ts';
import { createPurchaseVerifiers } from './adapters/purchase-verifier/create-purchase-verifiers.ts';
import { configSchema, parseConfig, parseOptionalGroups } from './config.ts';

function getErrorMessage(environment) {
  try {
    parseConfig(configSchema, environment);
  } catch (error) {
    return error.message;
  }
}

describe('parseConfig', () => {
  it.each([
    'DATABASE_URL',
    'TOKEN_SECRET',
    'SMTP_URL',
    'MAIL_FROM',
    'VISION_MODEL_URL',
    'VISION_MODEL_NAME',
  ])('names the missing %s', (name) => {
    expect(getErrorMessage({})).toContain(`${name} is missing`);
  });

  it.each([
    ['PORT', 'http'],
    ['PORT', '70000'],
    ['VISION_MODEL_URL', 'http://localhost:8000'],
    ['VISION_MODEL_EXTRA_BODY', '{'],
    ['VISION_MODEL_CONCURRENCY', '0'],
  ])('names the invalid %s=%s beside the missing settings', (name, value) => {
    expect(getErrorMessage({ [name]: value })).toContain(`${name} must be`);
  });

  it('does not print the value of an invalid setting', () => {
    expect(getErrorMessage({ DATABASE_URL: 'mysql://user:secret-password@host' })).not.toContain(
      'secret-password',
    );
  });
});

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

  it.each(['APP_STORE_KEY_FILE', 'APP_STORE_ROOT_CERTIFICATE_FILE', 'GOOGLE_PLAY_KEY_FILE'])(
    'names %s if the file has another format',
    (name) => {
      expect(() => parseOptionalGroups({ [name]: writeKeyFile('text') })).toThrow(
        `${name} must be the path of`,
      );
    },
  );

  it('yields a verifier for each complete store group', () => {
    const serviceAccount = { client_email: 'api@example.com', private_key: createPrivateKeyPem() };
    const groups = parseOptionalGroups({
      APP_STORE_BUNDLE_ID: 'app.example',
      APP_STORE_APP_ID: '1',
      APP_STORE_PRODUCT_IDS: 'yearly, monthly',
      APP_STORE_ISSUER_ID: 'issuer-id',
      APP_STORE_KEY_ID: 'key-id',
      APP_STORE_KEY_FILE: writeKeyFile(createPrivateKeyPem()),
      APP_STORE_ROOT_CERTIFICATE_FILE: writeKeyFile(createCertificateChain().rootCertificate),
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
