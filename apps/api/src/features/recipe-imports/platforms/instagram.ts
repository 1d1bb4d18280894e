import { load } from 'cheerio/slim';
import { convertHtmlToText } from '../clean-text.ts';
import type { Platform } from './platform.ts';

// The id in "/share/reel/<id>" is no shortcode, and "/reels/audio/" is no post.
const POST_PATH = /^(?!\/share\/)(?:\/[\w.]+)?\/(?:reels?|p|tv)\/(?!audio\/)([\w-]{1,64})/;

// '12 likes, 3 comments - user on July 1, 2027: "caption".', in any language.
const QUOTED_CAPTION = /: ["“„](.*)["”“]/s;

function formatPostUrl(id: string): string {
  return `https://www.instagram.com/reel/${id}/`;
}

function readEmbeddedCaption(html: string): string {
  const caption = load(html)('.Caption');
  caption.find('.CaptionUsername, .CaptionComments').remove();
  return convertHtmlToText(caption.html() ?? '').trim();
}

function readDescribedCaption(html: string): string {
  const description = load(html)('meta[property="og:description"]').attr('content') ?? '';
  return QUOTED_CAPTION.exec(description)?.[1] ?? '';
}

export const instagram: Platform = {
  hostPattern: /(?:^|\.)instagram\.com$/,
  findPostId: ({ pathname }) => POST_PATH.exec(pathname)?.[1],
  formatPostUrl,

  async fetchPost(id, { pageFetcher }) {
    const embedPage = await pageFetcher.fetchPage(`${formatPostUrl(id)}embed/captioned/`);
    const caption = readEmbeddedCaption(embedPage.text);
    if (caption !== '') return { caption };

    const postPage = await pageFetcher.fetchPage(formatPostUrl(id));
    return { caption: readDescribedCaption(postPage.text) };
  },
};
