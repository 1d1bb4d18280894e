import { Resolver } from 'node:dns/promises';
import { setTimeout } from 'node:timers/promises';
import { fetch } from 'undici';
import { type AddressPolicy, createGuardedAgent, isPublicWebTarget } from './address-guard.ts';
import { type FetchOptions, type Page, type PageFetcher, PageFetchError } from './page-fetcher.ts';
import { readPageText } from './read-page-text.ts';
import { resolveHost } from './resolve-host.ts';

const MAX_REDIRECT_COUNT = 5;
const MAX_RETRY_COUNT = 2;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const RATE_LIMITED_STATUS = 429;

const REQUEST_HEADERS = {
  'user-agent': 'Mozilla/5.0 (compatible; PhotoCalorie recipe import)',
  accept: 'text/html, application/json',
  'accept-language': 'de, en;q=0.8',
};

interface FetcherSettings extends AddressPolicy {
  /** Covers all redirects and retries of one page. */
  timeoutMs: number;
  retryDelayMs: number;
  maxBytes: number;
}

const DNS_OPTIONS = { timeout: 2000, tries: 2 };

const DEFAULT_SETTINGS: FetcherSettings = {
  resolveHost: (hostname) => resolveHost(new Resolver(DNS_OPTIONS), hostname),
  isAllowedTarget: isPublicWebTarget,
  timeoutMs: 8000,
  retryDelayMs: 500,
  maxBytes: 3_000_000,
};

interface HttpResponse {
  status: number;
  location: string | null;
  text: string;
}

export function createPublicPageFetcher(settings = DEFAULT_SETTINGS): PageFetcher {
  async function sendRequest(url: URL, signal: AbortSignal): Promise<HttpResponse> {
    const dispatcher = createGuardedAgent(url, settings);
    try {
      const response = await fetch(url, {
        dispatcher,
        signal,
        headers: REQUEST_HEADERS,
        redirect: 'manual',
      });
      return {
        status: response.status,
        location: response.headers.get('location'),
        text: response.ok ? await readPageText(response, settings.maxBytes) : '',
      };
    } finally {
      await dispatcher.destroy();
    }
  }

  async function sendWithRetries(url: URL, signal: AbortSignal): Promise<HttpResponse> {
    for (let retryCount = 0; retryCount < MAX_RETRY_COUNT; retryCount += 1) {
      const response = await sendRequest(url, signal);
      if (response.status !== RATE_LIMITED_STATUS) return response;
      await setTimeout(settings.retryDelayMs, undefined, { signal });
    }
    return sendRequest(url, signal);
  }

  async function followRedirects(
    firstUrl: string,
    { isDestination }: FetchOptions,
    signal: AbortSignal,
  ): Promise<Page> {
    let url = new URL(firstUrl);
    for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
      const { status, location, text } = await sendWithRetries(url, signal);
      if (status === 200) return { url: url.href, text };
      if (location === null || !REDIRECT_STATUSES.includes(status)) {
        throw new PageFetchError('errorStatus', `The server answered with status ${status}`);
      }

      // fetch decodes headers as Latin-1, but servers write an unescaped umlaut in UTF-8.
      url = new URL(Buffer.from(location, 'latin1').toString(), url);
      if (isDestination?.(url.href)) return { url: url.href, text: '' };
    }
    throw new PageFetchError('tooManyRedirects', `More than ${MAX_REDIRECT_COUNT} redirects`);
  }

  async function fetchPage(url: string, options: FetchOptions = {}): Promise<Page> {
    const signal = AbortSignal.timeout(settings.timeoutMs);
    try {
      return await followRedirects(url, options, signal);
    } catch (error) {
      if (error instanceof PageFetchError) throw error;
      // fetch wraps the error of a refused lookup.
      if (error instanceof Error && error.cause instanceof PageFetchError) throw error.cause;
      throw signal.aborted
        ? new PageFetchError('timeout', `The page took more than ${settings.timeoutMs} ms`)
        : new PageFetchError('unreachable', 'The server is unreachable');
    }
  }

  return { fetchPage };
}
