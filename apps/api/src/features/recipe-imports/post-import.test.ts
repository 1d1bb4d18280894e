import { describe, expect } from 'vitest';
import { it } from '../../../test/fixtures.ts';
import { importLink } from '../../../test/recipe-import-requests.ts';
import {
  buildInstagramPage,
  buildMetaTagPage,
  buildRecipePage,
  buildTikTokPage,
  buildYouTubePage,
  LOGIN_PAGE,
  PEANUT_NOODLES_CAPTION,
  PEANUT_NOODLES_LINES,
  RECIPE_PAGE_URL,
  TIKTOK_EMBED_URL,
  TIKTOK_VIDEO_ID,
} from '../../../test/recipe-pages.ts';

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
      ingredients: PEANUT_NOODLES_LINES,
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

    expect(body).toMatchObject({ sourceUrl: postUrl, ingredients: PEANUT_NOODLES_LINES });
  });

  it('leads to the recipe page in its caption', async ({ api, member }) => {
    const { body } = await importLink(api, member, postUrl, {
      [pageUrl]: buildPage(`My pan: https://shop.example/pan\nRecipe: ${RECIPE_PAGE_URL}`),
      [RECIPE_PAGE_URL]: buildRecipePage(),
    });

    expect(body).toMatchObject({ sourceUrl: RECIPE_PAGE_URL, ingredients: PEANUT_NOODLES_LINES });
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

    expect(body).toMatchObject({ sourceUrl: WATCH_URL, ingredients: PEANUT_NOODLES_LINES });
  });

  it('is the site from which a pin was saved', async ({ api, member }) => {
    const { body } = await importLink(api, member, PIN_URL, {
      [PIN_URL]: buildMetaTagPage('pinterestapp:source', RECIPE_PAGE_URL),
      [RECIPE_PAGE_URL]: buildRecipePage(),
    });

    expect(body).toMatchObject({ sourceUrl: RECIPE_PAGE_URL, ingredients: PEANUT_NOODLES_LINES });
  });
});
