import { type } from 'arktype';
import type { Route } from './route.ts';

export const getAppConfigRoute = {
  method: 'GET',
  path: '/v1/app-config',
  summary: "Read the feature flags and the operator's links",
  access: 'public',
  response: type({
    flags: { delivery_enabled: 'boolean', recipe_import_enabled: 'boolean' },
    /** `searchUrl` holds the placeholder `{query}`. */
    grocery: { searchUrl: 'string', cartUrl: 'string' },
    legalUrls: { privacy: 'string', terms: 'string', imprint: 'string' },
  }),
} satisfies Route;

export type AppConfig = typeof getAppConfigRoute.response.infer;
