import { extractUrls } from './extract-urls.ts';
import { instagram } from './platforms/instagram.ts';
import { pinterest } from './platforms/pinterest.ts';
import type { Platform } from './platforms/platform.ts';
import { tiktok } from './platforms/tiktok.ts';
import { youtube } from './platforms/youtube.ts';

const PLATFORMS = [tiktok, instagram, youtube, pinterest];

// TikTok Lite adds its own download link to every shared text.
const APP_DOWNLOAD_LINK = 'tiktok.com/tiktoklite';

export interface PostLink {
  platform: Platform;
  id: string;
}

export function findPlatform(url: string): Platform | undefined {
  const { hostname } = new URL(url);
  return PLATFORMS.find(({ hostPattern }) => hostPattern.test(hostname));
}

export function parsePostLink(url: string): PostLink | null {
  const platform = findPlatform(url);
  const id = platform?.findPostId(new URL(url));
  return platform && id ? { platform, id } : null;
}

/** Returns the first link to a platform in `sharedText`, or else its first link. */
export function selectRecipeUrl(sharedText: string): string | undefined {
  const urls = extractUrls(sharedText).filter((url) => !url.includes(APP_DOWNLOAD_LINK));
  return urls.find((url) => findPlatform(url)) ?? urls[0];
}
