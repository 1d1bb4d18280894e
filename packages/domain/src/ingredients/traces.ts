import { splitOutsideBrackets } from './punctuation.ts';

const TRACES_START = [
  '(?:(?:das|dieses) produkt )?(?:kann|können) (?=[^\\n]{0,300}enthalten|[^\\n,]{0,40}spuren)',
  '(?:enthält |mit |mögliche )?spuren(?: von|:)',
  '(?:this product )?(?:may|can) (?:also )?contain',
  '(?:contains |with )?traces(?: of|:)',
  '(?:hergestellt|verarbeitet) in einem betrieb',
  '(?:made|produced|processed|manufactured|packed) in a (?:facility|factory)',
].join('|');

// The statement ends with its sentence, after a closing "enthalten", or before a counted food.
const TRACES_END = '$|(?<=enthalten)(?=[,;])|(?=[,;] ?(?:\\d|dazu |enthält |contains ))';

const TRACES_STATEMENT = new RegExp(`\\b(?:${TRACES_START}).*?(?:${TRACES_END})`, 'gim');

/** Cuts the top-level statements on traces out of `text`, which has one sentence a line. */
export function extractTraces(text: string): { foodText: string; statements: string[] } {
  const { parts, separators } = splitOutsideBrackets(text, TRACES_STATEMENT);
  return { foodText: parts.join('\n'), statements: separators };
}
