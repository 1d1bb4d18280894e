import { createPortionMeal } from '@photo-calorie/domain';
import { catalog } from '@photo-calorie/domain/test';
import { describe, expect } from 'vitest';
import { it } from '../../../test/fixtures.ts';
import { importLink, importSource, importText } from '../../../test/recipe-import-requests.ts';
import {
  buildRecipePage,
  buildRecipeReply,
  buildTikTokPage,
  RECIPE_PAGE_URL,
  TIKTOK_EMBED_URL,
  TIKTOK_VIDEO_URL,
} from '../../../test/recipe-pages.ts';

const INGREDIENTS = ['4 eggs', '400 g spinach'];
const STEPS = ['Steam the spinach.', 'Poach the eggs.'];
const CAPTION = [...INGREDIENTS, ...STEPS].join('\n');
const REPLY_WITHOUT_STEPS = buildRecipeReply({ ingredients: INGREDIENTS, steps: [] });

function getFirstItemName(draft) {
  return createPortionMeal({ ...draft, servings: 2 }, 1, catalog).items[0].name;
}

describe('an egg that only the steps leave soft is undercooked', () => {
  it('in a recipe page', async ({ api, member }) => {
    const page = buildRecipePage({ recipeIngredient: INGREDIENTS, recipeInstructions: STEPS });

    const { body } = await importLink(api, member, RECIPE_PAGE_URL, { [RECIPE_PAGE_URL]: page });

    expect(getFirstItemName(body)).toBe('eggs, undercooked');
  });

  it('in a caption whose steps the model dropped', async ({ api, member }) => {
    api.queueModelReplies(REPLY_WITHOUT_STEPS);

    const { body } = await importLink(api, member, TIKTOK_VIDEO_URL, {
      [TIKTOK_EMBED_URL]: buildTikTokPage(CAPTION),
    });

    expect(getFirstItemName(body)).toBe('eggs, undercooked');
  });

  it('in a pasted text whose steps the model dropped', async ({ api, member }) => {
    api.queueModelReplies(REPLY_WITHOUT_STEPS);

    const { body } = await importText(api, member, CAPTION);

    expect(getFirstItemName(body)).toBe('eggs, undercooked');
  });

  it('in a screenshot', async ({ api, member }) => {
    api.queueModelReplies(buildRecipeReply({ ingredients: INGREDIENTS, steps: STEPS }));
    const photoBase64 = await api.createPhoto();

    const { body } = await importSource(api, member, { kind: 'screenshot', photoBase64 });

    expect(getFirstItemName(body)).toBe('eggs, undercooked');
  });
});
