import { importRecipeRoute } from '@photo-calorie/api-contract';
import { startMockSites } from './loopback-page-fetcher.ts';
import { PEANUT_NOODLES_CAPTION } from './recipe-pages.ts';

export function importSource(api, user, source) {
  return api.callRoute(user, importRecipeRoute, { body: { source, language: 'en' } });
}

/** Imports the link in `text` with the real fetcher, from loopback mocks of the sites. */
export async function importLink(api, user, text, responsesByUrl) {
  api.dependencies.pageFetcher = await startMockSites(responsesByUrl);
  return importSource(api, user, { kind: 'link', text });
}

export function importText(api, user, text = PEANUT_NOODLES_CAPTION) {
  return importSource(api, user, { kind: 'text', text });
}
