import { finished, Readable } from 'node:stream';
import {
  EVENT_STREAM_CONTENT_TYPE,
  type GrantAccess,
  type Route,
  type RouteEvent,
  type RouteInput,
  type RouteOutput,
} from '@photo-calorie/api-contract';
import type { FastifyInstance, RouteOptions } from 'fastify';
import type { Caller } from '../features/auth/session-service.ts';
import type { LinkedClient } from '../features/coaches/coach-tables.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    route?: Route;
  }
  interface FastifyRequest {
    caller: Caller | null;
    client: LinkedClient | null;
  }
}

type RouteRequest<R extends Route> = RouteInput<R> & {
  ip: string;
  caller: R['access'] extends 'public' ? null : Caller;
  client: R['access'] extends GrantAccess ? LinkedClient : null;
};

function createRouteOptions(route: Route): Omit<RouteOptions, 'handler'> {
  return {
    method: route.method,
    url: route.path,
    config: { route },
    bodyLimit: route.maxBodyBytes,
    schema: {
      ...(route.params && { params: route.params }),
      ...(route.query && { querystring: route.query }),
      ...(route.body && { body: route.body }),
      ...(route.response && { response: { 200: route.response } }),
    },
  };
}

/** Serves a route of the contract. Access control and validation run before `handleRequest`. */
export function registerRoute<R extends Route>(
  app: FastifyInstance,
  route: R,
  handleRequest: (request: RouteRequest<R>) => Promise<RouteOutput<R>>,
): void {
  app.route({
    ...createRouteOptions(route),
    handler: (request, reply) => {
      void reply.status(route.response ? 200 : 204).header('cache-control', 'no-store');
      // The validator compiler has replaced each request part with its parsed value.
      return handleRequest(request as unknown as RouteRequest<R>);
    },
  });
}

async function* serializeEvents(events: AsyncIterable<unknown>): AsyncIterable<string> {
  for await (const event of events) yield `${JSON.stringify(event)}\n`;
}

/**
 * Serves a route that declares `event`. A rejection of `openStream` is an ordinary error response.
 * Its `signal` aborts when the connection closes.
 */
export function registerStreamRoute<R extends Route>(
  app: FastifyInstance,
  route: R,
  openStream: (
    request: RouteRequest<R>,
    signal: AbortSignal,
  ) => Promise<AsyncIterable<RouteEvent<R>>>,
): void {
  app.route({
    ...createRouteOptions(route),
    handler: async (request, reply) => {
      const abortController = new AbortController();
      finished(reply.raw, () => abortController.abort());
      const events = await openStream(
        request as unknown as RouteRequest<R>,
        abortController.signal,
      );
      return reply
        .headers({
          'content-type': EVENT_STREAM_CONTENT_TYPE,
          // A proxy that compresses or buffers would deliver all events at the end.
          'cache-control': 'no-store, no-transform',
          'x-accel-buffering': 'no',
        })
        .send(Readable.from(serializeEvents(events)));
    },
  });
}
