import type { AppleSignInRequest, SignInResult } from '@photo-calorie/api-contract';
import { addMinutes } from 'date-fns/addMinutes';
import { sql } from 'kysely';
import type { AppleTokenVerifier } from '../../adapters/apple-token-verifier/apple-token-verifier.ts';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { consumeRateLimit } from '../../http/rate-limit.ts';
import { findOrCreateUser } from '../accounts/user-repository.ts';
import type { User } from '../accounts/user-tables.ts';
import { startSession } from './session-service.ts';
import { encryptText } from './signing-keys.ts';

const NONCE_LIFETIME_MINUTES = 10;

export function getAppleTokenVerifier({ appleTokenVerifier }: Dependencies): AppleTokenVerifier {
  if (!appleTokenVerifier) {
    throw new ApiError('appleSignInNotConfigured', 'The API has no APPLE_SIGN_IN_ settings');
  }
  return appleTokenVerifier;
}

export async function createAppleNonce(
  dependencies: Dependencies,
  ip: string,
): Promise<{ nonce: string }> {
  const { database, clock, settings } = dependencies;
  // Refuses before the user has gone through Apple's dialog.
  getAppleTokenVerifier(dependencies);
  await consumeRateLimit(
    dependencies,
    { name: 'appleNoncesPerIp', maxCount: settings.signInCodesPerIpPerHour, windowSeconds: 3600 },
    ip,
  );
  return database
    .insertInto('appleNonces')
    .values({ expiresAt: addMinutes(clock.getTime(), NONCE_LIFETIME_MINUTES) })
    .returning('nonce')
    .executeTakeFirstOrThrow();
}

async function consumeNonce({ database, clock }: Dependencies, nonce: string): Promise<void> {
  const { numDeletedRows } = await database
    .deleteFrom('appleNonces')
    .where('nonce', '=', nonce)
    .where('expiresAt', '>', clock.getTime())
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) {
    throw new ApiError('invalidAppleCredential', 'nonce is unknown, used or expired');
  }
}

function findAppleUser(database: Database, subject: string): Promise<User | undefined> {
  return database
    .selectFrom('appleIdentities')
    .innerJoin('users', 'users.id', 'appleIdentities.userId')
    .selectAll('users')
    .where('subject', '=', subject)
    .executeTakeFirst();
}

export async function signInWithApple(
  dependencies: Dependencies,
  { registration, displayName, ...credential }: AppleSignInRequest,
): Promise<SignInResult> {
  const { database, clock, signingKeys } = dependencies;
  const verifier = getAppleTokenVerifier(dependencies);
  await consumeNonce(dependencies, credential.nonce);
  const { subject, verifiedEmail, refreshToken } = await verifier.verifyCredential(credential);
  const encryptedRefreshToken = await encryptText(signingKeys, refreshToken);
  const email = verifiedEmail?.toLowerCase() ?? null;
  const newUser = { ...registration, displayName, email, createdAt: clock.getTime() };

  const user = await database.transaction().execute(async (transaction) => {
    // Two first sign-ins without an address would otherwise create two accounts.
    await sql`SELECT pg_advisory_xact_lock(hashtextextended(${subject}, 0))`.execute(transaction);
    const linkedUser =
      (await findAppleUser(transaction, subject)) ?? (await findOrCreateUser(transaction, newUser));
    await transaction
      .insertInto('appleIdentities')
      .values({ subject, userId: linkedUser.id, encryptedRefreshToken })
      .onConflict((conflict) => conflict.column('subject').doUpdateSet({ encryptedRefreshToken }))
      .execute();
    return linkedUser;
  });
  return startSession(dependencies, user);
}

export async function deleteExpiredAppleNonces({ database, clock }: Dependencies): Promise<void> {
  await database.deleteFrom('appleNonces').where('expiresAt', '<=', clock.getTime()).execute();
}
