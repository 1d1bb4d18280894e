import type { Link, VocabularyEntry } from './meaning.ts';

/** Any other punctuation mark counts as a comma. */
export const PUNCTUATION_LINKS: Record<string, Link> = {
  '.': 'sentence',
  '!': 'sentence',
  '\n': 'sentence',
  ':': 'colon',
  '/': 'or',
  '+': 'with',
  '(': 'openBracket',
  '[': 'openBracket',
  '{': 'openBracket',
  ')': 'closeBracket',
  ']': 'closeBracket',
  '}': 'closeBracket',
};

export const STRUCTURE_WORDS: VocabularyEntry[] = [
  {
    kind: 'link',
    link: 'with',
    words: `mit an am auf dazu zu zum zur ueber unter neben nebst samt plus inkl inklusive
      darauf darin dabei aber sondern fuer enthaelt enthalten mit_oder_ohne mit_und_ohne
      with w on over under into alongside beside atop including includes contains contain containing
      but for with_or_without con avec`,
  },
  { kind: 'link', link: 'in', words: 'in im' },
  { kind: 'link', link: 'and', words: 'und sowie' },
  { kind: 'link', link: 'or', words: 'oder bzw beziehungsweise ersatzweise or nor' },
  { kind: 'link', link: 'of', words: 'aus von vom of from' },
  { kind: 'link', link: 'without', words: 'ohne kein frei_von without no free_from free_of' },
  {
    kind: 'condition',
    words: `nicht nein weder nie niemals fast nahezu kaum teilweise teils weitgehend ueberwiegend meist
      beinahe quasi eher groesstenteils
      not neither non never isnt almost nearly mostly partly partially`,
  },
  {
    kind: 'condition',
    words: `auch optional wahlweise alternativ wunsch anfrage nachfrage erhaeltlich moeglich verfuegbar
      bestellbar aufpreis evtl eventuell ggf gegebenenfalls vielleicht ggfs vermutlich wahrscheinlich
      moeglicherweise angeblich bevorzugt vorzugsweise idealerweise am_besten gern wenn falls
      hoffentlich moeglichst noetig bedarf belieben wahl
      also option optionally alternatively available request possible possibly maybe perhaps probably
      likely preferably preferred recommended ideally if can_be could_be
      hopefully needed desired of_choice your_choice is_fine is_good`,
  },
  { kind: 'traces', words: 'spuren kann koennen koennte traces trace may might can_contain' },
];
