import type { PageFetcher } from '../../../adapters/page-fetcher/page-fetcher.ts';

export interface Post {
  /** Empty for a post that is private, removed or behind a login. */
  caption: string;
  /** A link that the post has besides those in its caption. */
  linkedUrl?: string;
}

export interface PlatformAccess {
  pageFetcher: PageFetcher;
  youtubeApiKey?: string;
}

export interface Platform {
  hostPattern: RegExp;
  /** Returns undefined for a link that reveals the id only by a redirect, or names no post. */
  findPostId: (url: URL) => string | undefined;
  /** Returns the canonical URL, which has no tracking parameters. */
  formatPostUrl: (id: string) => string;
  fetchPost: (id: string, access: PlatformAccess) => Promise<Post>;
}
