// Reply schemas are written by hand, in the subset of JSON Schema that all three servers enforce.

export function createTextSchema(maxLength: number): object {
  return { type: 'string', maxLength };
}

export function createObjectSchema(properties: Record<string, object>): Record<string, unknown> {
  return {
    type: 'object',
    properties,
    required: Object.keys(properties),
    additionalProperties: false,
  };
}
