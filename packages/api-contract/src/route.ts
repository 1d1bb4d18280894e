import { type Type, type } from 'arktype';

/** The categories of data that a member can open to a coach. */
export const GRANTS = [
  'diary',
  'weight',
  'scans',
  'labs',
  'mealPlan',
  'profileConditions',
] as const;

export type Grant = (typeof GRANTS)[number];

/** A `consentingMember` gave the health consent, a `sharingMember` the coach sharing consent too. */
export type AccountAccess = 'user' | 'member' | 'consentingMember' | 'sharingMember' | 'coach';

/** Admits a coach to whom the member in the path parameter `clientId` has given `grant`. */
export interface GrantAccess {
  grant: Grant;
}

/** Who may call a route. */
type Access = 'public' | AccountAccess | GrantAccess;

/** One operation. It gives the API its validation, the app its types, and the OpenAPI document. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  params?: Type;
  query?: Type;
  body?: Type;
  /** Overrides `MAX_BODY_BYTES`. */
  maxBodyBytes?: number;
  /** Absent for a route that answers 204 or streams events. */
  response?: Type;
  /** Makes the response a stream of these values, one line of JSON each. */
  event?: Type;
}

type Infer<Schema> = Schema extends { infer: infer Value } ? Value : never;

export type RouteInput<R extends Route> = {
  [Part in keyof R & ('params' | 'query' | 'body')]: Infer<R[Part]>;
};

// eslint-disable-next-line @typescript-eslint/no-invalid-void-type -- Always used inside Promise<>.
type NoContent = void;

export type RouteOutput<R extends Route> = 'response' extends keyof R
  ? Infer<R['response']>
  : NoContent;

export type RouteEvent<R extends Route> = Infer<R['event']>;

export const EVENT_STREAM_CONTENT_TYPE = 'application/x-ndjson';

export const MAX_BODY_BYTES = 1_000_000;

export const idSchema = type(/^[0-9a-fA-F]{8}(?:-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$/).describe(
  'a UUID',
);

export const idParamsSchema = type({ id: idSchema });

/** An instant as `Date.prototype.toISOString` writes it. Such strings sort chronologically. */
export const timestampSchema = type(/^20\d{2}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z$/).narrow(
  (timestamp, context) =>
    new Date(timestamp).toJSON() === timestamp || context.mustBe('a time that exists'),
);

interface UrlInput {
  params?: Record<string, string>;
  query?: Record<string, string | undefined>;
}

/** Returns the route's path with its parameters filled in, followed by the query string. */
export function formatRouteUrl(
  { path }: Pick<Route, 'path'>,
  { params = {}, query = {} }: UrlInput,
): string {
  const pathname = path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const queryPairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return queryPairs.length > 0 ? `${pathname}?${queryPairs.join('&')}` : pathname;
}
