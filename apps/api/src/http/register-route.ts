import type { Route, RouteInput, RouteOutput } from '@photo-calorie/api-contract';
import type { FastifyInstance } from 'fastify';
import type { Caller } from '../features/auth/session-service.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    route?: Route;
  }
  interface FastifyRequest {
    caller: Caller | null;
  }
}

type RouteRequest<R extends Route> = RouteInput<R> & {
  ip: string;
  caller: R['access'] extends 'public' ? null : Caller;
};

/** Serves a route of the contract. Access control and validation run before `handleRequest`. */
export function registerRoute<R extends Route>(
  app: FastifyInstance,
  route: R,
  handleRequest: (request: RouteRequest<R>) => Promise<RouteOutput<R>>,
): void {
  app.route({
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
    handler: (request, reply) => {
      void reply.status(route.response ? 200 : 204).header('cache-control', 'no-store');
      // The validator compiler has replaced each request part with its parsed value.
      return handleRequest(request as unknown as RouteRequest<R>);
    },
  });
}
