import { memoize } from '@photo-calorie/domain';
import { type Type, type } from 'arktype';
import type { FastifyInstance } from 'fastify';
import { containsUnstorableText } from '../database/unstorable-text.ts';

// Deriving a schema is slow, and routes share their schemas.
const getStrippingSchema = memoize((schema: Type) => schema.onDeepUndeclaredKey('delete'));

/** Validates requests and responses with their arktype schemas and strips undeclared fields. */
export function registerValidation(app: FastifyInstance): void {
  app.setValidatorCompiler<Type>(({ schema }) => {
    const parse = getStrippingSchema(schema);
    return (input: unknown) => {
      const value = parse(input);
      if (value instanceof type.errors) return { error: new Error(value.summary) };
      if (containsUnstorableText(value)) {
        return { error: new Error('strings must contain no NUL character or unpaired surrogate') };
      }
      return { value };
    };
  });

  app.setSerializerCompiler<Type>(({ schema }) => {
    const parse = getStrippingSchema(schema);
    return (output: unknown) => JSON.stringify(parse.assert(output));
  });
}
