import { randomInt, randomUUID } from 'node:crypto';
import {
  type Registration,
  SIGN_IN_CODE_INTERVAL_SECONDS,
  SIGN_IN_CODE_LENGTH,
  type SignInResult,
} from '@photo-calorie/api-contract';
import type { Language } from '@photo-calorie/domain';
import { addMinutes } from 'date-fns/addMinutes';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { consumeRateLimit, type RateLimit, resetRateLimit } from '../../http/rate-limit.ts';
import { findOrCreateUser } from '../accounts/user-repository.ts';
import { startSession } from './session-service.ts';
import { CODE_LIFETIME_MINUTES, createSignInMail } from './sign-in-mail.ts';
import { hashText } from './signing-keys.ts';

const MAX_ATTEMPTS_PER_CODE = 5;

/** Limits for each address. Only a successful sign-in resets them, a new code does not. */
const ADDRESS_LIMITS = {
  interval: {
    name: 'signInCodeInterval',
    maxCount: 1,
    windowSeconds: SIGN_IN_CODE_INTERVAL_SECONDS,
  },
  codes: { name: 'signInCodes', maxCount: 5, windowSeconds: 3600 },
  attempts: { name: 'signInAttempts', maxCount: 20, windowSeconds: 24 * 3600 },
} satisfies Record<string, RateLimit>;

interface CodeRequest {
  email: string;
  language: Language;
  ip: string;
}

interface CodeSignIn {
  challengeId: string;
  code: string;
  registration: Registration;
}

/** Returns the challenge id. The result is the same for known and unknown addresses. */
export async function sendSignInCode(
  dependencies: Dependencies,
  request: CodeRequest,
): Promise<string> {
  const { database, clock, signingKeys, mailSender, settings } = dependencies;
  const email = request.email.toLowerCase();
  const ipLimit = {
    name: 'signInCodesPerIp',
    maxCount: settings.signInCodesPerIpPerHour,
    windowSeconds: 3600,
  };
  await consumeRateLimit(dependencies, ipLimit, request.ip);
  await consumeRateLimit(dependencies, ADDRESS_LIMITS.interval, email);
  await consumeRateLimit(dependencies, ADDRESS_LIMITS.codes, email);

  const id = randomUUID();
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const expiresAt = addMinutes(clock.getTime(), CODE_LIFETIME_MINUTES);
  await database
    .insertInto('signInChallenges')
    .values({ id, email, codeHash: hashText(signingKeys, id + code), expiresAt })
    .execute();

  try {
    await mailSender.sendMail(createSignInMail(email, code, request.language));
  } catch (error) {
    await resetRateLimit(dependencies, ADDRESS_LIMITS.interval, email);
    throw new ApiError('mailUnavailable', 'The mail server did not accept the code', {
      cause: error,
    });
  }
  return id;
}

/** Returns the address that the code proves. Each statement is atomic against parallel guesses. */
async function consumeCode(
  dependencies: Dependencies,
  { challengeId, code }: CodeSignIn,
): Promise<string> {
  const { database, clock, signingKeys } = dependencies;
  const challenge = await database
    .updateTable('signInChallenges')
    .set((builder) => ({ attemptCount: builder('attemptCount', '+', 1) }))
    .where('id', '=', challengeId)
    .where('attemptCount', '<', MAX_ATTEMPTS_PER_CODE)
    .where('expiresAt', '>', clock.getTime())
    .returning(['id', 'email'])
    .executeTakeFirst();
  if (!challenge) {
    throw new ApiError('expiredCode', 'The challenge is expired, used or out of attempts');
  }
  await consumeRateLimit(dependencies, ADDRESS_LIMITS.attempts, challenge.email);

  const { numDeletedRows } = await database
    .deleteFrom('signInChallenges')
    .where('id', '=', challenge.id)
    .where('codeHash', '=', hashText(signingKeys, challenge.id + code))
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) throw new ApiError('invalidCode', 'code does not match the challenge');
  return challenge.email;
}

export async function signInWithCode(
  dependencies: Dependencies,
  signIn: CodeSignIn,
): Promise<SignInResult> {
  const { database, clock } = dependencies;
  const email = await consumeCode(dependencies, signIn);
  await database.deleteFrom('signInChallenges').where('email', '=', email).execute();
  for (const limit of Object.values(ADDRESS_LIMITS)) {
    await resetRateLimit(dependencies, limit, email);
  }

  const user = await findOrCreateUser(database, {
    ...signIn.registration,
    email,
    createdAt: clock.getTime(),
  });
  return startSession(dependencies, user);
}

export async function deleteExpiredChallenges({ database, clock }: Dependencies): Promise<void> {
  await database.deleteFrom('signInChallenges').where('expiresAt', '<=', clock.getTime()).execute();
}
