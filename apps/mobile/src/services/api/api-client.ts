import {
  errorResponseSchema,
  formatRouteUrl,
  MAX_BODY_BYTES,
  type Route,
  type RouteInput,
  type RouteOutput,
} from '@photo-calorie/api-contract';
import { AppError } from '../app-error.ts';
import { parseJson } from '../parse-json.ts';
import type { Services } from '../services.ts';

const DEFAULT_TIMEOUT_MS = 15_000;

/** For routes that call the model. The API's own timeout ends the call first. */
export const MODEL_REQUEST_TIMEOUT_MS = 135_000;

export interface RequestOptions {
  timeoutMs?: number;
  accessToken?: string;
}

/** Calls a route of the contract and validates the response. Rejects with an `AppError`. */
export type CallApi = <R extends Route>(
  route: R,
  input: RouteInput<R>,
  options?: RequestOptions,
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

export function createApiClient({ apiUrl, fetch }: Pick<Services, 'apiUrl' | 'fetch'>): CallApi {
  async function sendRequest(
    route: Route,
    input: object,
    options: RequestOptions,
  ): Promise<HttpResponse> {
    const { accessToken, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
    const body = 'body' in input ? JSON.stringify(input.body) : undefined;
    // The API closes the connection during an oversized upload, which would look like an outage.
    if (body && body.length > (route.maxBodyBytes ?? MAX_BODY_BYTES)) {
      throw new AppError(
        'payloadTooLarge',
        `The body of ${route.path} has ${body.length} characters`,
      );
    }

    const abortController = new AbortController();
    const timer = setTimeout(() => abortController.abort(), timeoutMs);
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
      return { status: response.status, text: await response.text() };
    } catch (error) {
      throw new AppError('networkError', `${route.method} ${route.path} got no response`, {
        cause: error,
      });
    } finally {
      clearTimeout(timer);
    }
  }

  return async <R extends Route>(route: R, input: RouteInput<R>, options: RequestOptions = {}) => {
    const response = await sendRequest(route, input, options);
    // The exact status matters: a captive portal answers 200 to a write that never arrived.
    if (response.status !== (route.response ? 200 : 204)) throw toAppError(response);

    const output = route.response && parseJson(response.text, route.response);
    if (output === null) {
      throw new AppError(
        'unexpectedError',
        `The response of ${route.path} does not match its schema`,
      );
    }
    return output as RouteOutput<R>;
  };
}
