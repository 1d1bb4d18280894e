const UMLAUT_SPELLINGS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ß: 'ss' };

/** Returns `text` in lower case, with umlauts spelled out and accents removed. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[äöüß]/g, (umlaut) => UMLAUT_SPELLINGS[umlaut] ?? umlaut)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

export function splitWords(text: string): string[] {
  return normalizeText(text).match(/[\p{L}\d]+/gu) ?? [];
}
