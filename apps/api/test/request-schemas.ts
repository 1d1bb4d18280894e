import { getOpenApiRoute } from '@photo-calorie/api-contract';
import pg from 'pg';
import { createTestApi } from './test-api.ts';

function createParameterSchema({ parameters = [] }, location) {
  const entries = parameters
    .filter((parameter) => parameter.in === location)
    .map(({ name, schema }) => [name, schema]);
  return { type: 'object', properties: Object.fromEntries(entries) };
}

function createRequestSchema(operation) {
  const body = operation.requestBody?.content['application/json'].schema;
  const params = createParameterSchema(operation, 'path');
  const query = createParameterSchema(operation, 'query');
  return { type: 'object', properties: { params, query, ...(body && { body }) } };
}

/** Lists the routes that the app serves, each with a JSON Schema of `{ params, query, body }`. */
export async function listOperations() {
  // The document needs no query, so this pool never connects.
  const api = await createTestApi(new pg.Pool());
  const { paths } = (await api.callRoute(null, getOpenApiRoute)).body;
  await api.close();

  return Object.entries(paths).flatMap(([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, operation]) => ({
      method: method.toUpperCase(),
      path: path.replace(/\{(\w+)\}/g, ':$1'),
      schema: createRequestSchema(operation),
    })),
  );
}

/**
 * Lists every field below `schema`, once for each branch of a union. A field's `branches` are the
 * branches that a value must take to contain it.
 */
export function listFields(schema, keys = [], branches = []) {
  const union = schema.anyOf ?? schema.oneOf;
  if (union) {
    return union.flatMap((branch) => listFields(branch, keys, [...branches, branch]));
  }
  const children = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
  return [
    { schema, keys, branches },
    ...children.flatMap(([key, child]) => listFields(child, [...keys, key], branches)),
  ];
}
