import { type } from 'arktype';
import { parseJson } from '../parse-json.ts';
import type { Platform } from './platform.ts';

const VIDEO_ID = /^[\w-]{11}$/;
const VIDEO_PATH = /^\/(?:shorts|embed|v|live)\/([^/]+)/;
const DESCRIPTION_PROPERTY = /"shortDescription":("(?:[^"\\]|\\.)*")/;

const videoListSchema = type({ items: [{ snippet: { description: 'string' } }] });

function findPostId({ hostname, pathname, searchParams }: URL): string | undefined {
  const id =
    hostname === 'youtu.be'
      ? pathname.split('/')[1]
      : (VIDEO_PATH.exec(pathname)?.[1] ?? searchParams.get('v'));
  return VIDEO_ID.exec(id ?? '')?.[0];
}

function formatPostUrl(id: string): string {
  return `https://www.youtube.com/watch?v=${id}`;
}

function readApiDescription(json: string): string {
  const videoList = parseJson(json);
  return videoListSchema.allows(videoList) ? videoList.items[0].snippet.description : '';
}

function readWatchPageDescription(html: string): string {
  const description = parseJson(DESCRIPTION_PROPERTY.exec(html)?.[1] ?? '');
  return typeof description === 'string' ? description : '';
}

export const youtube: Platform = {
  hostPattern: /(?:^|\.)youtube\.com$|^youtu\.be$/,
  findPostId,
  formatPostUrl,

  async fetchPost(id, { pageFetcher, youtubeApiKey }) {
    if (!youtubeApiKey) {
      const { text } = await pageFetcher.fetchPage(formatPostUrl(id));
      return { caption: readWatchPageDescription(text) };
    }

    const query = new URLSearchParams({ part: 'snippet', id, key: youtubeApiKey }).toString();
    const { text } = await pageFetcher.fetchPage(
      `https://www.googleapis.com/youtube/v3/videos?${query}`,
    );
    return { caption: readApiDescription(text) };
  },
};
