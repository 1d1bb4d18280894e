import { answerScanRoute, getScanQuotaRoute } from '@photo-calorie/api-contract';
import { describe, expect } from 'vitest';
import { buildClarifyReply, buildDoneReply } from '../../../test/builders.ts';
import { it } from '../../../test/fixtures.ts';
import { deletePhoto } from './photo-store.ts';

const THREE_ITEM_REPLY = JSON.stringify(
  buildDoneReply([{}, { name: 'peanuts' }, { name: 'tofu' }]),
);
const TRUNCATED_REPLY = THREE_ITEM_REPLY.slice(0, THREE_ITEM_REPLY.indexOf('{"name":"peanuts"'));
const SVG_BASE64 = btoa('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');

describe.each([
  ['a timeout', { reply: { errorCode: 'modelTimeout' } }, { failure: 'modelTimeout' }],
  ['a model error', { reply: { errorCode: 'modelUnavailable' } }, { failure: 'modelUnavailable' }],
  ['truncated JSON', { reply: TRUNCATED_REPLY }, { failure: 'invalidModelReply' }],
  ['a photo without food', { reply: { status: 'noFood' } }, { failure: 'noFood' }],
  ['a file that is no image', { photoBase64: btoa('%PDF-1.7') }, { code: 'invalidPhoto' }],
  ['an SVG file', { photoBase64: SVG_BASE64 }, { code: 'invalidPhoto' }],
  ['an oversized upload', { photoBase64: 'A'.repeat(8_000_001) }, { code: 'payloadTooLarge' }],
])('%s', (_description, scanOptions, expectedBody) => {
  it('is reported with its cause', async ({ api, member }) => {
    expect((await api.scanPhoto(member, scanOptions)).body).toMatchObject(expectedBody);
  });

  it('uses no quota', async ({ api, member }) => {
    await api.scanPhoto(member, scanOptions);

    expect((await api.callRoute(member, getScanQuotaRoute)).body.remainingCount).toBe(6);
  });

  it('leaves no file', async ({ api, member }) => {
    await api.scanPhoto(member, scanOptions);

    expect(await api.listPhotoFiles()).toEqual([]);
  });
});

describe('an answer whose stored photo is missing', () => {
  async function answerWithoutPhoto(api, member) {
    const { id } = (await api.scanPhoto(member, { reply: buildClarifyReply() })).body;
    await deletePhoto(api.dependencies, { userId: member.account.id, id });
    const body = { questionIndex: 0, answer: 'Cream sauce' };
    return (await api.callRoute(member, answerScanRoute, { params: { id }, body })).body;
  }

  it('fails the scan as expired', async ({ api, member }) => {
    expect((await answerWithoutPhoto(api, member)).failure).toBe('expired');
  });

  it('uses no quota', async ({ api, member }) => {
    await answerWithoutPhoto(api, member);

    expect((await api.callRoute(member, getScanQuotaRoute)).body.remainingCount).toBe(6);
  });
});

describe("the model's reply", () => {
  it('is accepted inside a Markdown fence', async ({ api, member }) => {
    const { body } = await api.scanPhoto(member, {
      reply: `\`\`\`json\n${THREE_ITEM_REPLY}\n\`\`\`\n`,
    });

    expect(body.meal.items).toHaveLength(3);
  });

  it.for([
    ['no items', buildDoneReply([])],
    ['a weight of zero', buildDoneReply([{ grams: 0 }])],
    ['a weight of 50 kg', buildDoneReply([{ grams: 50_000 }])],
    ['a blank name', buildDoneReply([{ name: ' ' }])],
    ['a NUL character', buildDoneReply([{ name: 'ri\0ce' }])],
    ['a confidence above 100', buildDoneReply([{ confidence: 250 }])],
    ['a question with one option', buildClarifyReply({ options: ['Cream sauce'] })],
  ])('is rejected with %s', async ([, reply], { api, member }) => {
    expect((await api.scanPhoto(member, { reply })).body.failure).toBe('invalidModelReply');
  });

  it('counts 250 kcal from the macros when it gives 1046', async ({ api, member }) => {
    const reply = buildDoneReply([
      { grams: 100, protein: 10, carbs: 30, fat: 10, fibre: 0, kcal: 1046 },
    ]);

    const { body } = await api.scanPhoto(member, { reply });

    expect(body.meal.items).toMatchObject([{ grams: 100, nutrientsPer100g: { kcal: 250 } }]);
  });

  it('gives no all-clear when it omits sodium and confidence', async ({ api }) => {
    const member = await api.createMember({ profile: { conditions: ['hypertension'] } });
    const reply = buildDoneReply([{ name: 'Xylqz', sodiumMg: undefined, confidence: undefined }]);

    const { body } = await api.scanPhoto(member, { reply });

    expect(body.checks.map(({ level }) => level)).toEqual(['notRated', 'notRated']);
  });

  it.for([
    ['valid', buildDoneReply([{}], { dish: 'LOG-MARKER-7' })],
    ['invalid', buildDoneReply([{ grams: 'LOG-MARKER-7' }], { dish: 'LOG-MARKER-7' })],
    ['not JSON', 'LOG-MARKER-7'],
  ])('is not logged when it is %s', async ([, reply], { api, member }) => {
    await api.scanPhoto(member, { reply });

    expect(api.fakes.logLines.join('')).toContain('request completed');
    expect(api.fakes.logLines.join('')).not.toContain('LOG-MARKER-7');
  });
});
