import swagger from '@fastify/swagger';
import { errorResponseSchema, type Route } from '@photo-calorie/api-contract';
import type { Type } from 'arktype';
import type { FastifyInstance, FastifySchema } from 'fastify';

function toJsonSchema(schema: Type | undefined): object | undefined {
  // JSON Schema cannot express a predicate such as "a date that exists"; its base type remains.
  return schema?.toJsonSchema({ dialect: null, fallback: ({ base }) => base });
}

function describeRoute(route: Route): FastifySchema {
  const successResponse = route.response
    ? { 200: toJsonSchema(route.response) }
    : { 204: { type: 'null' } };
  return {
    summary: route.summary,
    security: route.access === 'public' ? [] : [{ accessToken: [] }],
    params: toJsonSchema(route.params),
    querystring: toJsonSchema(route.query),
    body: toJsonSchema(route.body),
    response: { ...successResponse, default: toJsonSchema(errorResponseSchema) },
  };
}

export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Photo Calorie Nutrition API', version: '1' },
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
    },
    transform: ({ url, route: { config } }) => ({
      url,
      schema: config?.route ? describeRoute(config.route) : { hide: true },
    }),
  });
}
