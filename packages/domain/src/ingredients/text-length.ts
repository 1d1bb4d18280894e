function findCutIndex(text: string, maxLength: number): number {
  const allowedText = text.slice(0, maxLength);
  const commaIndex = allowedText.lastIndexOf(', ');
  if (commaIndex > 0) return commaIndex + 1;

  const spaceIndex = allowedText.lastIndexOf(' ');
  if (spaceIndex > 0) return spaceIndex;

  // PostgreSQL rejects JSON with half of a surrogate pair.
  return /[\uD800-\uDBFF]$/.test(allowedText) ? maxLength - 1 : maxLength;
}

/** Splits `text` into parts of at most `maxLength`, after a comma or a word where possible. */
export function splitByLength(text: string, maxLength: number): string[] {
  const parts: string[] = [];
  let rest = text;
  while (rest.length > maxLength) {
    const cutIndex = findCutIndex(rest, maxLength);
    parts.push(rest.slice(0, cutIndex));
    rest = rest.slice(cutIndex).trimStart();
  }
  return rest === '' ? parts : [...parts, rest];
}

/** For text that is only displayed. Text that the checks read is split, never truncated. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : `${text.slice(0, findCutIndex(text, maxLength - 1))}…`;
}
