import { PageFetchError } from '../src/adapters/page-fetcher/page-fetcher.ts';

/** Serves the texts that `setPages` lists by URL. Every other URL fails like a removed page. */
export function createFakePageFetcher() {
  const textsByUrl = new Map();

  return {
    setPages(pages) {
      for (const [url, text] of Object.entries(pages)) textsByUrl.set(url, text);
    },

    async fetchPage(url) {
      if (!textsByUrl.has(url)) throw new PageFetchError('errorStatus', 'No page has this URL');
      return { url, text: textsByUrl.get(url) };
    },
  };
}
