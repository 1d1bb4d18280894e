const LETTER_SPELLINGS: Record<string, string> = {
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'oe',
  ı: 'i',
  ł: 'l',
  ﬀ: 'ff',
  ﬁ: 'fi',
  ﬂ: 'fl',
};

const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;

/** Returns `text` in lower case, with umlauts spelled out and accents and soft hyphens removed. */
export function normalizeText(text: string): string {
  if (!NON_ASCII_CHARACTER.test(text)) return text.toLowerCase();

  const spelledText = text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[äöüßæœøıłﬀﬁﬂ]/g, (letter) => LETTER_SPELLINGS[letter] ?? letter);
  if (!NON_ASCII_CHARACTER.test(spelledText)) return spelledText;

  return spelledText.normalize('NFD').replace(/[\u0300-\u036f\u00ad]/g, '');
}

export function splitWords(text: string): string[] {
  return normalizeText(text).match(/[\p{L}\d]+/gu) ?? [];
}

/** Returns the form in which names are compared: normalized, in one spelling, without separators. */
export function toNameKey(name: string): string {
  return normalizeText(name)
    .replace(/&|\band\b/g, 'und')
    .replace(/[^a-z\d\u00c0-\u1fff\u2100-\uffff]+/g, '')
    .replaceAll('sosse', 'sauce');
}
