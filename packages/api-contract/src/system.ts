import { type } from 'arktype';
import type { Route } from './route.ts';

export const getHealthRoute = {
  method: 'GET',
  path: '/health',
  summary: 'Report whether the API and its database answer',
  access: 'public',
  response: type({ status: "'ok'", database: "'ok'" }),
} satisfies Route;

export const getOpenApiRoute = {
  method: 'GET',
  path: '/openapi.json',
  summary: 'Read this document',
  access: 'public',
  response: type('object'),
} satisfies Route;
