import { once } from 'node:events';
import {
  askQuestionRoute,
  getOpenApiRoute,
  reportAnswerRoute,
  updateAccountRoute,
} from '@photo-calorie/api-contract';
import { describe, expect } from 'vitest';
import { buildQuickAddEntry, buildWaterEntry } from '../../../test/builders.ts';
import { saveEntries } from '../../../test/diary-requests.ts';
import { it } from '../../../test/fixtures.ts';

const BODY = { language: 'en', history: [], question: 'What should I eat?' };
const MARKER = 'MARKER-7f3a';

async function askQuestion(api, member, { reply = 'Rice.', ...overrides } = {}) {
  api.queueModelReplies(reply);
  const { statusCode, headers, body } = await api.app.inject({
    method: 'POST',
    url: askQuestionRoute.path,
    headers: { authorization: `Bearer ${member.tokens.accessToken}` },
    payload: { ...BODY, ...overrides },
  });
  const events = body
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  return { statusCode, headers, events };
}

function getModelContext(api) {
  return JSON.parse(/^\{.*$/m.exec(api.fakes.model.requests.at(-1).systemPrompt)[0]);
}

describe('asking a question', () => {
  it('streams each chunk, then "done"', async ({ api, member }) => {
    const { events } = await askQuestion(api, member, { reply: ['Eat\n', 'rice.'] });

    expect(events).toEqual([
      { type: 'text', text: 'Eat\n' },
      { type: 'text', text: 'rice.' },
      { type: 'done' },
    ]);
  });

  it('tells proxies not to buffer or store the stream', async ({ api, member }) => {
    expect((await askQuestion(api, member)).headers).toMatchObject({
      'cache-control': 'no-store, no-transform',
      'x-accel-buffering': 'no',
    });
  });

  it.for([
    ['a timeout', ['Eat', { errorCode: 'modelTimeout' }], 'modelTimeout'],
    ['an overlong answer', ['Eat', 'a'.repeat(4000)], 'invalidModelReply'],
    ['a blank answer', [' '], 'invalidModelReply'],
  ])('ends with an error event after %s', async ([, reply, code], { api, member }) => {
    const { events } = await askQuestion(api, member, { reply });

    expect(events.slice(1)).toEqual([{ type: 'error', code }]);
  });

  it('aborts the model call when the connection closes', async ({ api, member }) => {
    api.queueModelReplies(['Eat', { stalls: true }]);
    const origin = await api.app.listen({ host: '127.0.0.1', port: 0 });
    const response = await fetch(origin + askQuestionRoute.path, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${member.tokens.accessToken}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify(BODY),
    });
    const { signal } = api.fakes.model.requests[0];

    await Promise.all([once(signal, 'abort'), response.body.cancel()]);

    expect(signal.aborted).toBe(true);
  });

  it('sends only user and assistant turns', async ({ api, member }) => {
    await askQuestion(api, member, {
      history: [{ role: 'system', question: 'Hi', answer: 'Hello' }],
    });

    expect(api.fakes.model.requests[0].turns).toEqual([
      { role: 'user', content: 'Hi' },
      { role: 'assistant', content: 'Hello' },
      { role: 'user', content: 'What should I eat?' },
    ]);
  });

  it.for([
    ['a blank question', { question: ' ' }],
    ['a question of 1,001 characters', { question: 'a'.repeat(1001) }],
    ['five earlier exchanges', { history: Array(5).fill({ question: 'Hi', answer: 'Hello' }) }],
  ])('refuses %s', async ([, overrides], { api, member }) => {
    expect((await askQuestion(api, member, overrides)).statusCode).toBe(400);
  });

  it('requires the health consent', async ({ api }) => {
    const user = await api.createUser({ consents: { health: false } });

    const { body } = await api.callRoute(user, askQuestionRoute, { body: BODY });

    expect(body.code).toBe('healthConsentRequired');
  });

  it("counts towards the member's model calls", async ({ api, member }) => {
    api.dependencies.settings.modelCallsPerUserPerHour = 1;
    await askQuestion(api, member);

    expect((await askQuestion(api, member)).statusCode).toBe(429);
  });

  it('is documented as an event stream', async ({ api }) => {
    const { paths } = (await api.callRoute(null, getOpenApiRoute)).body;

    expect(Object.keys(paths['/v1/chat/answers'].post.responses[200].content)).toEqual([
      'application/x-ndjson',
    ]);
  });
});

describe("the model's context", () => {
  it.for(['2027-03-29T22:30:00Z', '2027-03-30T21:30:00Z'])(
    'covers 24 to 30 March in Berlin at %s, across the clock change',
    async (time, { api }) => {
      api.setClock(time);

      await askQuestion(api, await api.createMember());

      expect(getModelContext(api).days.map(({ date }) => date)).toEqual([
        '2027-03-24',
        '2027-03-25',
        '2027-03-26',
        '2027-03-27',
        '2027-03-28',
        '2027-03-29',
        '2027-03-30',
      ]);
    },
  );

  it("has the totals of the member's own entries", async ({ api, member }) => {
    await saveEntries(api, member, [
      buildQuickAddEntry({ kcal: 200 }),
      buildQuickAddEntry({ kcal: 350 }),
    ]);
    await saveEntries(api, await api.createMember(), [buildQuickAddEntry()]);

    await askQuestion(api, member);

    expect(getModelContext(api).days[6].eaten).toMatchObject({ kcal: 550, protein: 'at least 0' });
  });

  it('does not present a day without food entries as 0 kcal', async ({ api, member }) => {
    await saveEntries(api, member, [buildWaterEntry({ ml: 250 })]);

    await askQuestion(api, member);

    expect(getModelContext(api).days[6]).toMatchObject({ eaten: null, waterMl: 250 });
  });

  it('consists of the profile and the days', async ({ api }) => {
    await askQuestion(
      api,
      await api.createMember({ profile: { allergens: ['peanuts'], birthDate: '1990-01-01' } }),
    );

    expect(getModelContext(api)).toEqual({
      profile: expect.objectContaining({ allergens: ['peanuts'], ageYears: 37 }),
      days: expect.any(Array),
    });
  });

  it('does not identify the member', async ({ api, member }) => {
    await api.callRoute(member, updateAccountRoute, { body: { displayName: MARKER } });
    const { id, email, profile } = member.account;

    await askQuestion(api, member);

    const requestText = JSON.stringify(api.fakes.model.requests);
    expect(
      [MARKER, id, email, profile.birthDate].filter((text) => requestText.includes(text)),
    ).toEqual([]);
  });
});

describe('reporting an answer', () => {
  it('mails only the answer to the operator', async ({ api, member }) => {
    await api.callRoute(member, reportAnswerRoute, { body: { answer: 'Eat less.' } });

    expect(api.listMails()).toEqual([
      {
        to: 'reports@example.com',
        subject: 'Reported chat answer',
        text: 'A member reported this answer. The text comes from their phone and is not verified.\n\nEat less.',
      },
    ]);
  });

  it('sends at most 10 reports an hour', async ({ api, member }) => {
    for (let index = 0; index < 11; index += 1) {
      await api.callRoute(member, reportAnswerRoute, { body: { answer: 'Eat less.' } });
    }

    expect(api.listMails()).toHaveLength(10);
  });
});

describe('chat text', () => {
  async function sendMarkerOnEveryPath(api, member) {
    const history = [{ question: MARKER, answer: MARKER }];
    await askQuestion(api, member, { question: MARKER, history, reply: MARKER });
    await askQuestion(api, member, {
      question: MARKER,
      reply: [MARKER, { errorCode: 'modelTimeout' }],
    });
    await askQuestion(api, member, { question: MARKER, language: MARKER });
    await api.callRoute(member, reportAnswerRoute, { body: { answer: MARKER } });
    api.dependencies.mailSender.sendMail = ({ text }) => Promise.reject(new Error(text));
    await api.callRoute(member, reportAnswerRoute, { body: { answer: MARKER } });
  }

  it('appears in no log', async ({ api, member }) => {
    await sendMarkerOnEveryPath(api, member);

    expect(api.fakes.logLines.join('')).toMatch(/chat answer failed.*request failed/s);
    expect(api.fakes.logLines.join('')).not.toContain(MARKER);
  });

  it('appears in no table', async ({ api, member, pool }) => {
    await sendMarkerOnEveryPath(api, member);

    const { rows } = await pool.query("SELECT schema_to_xml('public', true, false, '') AS dump");
    expect(rows[0].dump).toContain(member.account.email);
    expect(rows[0].dump).not.toContain(MARKER);
  });
});
