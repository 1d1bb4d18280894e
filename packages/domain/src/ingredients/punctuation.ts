const BULLET = /^[-–—*•·▪◦‣●▢□☐✓># ]*(?:\d{1,2}[.)] )?/u;
const INVISIBLE_CHARACTERS = /\p{Cf}/gu;

/** What `maskBrackets` writes. It is a private-use character, which no separator contains. */
export const BRACKET_MASK = '\uE000';

/** Composes accents and removes soft hyphens and zero-width characters. */
export function removeInvisibleCharacters(text: string): string {
  return text.normalize('NFC').replace(INVISIBLE_CHARACTERS, '');
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** An emoji or an ellipsis counts as content, because it can stand for a food. */
export function hasContent(text: string): boolean {
  return /[\p{L}\p{N}\p{Emoji_Presentation}…]/u.test(text);
}

export function removeBullet(line: string): string {
  return line.replace(BULLET, '');
}

/** Removes the punctuation that is left over after words were cut out of `text`. */
export function tidyPunctuation(text: string): string {
  return collapseWhitespace(text)
    .replace(/ ?([,;])[ ,;]*[,;]/g, '$1')
    .replace(/\( ?[,;]? ?/g, '(')
    .replace(/ ?[,;]? ?\)/g, ')')
    .replace(/ ?\(\)/g, '')
    .replace(/ ([,;])/g, '$1')
    .replace(/^[ ,;:]+|(?: ?[,;:]| [-–]){1,3}$/g, '');
}

/**
 * Returns `text` with each bracket and its content overwritten by `BRACKET_MASK`, so that a search
 * finds top-level text only, at its original index. An unclosed bracket masks nothing.
 */
export function maskBrackets(text: string): string {
  const openIndexes: number[] = [];
  const endIndexesByStart = new Map<number, number>();
  for (const { 0: bracket, index } of text.matchAll(/[()[\]{}]/g)) {
    if ('([{'.includes(bracket)) {
      openIndexes.push(index);
      continue;
    }
    const startIndex = openIndexes.pop();
    if (startIndex !== undefined) endIndexesByStart.set(startIndex, index + 1);
  }

  let maskedText = '';
  while (maskedText.length < text.length) {
    const index = maskedText.length;
    const endIndex = endIndexesByStart.get(index);
    maskedText += endIndex ? BRACKET_MASK.repeat(endIndex - index) : text.charAt(index);
  }
  return maskedText;
}

/** Splits `text` at each top-level match of `pattern`, and returns the matches as `separators`. */
export function splitOutsideBrackets(
  text: string,
  pattern: RegExp,
): { parts: string[]; separators: string[] } {
  const parts: string[] = [];
  const separators: string[] = [];
  let startIndex = 0;
  for (const { 0: maskedSeparator, index } of maskBrackets(text).matchAll(pattern)) {
    parts.push(text.slice(startIndex, index));
    startIndex = index + maskedSeparator.length;
    separators.push(text.slice(index, startIndex));
  }
  return { parts: [...parts, text.slice(startIndex)], separators };
}
