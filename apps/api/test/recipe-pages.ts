// Minimal pages in the structure of each platform's response. None is a recording.

export const PEANUT_NOODLES_LINES = ['200 g rice noodles', '60 g peanuts', '150 g carrots'];
export const PEANUT_NOODLES_CAPTION = [
  'Quick noodles',
  'Serves 2',
  ...PEANUT_NOODLES_LINES,
  '1. Boil, chop and toss.',
].join('\n');

export const TIKTOK_VIDEO_ID = '7300000000000000123';
export const TIKTOK_VIDEO_URL = `https://www.tiktok.com/@example/video/${TIKTOK_VIDEO_ID}`;
export const TIKTOK_EMBED_URL = `https://www.tiktok.com/embed/${TIKTOK_VIDEO_ID}`;
export const RECIPE_PAGE_URL = 'https://recipes.example/noodles';

export const LOGIN_PAGE = `<html><head><title>Log in</title>
<meta property="og:description" content="Log in to see this post."></head>
<body><form><input name="password" type="password"></form></body></html>`;

function escapeHtml(text) {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('"', '&quot;');
}

export function buildTikTokPage(caption) {
  const video = { videoData: { itemInfos: { text: caption } } };
  const state = { source: { data: { [`/embed/${TIKTOK_VIDEO_ID}`]: video } } };
  return `<script id="__FRONTITY_CONNECT_STATE__" type="application/json">${JSON.stringify(state)}</script>`;
}

export function buildInstagramPage(caption) {
  const captionHtml = escapeHtml(caption).replaceAll('\n', '<br />');
  return `<div class="Caption"><a class="CaptionUsername">example</a><br />${captionHtml}<div class="CaptionComments">View all 12 comments</div></div>`;
}

export function buildYouTubePage(caption) {
  const playerResponse = { videoDetails: { title: 'Dinner', shortDescription: caption } };
  return `<script>var ytInitialPlayerResponse = ${JSON.stringify(playerResponse)};</script>`;
}

export function buildMetaTagPage(property, content) {
  return `<head><meta content="${escapeHtml(content)}" property="${property}"></head>`;
}

export function buildJsonLdPage(...blocks) {
  const scripts = blocks.map(
    (block) => `<script type="application/ld+json">${JSON.stringify(block)}</script>`,
  );
  return `<html><head><script>var page = 1;</script>${scripts.join('')}</head></html>`;
}

export function buildRecipeNode(overrides = {}) {
  return {
    '@type': 'Recipe',
    name: 'Quick dinner',
    recipeYield: '2 servings',
    recipeIngredient: PEANUT_NOODLES_LINES,
    ...overrides,
  };
}

export function buildRecipePage(overrides = {}) {
  return buildJsonLdPage(buildRecipeNode(overrides));
}

export function buildRecipeReply(overrides = {}) {
  return {
    title: 'Quick noodles',
    servings: 2,
    ingredients: PEANUT_NOODLES_LINES,
    steps: [],
    ...overrides,
  };
}
