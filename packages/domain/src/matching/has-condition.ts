import { hasQualifierInName } from './find-phrase.ts';
import type { Term } from './read-terms.ts';

const ORDINARY_VERSION =
  /^(?:normal|klassi|original|tradition|herkoemmlich|regul|classic|standard|plain)/;

/** Weakens any qualifier after it: "half vegan pizza", "so gut wie vegan". */
const DEGREE_WORD = /^(?:halb|half|semi|slightly|knapp|etwa|ungefaehr|wie|als|as|zb|ua)$/;
// A lower percentage is a share on a label, or a fat content: "Milch 3,5 % laktosefrei".
const DEGREE_PERCENTAGE = /^9\d(?:[.,]\d+)? ?%$/;

/** Limits only a qualifier that follows its food: "Kekse, zwei vegan", but "zwei vegane Kekse". */
const PARTIAL_AMOUNT_WORD =
  /^(?:ein(?:e[rs]?|ige)?|zwei|drei|vier|viertel|drittel|paar|andere|davon|etwas|wenig|one|two|three|four|quarter|few|some|several|others?|bit)$/;
const COUNT = /^[\p{N}/]+$/u;

/** Ends a text that denies or only offers its qualifier: "pizza vegan style", "glutenfrei extra". */
const RETRACTING_WORD = /^(?:no|style|art|extra)$/;

function isAlternativeLink(term: Term | undefined): boolean {
  return term?.meaning.kind === 'link' && ['and', 'or'].includes(term.meaning.link);
}

function endsGroup(terms: readonly Term[], index: number): boolean {
  return (terms[index + 1]?.meaning.kind ?? 'link') === 'link';
}

/** True for "normal" in "normal oder vegan" and in "vegane Pizza oder normale". */
function isAlternative(terms: readonly Term[], index: number): boolean {
  return (
    isAlternativeLink(terms[index + 1]) ||
    (isAlternativeLink(terms[index - 1]) && endsGroup(terms, index))
  );
}

function weakensNextTerm({ key, text }: Term, terms: readonly Term[], index: number): boolean {
  const nextTerm = terms[index + 1];
  if (!nextTerm) return false;

  const { kind } = nextTerm.meaning;
  if (DEGREE_WORD.test(key) || DEGREE_PERCENTAGE.test(text)) {
    return kind === 'qualifier' || (kind === 'food' && hasQualifierInName(nextTerm.key));
  }
  if (kind !== 'qualifier' || !endsGroup(terms, index + 1)) return false;
  return PARTIAL_AMOUNT_WORD.test(key) || COUNT.test(text);
}

function retractsQualifier({ key }: Term, terms: readonly Term[], index: number): boolean {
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
      (ORDINARY_VERSION.test(term.key) && isAlternative(terms, index)) ||
      weakensNextTerm(term, terms, index) ||
      retractsQualifier(term, terms, index),
  );
}
