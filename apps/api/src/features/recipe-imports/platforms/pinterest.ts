import { load } from 'cheerio/slim';
import type { Platform } from './platform.ts';

const PIN_PATH = /^\/pin\/(?:[^/]*--)?(\d{1,30})(?:\/|$)/;

function formatPostUrl(id: string): string {
  return `https://www.pinterest.com/pin/${id}/`;
}

export const pinterest: Platform = {
  hostPattern: /(?:^|\.)pinterest\.(?:com|(?:com?\.)?[a-z]{2})$|^pin\.it$/,
  findPostId: ({ pathname }) => PIN_PATH.exec(pathname)?.[1],
  formatPostUrl,

  async fetchPost(id, { pageFetcher }) {
    const { text } = await pageFetcher.fetchPage(formatPostUrl(id));
    const selectElements = load(text);
    const readMetaTag = (name: string): string | undefined =>
      selectElements(`meta[property="${name}"], meta[name="${name}"]`).attr('content');

    const linkedUrl = readMetaTag('pinterestapp:source') ?? readMetaTag('og:see_also');
    // A linked pin's description is an excerpt of its page, and may hold only some ingredients.
    return linkedUrl
      ? { caption: '', linkedUrl }
      : { caption: readMetaTag('og:description') ?? '' };
  },
};
