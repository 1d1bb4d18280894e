import { describe, expect } from 'vitest';
import { it } from '../../../test/fixtures.ts';
import { importSource } from '../../../test/recipe-import-requests.ts';
import { buildRecipeReply, PEANUT_NOODLES_LINES } from '../../../test/recipe-pages.ts';

async function importScreenshot(api, user, replyOverrides) {
  api.queueModelReplies(buildRecipeReply(replyOverrides));
  return importSource(api, user, { kind: 'screenshot', photoBase64: await api.createPhoto() });
}

describe('a screenshot', () => {
  it("gives a draft with the model's lines", async ({ api, member }) => {
    const { body } = await importScreenshot(api, member);

    expect(body).toMatchObject({ origin: 'screenshot', ingredients: PEANUT_NOODLES_LINES });
  });

  it('keeps a sentence that adds a food to the ingredient list', async ({ api, member }) => {
    const { body } = await importScreenshot(api, member, {
      title: 'Quick dinner',
      steps: ['Wash the carrots. Sprinkle with sesame.'],
    });

    expect(body.sourceText).toBe('Sprinkle with sesame.');
  });

  it('leaves no file', async ({ api, member }) => {
    await importScreenshot(api, member);

    expect(await api.listPhotoFiles()).toEqual([]);
  });

  it('is refused without an ingredient list', async ({ api, member }) => {
    const { body } = await importScreenshot(api, member, { ingredients: [] });

    expect(body.code).toBe('noRecipeFound');
  });
});
