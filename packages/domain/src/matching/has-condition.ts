import { hasQualifierInName } from './find-phrase.ts';
import type { Term } from './read-terms.ts';

const ORDINARY_VERSION =
  /^(?:normal|klassi|original|tradition|herkoemmlich|regul|classic|standard|plain|white|hell|ander|other|any)/;

/** Weakens any qualifier after it: "half vegan pizza", "so gut wie vegan". */
const DEGREE_WORD = /^(?:halb|half|semi|slightly|knapp|etwa|ungefaehr|wie|als|as|zb|ua)$/;
// A lower percentage is a share on a label, or a fat content: "Milch 3,5 % laktosefrei".
const DEGREE_PERCENTAGE = /^9\d(?:[.,]\d+)? ?%$/;

/** Limits only a qualifier that follows its food: "Kekse, zwei vegan", but "zwei vegane Kekse". */
const PARTIAL_AMOUNT_WORD =
  /^(?:ein(?:e[rs]?|ige|mal)?|x|zwei|drei|vier|viertel|drittel|paar|andere|davon|etwas|wenig|one|two|three|four|quarter|few|some|several|others?|bit)$/;
const COUNT = /^(?:[\p{N}/]+|50 ?%)$/u;
const COPULA = /^(?:ist|sind|is|are)$/;

/** Ends a text that denies or only offers its qualifier: "pizza vegan style", "glutenfrei extra". */
const RETRACTING_WORD = /^(?:no|style|art|extra)$/;

function isAlternativeLink(term: Term | undefined): boolean {
  return term?.meaning.kind === 'link' && ['and', 'or'].includes(term.meaning.link);
}

function endsGroup(terms: readonly Term[], index: number): boolean {
  return (terms[index + 1]?.meaning.kind ?? 'link') === 'link';
}

/** True for "normal" in "normal oder vegan" and in "Hafermilch oder normale". */
export function isOrdinaryAlternative(
  { key }: Term,
  index: number,
  terms: readonly Term[],
): boolean {
  if (!ORDINARY_VERSION.test(key)) return false;
  return (
    isAlternativeLink(terms[index + 1]) ||
    (isAlternativeLink(terms[index - 1]) && endsGroup(terms, index))
  );
}

function isWeakened({ meaning, key }: Term, index: number, terms: readonly Term[]): boolean {
  const isExclusion = meaning.kind === 'link' && meaning.link === 'without';
  const isQualifier = meaning.kind === 'qualifier';
  if (!isExclusion && !isQualifier && !hasQualifierInName(key)) return false;

  const distance = COPULA.test(terms[index - 1]?.key ?? '') ? 2 : 1;
  const previous = terms[index - distance];
  if (!previous) return false;
  if (DEGREE_WORD.test(previous.key) || DEGREE_PERCENTAGE.test(previous.text)) return true;

  const followsFood = isExclusion || (isQualifier && endsGroup(terms, index));
  return followsFood && (PARTIAL_AMOUNT_WORD.test(previous.key) || COUNT.test(previous.text));
}

function retractsQualifier({ key }: Term, index: number, terms: readonly Term[]): boolean {
  const isLastWord = endsGroup(terms, index) && index >= terms.length - 2;
  if (!isLastWord || !RETRACTING_WORD.test(key)) return false;

  // A price can stand between them.
  const previousTerms = terms.slice(0, index).filter(({ meaning }) => meaning.kind !== 'filler');
  return previousTerms.at(-1)?.meaning.kind === 'qualifier';
}

/** Whether the text denies or weakens a qualifier, or offers it as a choice. */
export function hasCondition(terms: readonly Term[]): boolean {
  return terms.some(
    (term, index) =>
      term.meaning.kind === 'condition' ||
      isOrdinaryAlternative(term, index, terms) ||
      isWeakened(term, index, terms) ||
      retractsQualifier(term, index, terms),
  );
}
