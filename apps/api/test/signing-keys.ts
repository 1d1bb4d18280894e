import { execFileSync } from 'node:child_process';
import { createPrivateKey, generateKeyPairSync, X509Certificate } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SignJWT } from 'jose';
import { onTestFinished } from 'vitest';

// Apple's library requires these extensions on the intermediate and the leaf certificate.
const CERTIFICATE_ARGUMENTS = {
  root: '-addext basicConstraints=CA:TRUE',
  intermediate:
    '-CA root.pem -CAkey root.key -addext basicConstraints=CA:TRUE -addext 1.2.840.113635.100.6.2.1=ASN1:NULL',
  leaf: '-CA intermediate.pem -CAkey intermediate.key -addext 1.2.840.113635.100.6.11.1=ASN1:NULL',
};

/** Returns a P-256 key in the format of Apple's .p8 files. */
export function createPrivateKeyPem() {
  return generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({
    type: 'pkcs8',
    format: 'pem',
  });
}

/** Returns the fields of a Google service account's JSON key that the API reads. */
export function createServiceAccount() {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return {
    client_email: 'api@example.com',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  };
}

/** Returns the path of a file that exists until the test ends. */
export function writeKeyFile(content) {
  const directory = mkdtempSync(join(tmpdir(), 'photo-calorie-key-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const path = join(directory, 'key');
  writeFileSync(path, content);
  return path;
}

/**
 * Creates a chain like the App Store's, valid for 30 days, and a function that signs payloads with
 * its leaf. Each certificate names `ocspUrl` as its OCSP responder.
 */
export function createCertificateChain({ ocspUrl } = {}) {
  const ocspArguments = ocspUrl ? ['-addext', `authorityInfoAccess=OCSP;URI:${ocspUrl}`] : [];
  const directory = mkdtempSync(join(tmpdir(), 'photo-calorie-chain-'));
  writeFileSync(join(directory, 'empty.cnf'), '');
  const certificates = Object.entries(CERTIFICATE_ARGUMENTS).map(([name, extraArguments]) => {
    writeFileSync(join(directory, `${name}.key`), createPrivateKeyPem());
    const command = `req -x509 -config empty.cnf -key ${name}.key -subj /CN=${name} -out ${name}.pem ${extraArguments}`;
    execFileSync('openssl', [...command.split(' '), ...ocspArguments], {
      cwd: directory,
      stdio: 'pipe',
    });
    return new X509Certificate(readFileSync(join(directory, `${name}.pem`))).raw;
  });
  const leafKey = createPrivateKey(readFileSync(join(directory, 'leaf.key')));
  rmSync(directory, { recursive: true });

  const x5c = certificates.map((certificate) => certificate.toString('base64')).reverse();
  return {
    rootCertificate: certificates[0],
    intermediateCertificate: certificates[1],
    signPayload: (payload) =>
      new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(leafKey),
  };
}
