import { type } from 'arktype';
import { load } from 'cheerio/slim';
import { parseJson } from '../parse-json.ts';
import type { Platform } from './platform.ts';

const POST_PATH = /^\/(?:@[^/]*\/(?:video|photo)|embed(?:\/v2)?|share\/video|v)\/(\d{1,30})\b/;

const stateSchema = type({ source: { data: 'Record<string, unknown>' } });
const videoSchema = type({ videoData: { itemInfos: { text: 'string' } } });

export const tiktok: Platform = {
  hostPattern: /(?:^|\.)tiktok\.com$/,
  findPostId: ({ pathname }) => POST_PATH.exec(pathname)?.[1],
  formatPostUrl: (id) => `https://www.tiktok.com/@/video/${id}`,

  // oEmbed has no caption, and the video page does not answer servers.
  async fetchPost(id, { pageFetcher }) {
    const { text } = await pageFetcher.fetchPage(`https://www.tiktok.com/embed/${id}`);
    const state = parseJson(load(text)('script#__FRONTITY_CONNECT_STATE__').text());
    const video = stateSchema.allows(state) ? state.source.data[`/embed/${id}`] : undefined;
    return { caption: videoSchema.allows(video) ? video.videoData.itemInfos.text : '' };
  },
};
