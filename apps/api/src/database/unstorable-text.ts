/** Returns whether `value` holds a string that PostgreSQL's text and jsonb types reject. */
export function containsUnstorableText(value: unknown): boolean {
  if (typeof value === 'string') return value.includes('\0') || !value.isWellFormed();
  if (typeof value !== 'object' || value === null) return false;
  return Object.values(value).some(containsUnstorableText);
}
