import type { PageFetcher } from './page-fetcher.ts';

export function createPublicPageFetcher(): PageFetcher {
  return {};
}
