import type { CheckResult } from '@photo-calorie/domain';
import { type } from 'arktype';

const levelSchema = type("'critical' | 'noteworthy' | 'notRated' | 'unremarkable'");

/** Each reason's parameters depend on its code; the domain's `CheckReason` lists them. */
export const checkResultSchema = type({
  check: 'string',
  level: levelSchema,
  reasons: type({ code: 'string', level: levelSchema, '[string]': 'unknown' }).array(),
}).as<CheckResult>();
