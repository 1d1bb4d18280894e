const NUL_OR_UNPAIRED_SURROGATE = /[\0\p{Cs}]/u;

/** Returns whether `value` holds a string that PostgreSQL's text and jsonb types reject. */
export function containsUnstorableText(value: unknown): boolean {
  if (typeof value === 'string') return NUL_OR_UNPAIRED_SURROGATE.test(value);
  if (typeof value !== 'object' || value === null) return false;
  return Object.values(value).some(containsUnstorableText);
}
