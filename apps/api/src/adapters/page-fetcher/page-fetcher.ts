export interface Page {
  /** The URL after all redirects. */
  url: string;
  text: string;
}

export interface FetchOptions {
  /** A redirect to a URL that passes this test is returned with empty text instead of followed. */
  isDestination?: (url: string) => boolean;
}

export interface PageFetcher {
  /** Rejects with a `PageFetchError`. */
  fetchPage: (url: string, options?: FetchOptions) => Promise<Page>;
}

type PageFetchErrorCode =
  'forbiddenTarget' | 'errorStatus' | 'tooManyRedirects' | 'tooLarge' | 'timeout' | 'unreachable';

/** Its message never quotes the URL, which can hold personal data or an API key. */
export class PageFetchError extends Error {
  readonly code: PageFetchErrorCode;

  constructor(code: PageFetchErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
