import { randomUUID } from 'node:crypto';
import { readdir, rm } from 'node:fs/promises';
import { formatRouteUrl, startScanRoute } from '@photo-calorie/api-contract';
import { buildProfile } from '@photo-calorie/domain/test';
import { createApp } from '../src/app.ts';
import { findOrCreateUser } from '../src/features/accounts/user-repository.ts';
import { refreshTokens, startSession } from '../src/features/auth/session-service.ts';
import { recordConsents } from '../src/features/consents/consent-service.ts';
import { saveProfile } from '../src/features/profiles/profile-service.ts';
import { buildDoneReply } from './builders.ts';
import { drawBowl, encodePhoto } from './photos.ts';
import { createTestDependencies } from './test-dependencies.ts';

/**
 * The real app with test controls. A "user" here is a sign-in result: `{ tokens, account }`.
 * The phone app's tests call the same methods over HTTP, so their arguments are plain JSON.
 */
export async function createTestApi(pool) {
  const { dependencies, fakes } = await createTestDependencies(pool);
  const app = await createApp(dependencies);
  const users = [];

  async function createUser({
    role = 'member',
    country = 'DE',
    timeZone = 'Europe/Berlin',
    consents = {},
    profile = null,
  } = {}) {
    const email = `${randomUUID()}@example.com`;
    const { id } = await findOrCreateUser(dependencies.database, {
      email,
      role,
      country,
      timeZone,
      createdAt: fakes.time,
    });
    const userRow = await recordConsents(dependencies, id, {
      decisions: consents,
      textVersion: 'test',
      language: 'en',
    });
    if (profile) await saveProfile(dependencies, userRow, buildProfile(profile));

    const user = await startSession(dependencies, userRow);
    users.push(user);
    return user;
  }

  /** Calls a route of the contract as `user`, or anonymously with null. */
  async function callRoute(user, route, input = {}) {
    const response = await app.inject({
      method: route.method,
      url: formatRouteUrl(route, input),
      headers: user ? { authorization: `Bearer ${user.tokens.accessToken}` } : {},
      payload: input.body,
    });
    return { status: response.statusCode, body: response.body ? response.json() : undefined };
  }

  function createPhoto({ isBlurred = false } = {}) {
    return encodePhoto(drawBowl().blur(isBlurred && 8));
  }

  /** Scans a photo, to which the model gives `reply`. */
  async function scanPhoto(
    user,
    { reply = buildDoneReply(), id = randomUUID(), ...overrides } = {},
  ) {
    const body = { mode: 'full', language: 'en', photoBase64: await createPhoto(), ...overrides };
    fakes.model.replies.push(reply);
    return callRoute(user, startScanRoute, { params: { id }, body });
  }

  return {
    app,
    dependencies,
    fakes,
    callRoute,
    createUser,
    createPhoto,
    scanPhoto,

    /** Creates a member with the health consent and a profile. */
    createMember: (overrides = {}) =>
      createUser({ consents: { health: true }, profile: {}, ...overrides }),

    /** Like `callRoute`, but in a new session of the user, as from another device. */
    async callRouteAs({ account }, route, input) {
      const userRow = await dependencies.database
        .selectFrom('users')
        .selectAll()
        .where('id', '=', account.id)
        .executeTakeFirstOrThrow();
      return callRoute(await startSession(dependencies, userRow), route, input);
    },

    async runFullScans(user, scanCount) {
      for (let index = 0; index < scanCount; index += 1) await scanPhoto(user);
    },

    /** Sets the clock and renews the users' access tokens, which would otherwise expire. */
    async setTime(isoTime) {
      fakes.time = new Date(isoTime);
      for (const user of users) {
        const tokens = await refreshTokens(dependencies, user.tokens.refreshToken).catch(
          () => user.tokens,
        );
        user.tokens.accessToken = tokens.accessToken;
      }
    },

    /** Sets the clock only; access tokens expire as they do in production. */
    setClock(isoTime) {
      fakes.time = new Date(isoTime);
    },

    queueModelReplies: (...replies) => void fakes.model.replies.push(...replies),
    setPages: (pages) => fakes.pageFetcher.setPages(pages),
    setFlags: (flags) => void Object.assign(dependencies.settings.appConfig.flags, flags),
    listMails: () => fakes.mails,
    getLastSignInCode: () => /\d{6}/.exec(fakes.mails.at(-1).subject)[0],
    listPhotoFiles: () => readdir(dependencies.settings.photoDirectory),

    async close() {
      // The app under test may still hold a keep-alive connection, for which close() would wait.
      app.server.closeAllConnections();
      await app.close();
      await rm(dependencies.settings.photoDirectory, { recursive: true });
    },
  };
}
