import swagger from '@fastify/swagger';
import {
  errorResponseSchema,
  EVENT_STREAM_CONTENT_TYPE,
  type Route,
} from '@photo-calorie/api-contract';
import type { Type } from 'arktype';
import type { FastifyInstance, FastifySchema } from 'fastify';

function toJsonSchema(schema: Type | undefined): object | undefined {
  // JSON Schema cannot express a predicate such as "a date that exists"; its base type remains.
  return schema?.toJsonSchema({ dialect: null, fallback: ({ base }) => base });
}

function describeSuccessResponse({ event, response }: Route): object {
  if (event) {
    return { 200: { content: { [EVENT_STREAM_CONTENT_TYPE]: { schema: toJsonSchema(event) } } } };
  }
  return response ? { 200: toJsonSchema(response) } : { 204: { type: 'null' } };
}

function describeRoute(route: Route): FastifySchema {
  return {
    summary: route.summary,
    security: route.access === 'public' ? [] : [{ accessToken: [] }],
    params: toJsonSchema(route.params),
    querystring: toJsonSchema(route.query),
    body: toJsonSchema(route.body),
    response: { ...describeSuccessResponse(route), default: toJsonSchema(errorResponseSchema) },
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
