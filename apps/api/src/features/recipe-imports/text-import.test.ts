import { describe, expect } from 'vitest';
import { it } from '../../../test/fixtures.ts';
import { importText } from '../../../test/recipe-import-requests.ts';
import {
  buildRecipeReply,
  PEANUT_NOODLES_CAPTION,
  PEANUT_NOODLES_LINES,
} from '../../../test/recipe-pages.ts';

describe('a pasted text', () => {
  it.for([
    ['an invented food', '60 g butter', []],
    ['an invented qualifier', '200 g gluten-free noodles', []],
    ['an invented amount', '75 g peanuts', ['peanuts']],
  ])('does not gain %s from the model', async ([, line, expectedLines], { api, member }) => {
    const listedLines = ['200 g rice noodles', '150 g carrots'];
    api.queueModelReplies(buildRecipeReply({ ingredients: [...listedLines, line] }));

    const { body } = await importText(api, member);

    expect(body.ingredients).toEqual([...listedLines, ...expectedLines]);
  });

  it('is refused if the model derives the ingredients from its title', async ({ api, member }) => {
    api.queueModelReplies(buildRecipeReply());

    const { body } = await importText(api, member, 'Rice noodles with peanuts and carrots');

    expect(body.code).toBe('noRecipeFound');
  });

  it('has no servings if the model guessed them', async ({ api, member }) => {
    api.queueModelReplies(buildRecipeReply({ servings: 2 }));

    const { body } = await importText(api, member, `${PEANUT_NOODLES_LINES.join('\n')}\n2 limes`);

    expect(body.servings).toBeNull();
  });

  it('is read without line breaks', async ({ api, member }) => {
    const { body } = await importText(api, member, 'Porridge 100g Haferflocken 1 ½ Bananen #fit');

    expect(body.ingredients).toEqual(['100g Haferflocken', '1 ½ Bananen']);
  });

  it('is refused, not truncated, above 8,000 characters', async ({ api, member }) => {
    const { body } = await importText(api, member, PEANUT_NOODLES_CAPTION.padEnd(8001, '.'));

    expect(body.code).toBe('invalidRequest');
  });

  it.for([
    [{ errorCode: 'modelTimeout' }, 'modelTimeout'],
    ['{"title":"Quick noodles","ingredients":["200 g', 'invalidModelReply'],
  ])('fails with the model reply %j', async ([reply, expectedCode], { api, member }) => {
    api.queueModelReplies(reply);

    const { body } = await importText(api, member);

    expect(body.code).toBe(expectedCode);
  });
});
