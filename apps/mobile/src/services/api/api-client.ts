import {
  errorResponseSchema,
  formatRouteUrl,
  MAX_BODY_BYTES,
  type Route,
  type RouteEvent,
  type RouteInput,
  type RouteOutput,
} from '@photo-calorie/api-contract';
import { type } from 'arktype';
import { AppError } from '../app-error.ts';
import { parseJson } from '../parse-json.ts';
import type { Services } from '../services.ts';
import { readLines } from './read-lines.ts';

const DEFAULT_TIMEOUT_MS = 15_000;

/** For routes that call the model. The API's own timeout ends the call first. */
export const MODEL_REQUEST_TIMEOUT_MS = 135_000;

interface RequestOptions<R extends Route> {
  timeoutMs?: number;
  accessToken?: string;
  signal?: AbortSignal;
  /** Receives each event of a streaming route. The call resolves when the stream ends. */
  onEvent?: (event: RouteEvent<R>) => void;
}

/** Calls a route of the contract and validates the response. Rejects with an `AppError`. */
export type CallApi = <R extends Route>(
  route: R,
  input: RouteInput<R>,
  options?: RequestOptions<R>,
) => Promise<RouteOutput<R>>;

interface HttpResponse {
  status: number;
  text: string;
}

function toAppError({ status, text }: HttpResponse): AppError {
  const errorResponse = parseJson(text, errorResponseSchema);
  if (errorResponse) return new AppError(errorResponse.code, errorResponse.message);
  // Without an error code, the response is a proxy's or a captive portal's.
  return new AppError(
    status === 413 ? 'payloadTooLarge' : 'networkError',
    `Unexpected response with status ${status}`,
  );
}

function parseEvent<R extends Route>(route: R, line: string): RouteEvent<R> {
  const event = route.event && parseJson(line, route.event);
  if (!event) throw new Error(`An event of ${route.path} does not match its schema`);
  return event as RouteEvent<R>;
}

export function createApiClient({ apiUrl, fetch }: Pick<Services, 'apiUrl' | 'fetch'>): CallApi {
  async function sendRequest<R extends Route>(
    route: R,
    input: object,
    options: RequestOptions<R>,
  ): Promise<HttpResponse> {
    const { accessToken, signal, onEvent, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
    const body = 'body' in input ? JSON.stringify(input.body) : undefined;
    // The API closes the connection during an oversized upload, which would look like an outage.
    if (body && body.length > (route.maxBodyBytes ?? MAX_BODY_BYTES)) {
      throw new AppError(
        'payloadTooLarge',
        `The body of ${route.path} has ${body.length} characters`,
      );
    }

    const abortController = new AbortController();
    const abortRequest = (): void => abortController.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener('abort', abortRequest);
    if (signal?.aborted) abortRequest();
    try {
      const response = await fetch(apiUrl + formatRouteUrl(route, input), {
        method: route.method,
        headers: {
          ...(body && { 'content-type': 'application/json' }),
          ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        },
        body,
        signal: abortController.signal,
      });
      const { status } = response;
      if (!onEvent || status !== 200 || !response.body) {
        return { status, text: await response.text() };
      }

      await readLines(response.body, (line) => onEvent(parseEvent(route, line)));
      return { status, text: '' };
    } catch (error) {
      // After an invalid event the stream is still open.
      abortRequest();
      throw new AppError('networkError', `${route.method} ${route.path} got no response`, {
        cause: error,
      });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  return async <R extends Route>(
    route: R,
    input: RouteInput<R>,
    options: RequestOptions<R> = {},
  ) => {
    const response = await sendRequest(route, input, options);
    // The exact status matters: a captive portal answers 200 to a write that never arrived.
    const expectedStatus = (route.response ?? route.event) ? 200 : 204;
    if (response.status !== expectedStatus) throw toAppError(response);

    const output = route.response && parseJson(response.text, route.response);
    if (output === null) {
      // On Android, expo/fetch returns the partial body of a broken connection without an error.
      const isCompleteJson = parseJson(response.text, type.object) !== null;
      throw new AppError(
        isCompleteJson ? 'unexpectedError' : 'networkError',
        `The response of ${route.path} does not match its schema`,
      );
    }
    return output as RouteOutput<R>;
  };
}
