import { randomUUID } from 'node:crypto';
import { answerScanRoute, deleteScanRoute, getScanQuotaRoute } from '@photo-calorie/api-contract';
import { describe, expect } from 'vitest';
import { buildClarifyReply, buildDoneReply } from '../../../test/builders.ts';
import { it } from '../../../test/fixtures.ts';
import { runCleanup } from '../../cleanup.ts';
import { writePhoto } from './photo-store.ts';

async function startClarifyingScan(api, member) {
  return (await api.scanPhoto(member, { reply: buildClarifyReply() })).body;
}

async function sendAnswer(
  api,
  member,
  { id, questionIndex },
  { answer = 'Cream sauce', reply = buildDoneReply() } = {},
) {
  api.queueModelReplies(reply);
  return (
    await api.callRoute(member, answerScanRoute, {
      params: { id },
      body: { questionIndex, answer },
    })
  ).body;
}

async function getRemainingCount(api, member) {
  return (await api.callRoute(member, getScanQuotaRoute)).body.remainingCount;
}

describe('answering a question', () => {
  it('sends the model the same photo with the answer', async ({ api, member }) => {
    await sendAnswer(api, member, await startClarifyingScan(api, member));

    const [firstRequest, secondRequest] = api.fakes.model.requests;
    expect(secondRequest).toMatchObject({
      jpegImages: firstRequest.jpegImages,
      userText: expect.stringContaining('Cream sauce'),
    });
  });

  it('uses one quota unit in total', async ({ api, member }) => {
    await sendAnswer(api, member, await startClarifyingScan(api, member));

    expect(await getRemainingCount(api, member)).toBe(5);
  });

  it('deletes the photo once the scan is done', async ({ api, member }) => {
    await sendAnswer(api, member, await startClarifyingScan(api, member));

    expect(await api.listPhotoFiles()).toEqual([]);
  });

  it('changes nothing when repeated', async ({ api, member }) => {
    const scan = await startClarifyingScan(api, member);
    const secondQuestion = await sendAnswer(api, member, scan, { reply: buildClarifyReply() });

    expect(await sendAnswer(api, member, scan)).toEqual(secondQuestion);
  });

  it('gives no all-clear after "I don\'t know"', async ({ api, member }) => {
    const scan = await sendAnswer(api, member, await startClarifyingScan(api, member), {
      answer: null,
    });

    expect(scan.checks).toMatchObject([{ check: 'allergy', level: 'notRated' }]);
  });

  it('fails the scan when a third question follows', async ({ api, member }) => {
    const reply = buildClarifyReply();
    const secondQuestion = await sendAnswer(api, member, await startClarifyingScan(api, member), {
      reply,
    });

    expect((await sendAnswer(api, member, secondQuestion, { reply })).failure).toBe(
      'tooManyQuestions',
    );
  });

  it('fails the scan after 15 minutes', async ({ api, member }) => {
    const scan = await startClarifyingScan(api, member);
    await api.setTime('2027-07-10T10:15:00Z');

    expect((await sendAnswer(api, member, scan)).failure).toBe('expired');
  });
});

describe('an open question', () => {
  it('reserves a quota unit', async ({ api, member }) => {
    await startClarifyingScan(api, member);

    expect(await getRemainingCount(api, member)).toBe(5);
  });

  it('releases its unit and its photo when the scan is deleted', async ({ api, member }) => {
    const { id } = await startClarifyingScan(api, member);

    await api.callRoute(member, deleteScanRoute, { params: { id } });

    expect(await getRemainingCount(api, member)).toBe(6);
    expect(await api.listPhotoFiles()).toEqual([]);
  });

  it('releases its unit after 15 minutes', async ({ api, member }) => {
    await startClarifyingScan(api, member);
    await api.setTime('2027-07-10T10:15:00Z');

    expect(await getRemainingCount(api, member)).toBe(6);
  });
});

describe('the cleanup', () => {
  it.for([
    ['2027-07-10T10:14:00Z', 1],
    ['2027-07-10T10:15:00Z', 0],
  ])(
    'at %s leaves %i photos of a question asked at 10:00',
    async ([time, expectedCount], { api, member }) => {
      await startClarifyingScan(api, member);
      api.setClock(time);

      await runCleanup(api.dependencies);

      expect(await api.listPhotoFiles()).toHaveLength(expectedCount);
    },
  );

  it('deletes a photo without a scan before it is an hour old', async ({ api }) => {
    await writePhoto(api.dependencies, { userId: randomUUID(), id: randomUUID() }, Buffer.alloc(1));
    api.setClock('2027-07-10T10:50:00Z');

    await runCleanup(api.dependencies);

    expect(await api.listPhotoFiles()).toEqual([]);
  });
});
