import { hasCondition } from './has-condition.ts';
import { markUndercooking } from './mark-undercooking.ts';
import { hasTermOfKind, type Term } from './read-terms.ts';
import type { Link, Preparation } from './vocabulary/meaning.ts';

const UNKNOWN_RECIPE: Preparation = {
  kind: 'preparation',
  additions: [{ hasVariableRecipe: true }],
};

/** The terms between two links: one food with the words that describe it. */
export interface Group {
  link: Link;
  terms: Term[];
  bracketDepth: number;
  presence: 'present' | 'uncertain' | 'excluded';
}

export function hasNoun({ terms }: Group): boolean {
  return hasTermOfKind(terms, 'food', 'unknown');
}

function splitAtLinks(terms: readonly Term[]): Group[] {
  let group: Group = { link: 'sentence', terms: [], bracketDepth: 0, presence: 'present' };
  const groups = [group];
  for (const term of terms) {
    if (term.meaning.kind !== 'link') {
      group.terms.push(term);
      if (term.meaning.kind !== 'traces') continue;
    }

    const link = term.meaning.kind === 'link' ? term.meaning.link : 'with';
    let { bracketDepth } = group;
    if (link === 'openBracket') bracketDepth += 1;
    if (link === 'closeBracket') bracketDepth = Math.max(0, bracketDepth - 1);
    group = { link, terms: [], bracketDepth, presence: 'present' };
    groups.push(group);
  }
  return groups;
}

/** "Kann Spuren von" reaches to the end of its sentence or bracket. */
function markTraces(groups: readonly Group[]): void {
  let tracesDepth = Infinity;
  for (const group of groups) {
    if (group.link === 'sentence' || group.bracketDepth < tracesDepth) tracesDepth = Infinity;
    else group.presence = 'uncertain';
    if (hasTermOfKind(group.terms, 'traces')) {
      tracesDepth = Math.min(tracesDepth, group.bracketDepth);
    }
  }
}

/** "Ohne" excludes a single word or name. Whether it reaches further is ambiguous. */
function markExclusions(groups: readonly Group[], isConditional: boolean): void {
  let followsExclusion = false;
  for (const [index, group] of groups.entries()) {
    followsExclusion =
      group.link === 'without' || (followsExclusion && ['and', 'or'].includes(group.link));
    if (!followsExclusion || group.presence === 'uncertain') continue;

    const previousGroup = groups[index - 1];
    const isAlternative = previousGroup?.link === 'or' && previousGroup.terms.length === 0;

    const isOneWord = group.terms.every(({ text }) => text === group.terms[0]?.text);
    const isExcluded = group.link === 'without' && isOneWord && !isConditional && !isAlternative;
    group.presence = isExcluded ? 'excluded' : 'uncertain';
  }
}

/** A denied or optional qualifier implies a recipe that is not named: "Reis (nicht erdnussfrei)". */
function toRecipeHint(term: Term): Term {
  return term.meaning.kind === 'qualifier' ? { ...term, meaning: UNKNOWN_RECIPE } : term;
}

/** Drops the qualifiers of "vegan oder klassisch", of a heading and of traces. */
function removeUnreliableQualifiers(groups: readonly Group[]): void {
  for (const [index, group] of groups.entries()) {
    if (!hasTermOfKind(group.terms, 'qualifier')) continue;

    const precedesAlternative =
      groups[index + 1]?.link === 'or' && group.terms.at(-1)?.meaning.kind !== 'food';
    const isAlternative = precedesAlternative || (group.link === 'or' && !hasNoun(group));

    // "glutenfrei: nein", or the heading of the next list.
    const isHeading = groups[index + 1]?.link === 'colon' && !hasNoun(group);
    if (isAlternative || isHeading || group.presence === 'uncertain') {
      group.terms = group.terms.filter(({ meaning }) => meaning.kind !== 'qualifier');
    }
  }
}

/** Splits `terms` at their links, and marks each group as present, uncertain or excluded. */
export function groupTerms(terms: readonly Term[]): Group[] {
  const isConditional = hasCondition(terms);
  const groups = splitAtLinks(markUndercooking(isConditional ? terms.map(toRecipeHint) : terms));
  markTraces(groups);
  markExclusions(groups, isConditional);
  removeUnreliableQualifiers(groups);
  return groups;
}
