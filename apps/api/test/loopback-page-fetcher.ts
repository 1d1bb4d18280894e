import { createPublicPageFetcher } from '../src/adapters/page-fetcher/public-page-fetcher.ts';
import { startLoopbackServer } from './loopback-server.ts';

/** The real fetcher, with a resolver that asks no DNS server and a policy that allows loopback. */
export function createLoopbackFetcher(overrides = {}) {
  return createPublicPageFetcher({
    resolveHost: async () => [{ address: '127.0.0.1', family: 4 }],
    isAllowedTarget: (address) => address === '127.0.0.1',
    timeoutMs: 8000,
    retryDelayMs: 0,
    maxBytes: 3_000_000,
    ...overrides,
  });
}

/**
 * Serves `responsesByUrl` on loopback and returns the real fetcher with every URL rewritten into a
 * path of that server, so that no other host is ever resolved. A response is a page's text or
 * `{ status, location }`.
 */
export async function startMockSites(responsesByUrl) {
  const toPath = (url) => `/${encodeURIComponent(url)}`;
  const toSiteUrl = (url) => decodeURIComponent(url.split('/').at(-1));

  const origin = await startLoopbackServer((request, response) => {
    const mock = responsesByUrl[toSiteUrl(request.url)] ?? { status: 404 };
    if (typeof mock === 'string') response.end(mock);
    else {
      response.writeHead(mock.status, mock.location && { location: toPath(mock.location) }).end();
    }
  });

  return {
    async fetchPage(url, { isDestination } = {}) {
      const page = await createLoopbackFetcher().fetchPage(origin + toPath(url), {
        isDestination: (nextUrl) => isDestination?.(toSiteUrl(nextUrl)),
      });
      return { ...page, url: toSiteUrl(page.url) };
    },
  };
}
