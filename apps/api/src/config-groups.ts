import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { type Type, type } from 'arktype';
import { listSchema, parseConfig, positiveIntegerSchema } from './config.ts';

/** Accepts the path of a readable file for which `isValid` neither throws nor returns false. */
function createFileSchema(
  isValid: (content: Buffer) => boolean,
  description: string,
): Type<string> {
  function isValidFile(path: string): boolean {
    try {
      return isValid(readFileSync(path));
    } catch {
      return false;
    }
  }
  return type('string').narrow(
    (path, context) => isValidFile(path) || context.mustBe(`the path of ${description}`),
  );
}

const serviceAccountSchema = type('string.json.parse').to({
  client_email: 'string',
  private_key: 'string',
});

export type ServiceAccount = typeof serviceAccountSchema.infer;

export function parseServiceAccount(content: Buffer): ServiceAccount {
  return serviceAccountSchema.assert(content.toString());
}

const serviceAccountFileSchema = createFileSchema(
  (content) =>
    createPrivateKey(parseServiceAccount(content).private_key).asymmetricKeyType === 'rsa',
  "a service account's JSON key",
);
const appleKeyFileSchema = createFileSchema(
  (content) => createPrivateKey(content).asymmetricKeyDetails?.namedCurve === 'prime256v1',
  'a .p8 private key',
);
const rootCertificateFileSchema = createFileSchema((content) => {
  const { issuer, subject } = new X509Certificate(content);
  return issuer === subject;
}, 'an X.509 root certificate');

const appStoreSchema = type({
  APP_STORE_BUNDLE_ID: 'string',
  APP_STORE_APP_ID: positiveIntegerSchema,
  APP_STORE_PRODUCT_IDS: listSchema,
  APP_STORE_ISSUER_ID: 'string',
  APP_STORE_KEY_ID: 'string',
  APP_STORE_KEY_FILE: appleKeyFileSchema,
  APP_STORE_ROOT_CERTIFICATE_FILE: rootCertificateFileSchema,
});

const googlePlaySchema = type({
  GOOGLE_PLAY_PACKAGE_NAME: 'string',
  GOOGLE_PLAY_PRODUCT_IDS: listSchema,
  GOOGLE_PLAY_KEY_FILE: serviceAccountFileSchema,
});

const appleSignInSchema = type({
  APPLE_SIGN_IN_BUNDLE_ID: 'string',
  APPLE_SIGN_IN_TEAM_ID: 'string',
  APPLE_SIGN_IN_KEY_ID: 'string',
  APPLE_SIGN_IN_KEY_FILE: appleKeyFileSchema,
});

export type AppStoreConfig = typeof appStoreSchema.infer;
export type GooglePlayConfig = typeof googlePlaySchema.infer;
export type AppleSignInConfig = typeof appleSignInSchema.infer;

export interface OptionalGroups {
  appStore: AppStoreConfig | null;
  googlePlay: GooglePlayConfig | null;
  appleSignIn: AppleSignInConfig | null;
}

/** A group without any setting is null; one setting makes the whole group required. */
export function parseOptionalGroups(environment: NodeJS.ProcessEnv): OptionalGroups {
  const hasGroup = (prefix: string): boolean =>
    Object.keys(environment).some((name) => name.startsWith(prefix));
  return {
    appStore: hasGroup('APP_STORE_') ? parseConfig(appStoreSchema, environment) : null,
    googlePlay: hasGroup('GOOGLE_PLAY_') ? parseConfig(googlePlaySchema, environment) : null,
    appleSignIn: hasGroup('APPLE_SIGN_IN_') ? parseConfig(appleSignInSchema, environment) : null,
  };
}
