import { randomUUID } from 'node:crypto';
import {
  deleteRecipeRoute,
  importRecipeRoute,
  saveRecipeRoute,
  searchRecipesRoute,
} from '@photo-calorie/api-contract';
import { describe, expect } from 'vitest';
import { it } from '../../../test/fixtures.ts';
import { startMockSites } from '../../../test/loopback-page-fetcher.ts';
import {
  buildInstagramPage,
  buildMetaTagPage,
  buildRecipePage,
  buildRecipeReply,
  buildTikTokPage,
  buildYouTubePage,
  LOGIN_PAGE,
  PEANUT_NOODLES_CAPTION,
  RECIPE_PAGE_URL,
  TIKTOK_EMBED_URL,
  TIKTOK_VIDEO_ID,
  TIKTOK_VIDEO_URL,
} from '../../../test/recipe-pages.ts';

const INGREDIENTS = ['200 g rice noodles', '60 g peanuts', '150 g carrots'];
const REEL_URL = 'https://www.instagram.com/reel/Abc123/';
const WATCH_URL = 'https://www.youtube.com/watch?v=abcdefghijk';
const PIN_URL = 'https://www.pinterest.com/pin/42/';

const PLATFORMS = [
  {
    name: 'TikTok',
    postUrl: `https://www.tiktok.com/@/video/${TIKTOK_VIDEO_ID}`,
    shortUrl: 'https://vm.tiktok.com/ZM-abc/',
    pageUrl: TIKTOK_EMBED_URL,
    buildPage: buildTikTokPage,
    privateResponse: buildTikTokPage(undefined),
    removedResponse: { status: 400 },
  },
  {
    name: 'Instagram',
    postUrl: REEL_URL,
    shortUrl: 'https://www.instagram.com/share/reel/xyz',
    pageUrl: `${REEL_URL}embed/captioned/`,
    buildPage: buildInstagramPage,
    privateResponse: { status: 403 },
    removedResponse: '<div class="EmbedBrokenMedia"></div>',
  },
  {
    name: 'YouTube',
    postUrl: WATCH_URL,
    shortUrl: 'https://short.example/video',
    pageUrl: WATCH_URL,
    buildPage: buildYouTubePage,
    privateResponse: buildYouTubePage(undefined),
    removedResponse: { status: 404 },
  },
  {
    name: 'Pinterest',
    postUrl: PIN_URL,
    shortUrl: 'https://pin.it/abc',
    pageUrl: PIN_URL,
    buildPage: (caption) => buildMetaTagPage('og:description', caption),
    privateResponse: { status: 403 },
    removedResponse: { status: 404 },
  },
];

function importSource(api, user, source) {
  return api.callRoute(user, importRecipeRoute, { body: { source, language: 'en' } });
}

/** Imports the link in `text` with the real fetcher, from loopback mocks of the sites. */
async function importLink(api, user, text, responsesByUrl) {
  api.dependencies.pageFetcher = await startMockSites(responsesByUrl);
  return importSource(api, user, { kind: 'link', text });
}

function importRecipePage(api, user, overrides) {
  return importLink(api, user, RECIPE_PAGE_URL, { [RECIPE_PAGE_URL]: buildRecipePage(overrides) });
}

function importText(api, user, text = PEANUT_NOODLES_CAPTION) {
  return importSource(api, user, { kind: 'text', text });
}

async function countImportedRecipes(api, user) {
  const { body } = await api.callRoute(user, searchRecipesRoute, { query: { isImported: 'true' } });
  return body.results.length;
}

describe.each(PLATFORMS)('a $name link', (platform) => {
  const { postUrl, shortUrl, pageUrl, buildPage } = platform;

  it('gives the recipe in the caption', async ({ api, member }) => {
    const { body } = await importLink(api, member, `Look! \u200b${postUrl}\u200b So good.`, {
      [pageUrl]: buildPage(PEANUT_NOODLES_CAPTION),
    });

    expect(body).toEqual({
      title: 'Quick noodles',
      servings: 2,
      durationMinutes: null,
      ingredients: INGREDIENTS,
      steps: ['Boil, chop and toss.'],
      origin: 'text',
      sourceUrl: postUrl,
      sourceText: PEANUT_NOODLES_CAPTION,
    });
  });

  it('is resolved from a short link', async ({ api, member }) => {
    const { body } = await importLink(api, member, shortUrl, {
      [shortUrl]: { status: 308, location: `${postUrl}#tracking` },
      [pageUrl]: buildPage(PEANUT_NOODLES_CAPTION),
    });

    expect(body).toMatchObject({ sourceUrl: postUrl, ingredients: INGREDIENTS });
  });

  it('leads to the recipe page in its caption', async ({ api, member }) => {
    const { body } = await importLink(api, member, postUrl, {
      [pageUrl]: buildPage(`My pan: https://shop.example/pan\nRecipe: ${RECIPE_PAGE_URL}`),
      [RECIPE_PAGE_URL]: buildRecipePage(),
    });

    expect(body).toMatchObject({ sourceUrl: RECIPE_PAGE_URL, ingredients: INGREDIENTS });
  });

  it.for([
    ['a private post', platform.privateResponse],
    ['a removed post', platform.removedResponse],
    ['a rate limit', { status: 429 }],
    ['a login page', LOGIN_PAGE],
    ['a caption without a recipe', buildPage('The best peanut noodles! #dinner')],
  ])('is unreadable with %s', async ([, response], { api, member }) => {
    const { status, body } = await importLink(api, member, postUrl, { [pageUrl]: response });

    expect([status, body.code]).toEqual([422, 'unreadableLink']);
  });
});

describe('a platform’s second source', () => {
  it('is the description of an Instagram post that cannot be embedded', async ({ api, member }) => {
    const description = `9 likes, 2 comments - example am 1. Juli 2027: "${PEANUT_NOODLES_CAPTION}".`;

    const { body } = await importLink(api, member, REEL_URL, {
      [`${REEL_URL}embed/captioned/`]: '<div class="EmbedBrokenMedia"></div>',
      [REEL_URL]: buildMetaTagPage('og:description', description),
    });

    expect(body.sourceText).toBe(PEANUT_NOODLES_CAPTION);
  });

  it('is the YouTube Data API if a key is configured', async ({ api, member }) => {
    api.dependencies.settings.youtubeApiKey = 'k';

    const { body } = await importLink(api, member, 'https://youtu.be/abcdefghijk?si=x', {
      'https://www.googleapis.com/youtube/v3/videos?part=snippet&id=abcdefghijk&key=k':
        JSON.stringify({ items: [{ snippet: { description: PEANUT_NOODLES_CAPTION } }] }),
    });

    expect(body).toMatchObject({ sourceUrl: WATCH_URL, ingredients: INGREDIENTS });
  });

  it('is the site from which a pin was saved', async ({ api, member }) => {
    const { body } = await importLink(api, member, PIN_URL, {
      [PIN_URL]: buildMetaTagPage('pinterestapp:source', RECIPE_PAGE_URL),
      [RECIPE_PAGE_URL]: buildRecipePage(),
    });

    expect(body).toMatchObject({ sourceUrl: RECIPE_PAGE_URL, ingredients: INGREDIENTS });
  });
});

describe('a recipe page', () => {
  it('is read without the model', async ({ api, member }) => {
    const { body } = await importRecipePage(api, member);

    expect(body).toMatchObject({ origin: 'structuredData', servings: 2, ingredients: INGREDIENTS });
    expect(api.fakes.model.requests).toEqual([]);
  });

  it.for([
    ['status 403', { status: 403 }],
    ['a login page with status 200', LOGIN_PAGE],
    ['a title without ingredients', buildRecipePage({ recipeIngredient: [] })],
    ['101 ingredients', buildRecipePage({ recipeIngredient: Array(101).fill('1 egg') })],
  ])('is unreadable and saves nothing with %s', async ([, response], { api, member }) => {
    const { body } = await importLink(api, member, RECIPE_PAGE_URL, {
      [RECIPE_PAGE_URL]: response,
    });

    expect(body.code).toBe('unreadableLink');
    expect(await countImportedRecipes(api, member)).toBe(0);
  });

  it('with a 3,000-character title can be saved and deleted', async ({ api, member }) => {
    const { body: draft } = await importRecipePage(api, member, { name: 'x'.repeat(3000) });
    const recipe = {
      ...draft,
      origin: undefined,
      id: randomUUID(),
      mealSlots: ['lunch'],
      tags: [],
    };

    const saved = await api.callRoute(member, saveRecipeRoute, { body: recipe });
    const deleted = await api.callRoute(member, deleteRecipeRoute, { params: { id: recipe.id } });

    expect(draft.title).toBe(`${'x'.repeat(119)}…`);
    expect([saved.status, deleted.status]).toEqual([204, 204]);
    expect(await countImportedRecipes(api, member)).toBe(0);
  });

  it('keeps an allergen from the truncated part of its title', async ({ api, member }) => {
    const { body } = await importRecipePage(api, member, {
      name: `${'very '.repeat(600)}good with sesame`,
    });

    expect(body.sourceText).toMatch(/with sesame$/);
  });

  it('keeps a sentence that adds a food to the ingredient list', async ({ api, member }) => {
    const { body } = await importRecipePage(api, member, {
      recipeInstructions: 'Wash the carrots. Sprinkle with sesame.',
    });

    expect(body.sourceText).toBe('Sprinkle with sesame.');
  });
});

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

    const { body } = await importText(api, member, `${INGREDIENTS.join('\n')}\n2 limes`);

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

describe('a screenshot', () => {
  it('gives a draft without a source text and is not stored', async ({ api, member }) => {
    api.queueModelReplies(buildRecipeReply());
    const photoBase64 = await api.createPhoto();

    const { body } = await importSource(api, member, { kind: 'screenshot', photoBase64 });

    expect(body).toMatchObject({ origin: 'screenshot', sourceText: '', ingredients: INGREDIENTS });
    expect(await api.listPhotoFiles()).toEqual([]);
  });

  it('is refused without an ingredient list', async ({ api, member }) => {
    api.queueModelReplies(buildRecipeReply({ ingredients: [] }));
    const photoBase64 = await api.createPhoto();

    const { body } = await importSource(api, member, { kind: 'screenshot', photoBase64 });

    expect(body.code).toBe('noRecipeFound');
  });
});

describe('the import route', () => {
  it('is refused while its flag is off', async ({ api, member }) => {
    api.setFlags({ recipe_import_enabled: false });

    const { body } = await importText(api, member);

    expect(body.code).toBe('featureDisabled');
  });

  it('requires the health consent', async ({ api }) => {
    const { body } = await importText(api, await api.createUser());

    expect(body.code).toBe('healthConsentRequired');
  });

  it('allows a member 30 imports an hour, also without model calls', async ({ api, member }) => {
    const source = { kind: 'link', text: RECIPE_PAGE_URL };

    const responses = await Promise.all(
      Array.from({ length: 31 }, () => importSource(api, member, source)),
    );

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
  });

  it('counts towards the limit on model calls', async ({ api, member }) => {
    api.dependencies.settings.modelCallsPerUserPerHour = 1;
    await importText(api, member);

    const { body } = await importText(api, member);

    expect(body.code).toBe('rateLimited');
  });

  it.for([
    [200, buildRecipeReply({ title: 'MARKER' })],
    [422, buildRecipeReply({ ingredients: ['MARKER'] })],
    [502, 'MARKER'],
    [504, { errorCode: 'modelTimeout' }],
  ])(
    'logs no link, caption or reply with status %i',
    async ([expectedStatus, reply], { api, member }) => {
      api.queueModelReplies(reply);

      const { status } = await importLink(api, member, `${TIKTOK_VIDEO_URL}?MARKER`, {
        [TIKTOK_EMBED_URL]: buildTikTokPage(`${PEANUT_NOODLES_CAPTION} MARKER`),
      });

      expect(status).toBe(expectedStatus);
      expect(api.fakes.logLines.join()).toContain('/v1/recipe-imports');
      expect(api.fakes.logLines.join()).not.toContain('MARKER');
    },
  );
});
