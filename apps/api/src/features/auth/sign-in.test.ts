import { requestSignInCodeRoute, signInWithCodeRoute } from '@photo-calorie/api-contract';
import { describe, expect } from 'vitest';
import { it } from '../../../test/fixtures.ts';

const REGISTRATION = { role: 'member', country: 'DE', timeZone: 'Europe/Berlin' };

function sendCodeRequest(api, email = 'member@example.com') {
  return api.callRoute(null, requestSignInCodeRoute, { body: { email, language: 'en' } });
}

async function requestChallenge(api, email) {
  const { body } = await sendCodeRequest(api, email);
  return { challengeId: body.challengeId, code: api.getLastSignInCode() };
}

function submitCode(api, challenge, registration = REGISTRATION) {
  return api.callRoute(null, signInWithCodeRoute, { body: { ...challenge, registration } });
}

function submitWrongCode(api, challenge) {
  return submitCode(api, { ...challenge, code: challenge.code === '000000' ? '000001' : '000000' });
}

async function exhaustAttempts(api, challenge) {
  for (let attempt = 0; attempt < 5; attempt += 1) await submitWrongCode(api, challenge);
}

function skipSendInterval(pool) {
  return pool.query("DELETE FROM rate_limits WHERE key LIKE 'signInCodeInterval%'");
}

describe('requesting a code', () => {
  it('mails six digits to the address', async ({ api }) => {
    await sendCodeRequest(api);

    expect(api.fakes.mails).toMatchObject([
      { to: 'member@example.com', text: expect.stringMatching(/\b\d{6}\b/) },
    ]);
  });

  it('stores only a hash of the code', async ({ api, pool }) => {
    const { code } = await requestChallenge(api);

    const { rows } = await pool.query('SELECT code_hash FROM sign_in_challenges');

    expect(rows[0].code_hash).not.toContain(code);
  });

  it.for(['a@example.com,b@example.com', 'a@example.com\nBcc: b@example.com', 'example.com'])(
    'rejects the address %j',
    async (email, { api }) => {
      expect((await sendCodeRequest(api, email)).status).toBe(400);
    },
  );

  it('refuses a second code within a minute', async ({ api }) => {
    await sendCodeRequest(api);

    expect((await sendCodeRequest(api)).body.code).toBe('rateLimited');
  });

  it('limits the codes of one IP address', async ({ api }) => {
    api.dependencies.settings.signInCodesPerIpPerHour = 1;
    await sendCodeRequest(api, 'first@example.com');

    expect((await sendCodeRequest(api, 'second@example.com')).body.code).toBe('rateLimited');
  });

  it('reports a failing mail server', async ({ api }) => {
    api.dependencies.mailSender.sendMail = () => Promise.reject(new Error('SMTP failure'));

    expect((await sendCodeRequest(api)).body.code).toBe('mailUnavailable');
  });
});

describe('submitting a code', () => {
  it('creates an account with undecided consents', async ({ api }) => {
    const { body } = await submitCode(api, await requestChallenge(api));

    expect(body.account).toMatchObject({
      email: 'member@example.com',
      role: 'member',
      consents: { health: null, coachSharing: null },
      entitlement: { accessLevel: 'free' },
      profile: null,
    });
  });

  it('finds the existing account whatever the case of the address and the chosen role', async ({
    api,
  }) => {
    const first = await submitCode(api, await requestChallenge(api, 'member@example.com'));

    const challenge = await requestChallenge(api, 'Member@Example.COM');
    const second = await submitCode(api, challenge, { ...REGISTRATION, role: 'coach' });

    expect(second.body.account).toEqual(first.body.account);
  });

  it('rejects a wrong code', async ({ api }) => {
    const { body } = await submitWrongCode(api, await requestChallenge(api));

    expect(body.code).toBe('invalidCode');
  });

  it('accepts a code once, also in parallel', async ({ api }) => {
    const challenge = await requestChallenge(api);

    const responses = await Promise.all([1, 2, 3].map(() => submitCode(api, challenge)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
  });

  it('rejects a code after ten minutes', async ({ api }) => {
    const challenge = await requestChallenge(api);
    api.setClock('2027-07-10T10:10:00Z');

    expect((await submitCode(api, challenge)).body.code).toBe('expiredCode');
  });

  it('rejects the right code after five wrong ones', async ({ api }) => {
    const challenge = await requestChallenge(api);
    await exhaustAttempts(api, challenge);

    expect((await submitCode(api, challenge)).body.code).toBe('expiredCode');
  });

  it('keeps counting failures across new codes', async ({ api, pool }) => {
    for (let codeCount = 0; codeCount < 4; codeCount += 1) {
      await exhaustAttempts(api, await requestChallenge(api));
      await skipSendInterval(pool);
    }

    expect((await submitCode(api, await requestChallenge(api))).body.code).toBe('rateLimited');
  });
});
