import { type Type, type } from 'arktype';

const jsonTextSchema = type('string.json.parse');

/** Returns null if `text` is absent, is not JSON, or does not match `schema`. */
export function parseJson<Schema extends Type>(
  text: string | null,
  schema: Schema,
): Schema['infer'] | null {
  const json = jsonTextSchema(text);
  if (json instanceof type.errors) return null;

  const value = schema(json);
  return value instanceof type.errors ? null : value;
}
