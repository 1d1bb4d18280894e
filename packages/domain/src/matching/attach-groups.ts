import { type Group, hasNoun } from './group-terms.ts';
import { hasTermOfKind, type Term } from './read-terms.ts';
import type { Link } from './vocabulary/meaning.ts';

/** A group that names a food, with the words from other groups that refer to it. */
export interface NounGroup extends Group {
  /** The terms after its "ohne". */
  exclusions: Term[];
}

const CLAUSE_LINKS: Link[] = ['sentence', 'comma', 'colon'];

// The ending shows that a German adjective precedes its noun: "Nudeln, vegane, scharfe Sauce".
const ATTRIBUTIVE_ADJECTIVE =
  /(?:frei|vegan|isch|lich|los|ig|iert|roh|ge[a-z]{3,}(?:[^t]t|en))e[mnrs]?$/;

function isPreparation({ meaning }: Term): boolean {
  return meaning.kind === 'preparation';
}

function isNotQualifier({ meaning }: Term): boolean {
  return meaning.kind !== 'qualifier';
}

/** Any other word could be what a qualifier refers to: "Nudeln, Beilage glutenfrei". */
function hasOnlyQualifiers({ terms }: Group): boolean {
  return terms.every(({ meaning }) => meaning.kind === 'qualifier' || meaning.kind === 'filler');
}

function isAttributive({ key }: Term): boolean {
  return ATTRIBUTIVE_ADJECTIVE.test(key) && !key.endsWith('gebraten');
}

/** Whether a group without a noun describes the food before it: "Hähnchen, paniert und frittiert". */
function refersBack(group: Group, previousGroup: Group | undefined): boolean {
  if (group.terms.some(isAttributive)) return false;
  if (group.link === 'and' || group.link === 'or') {
    return previousGroup?.terms.at(-1)?.meaning.kind !== 'food';
  }
  return ['comma', 'colon', 'openBracket', 'closeBracket'].includes(group.link);
}

function createNounGroup(group: Group, leadingGroups: readonly Group[]): NounGroup {
  const leadingTerms = leadingGroups.flatMap(({ terms }) => terms);
  // "vegane, glutenfreie Burger" are both; of "vegane und normale Burger", only some are vegan.
  const sharesQualifiers =
    hasTermOfKind(group.terms, 'qualifier') && !['with', 'in'].includes(group.link);
  return {
    ...group,
    // The "of" in "a glass of milk" does not make the milk an ingredient of the food before it.
    link: leadingGroups[0]?.link ?? group.link,
    terms: [
      ...(sharesQualifiers ? leadingTerms : leadingTerms.filter(isNotQualifier)),
      ...group.terms,
    ],
    exclusions: [],
  };
}

/** A compound such as "ohne Nussstreusel" says nothing about the nuts in the rest. */
function excludesFromPreviousFood(group: Group, previousGroup: Group | undefined): boolean {
  if (!previousGroup || group.terms.length !== 1) return false;
  return hasNoun(previousGroup) || hasOnlyQualifiers(previousGroup);
}

/** In "Steak mit Pommes, blutig", the preparation may belong to either food, so both get it. */
function attachDescription(
  group: Group,
  referent: NounGroup,
  mainGroup: NounGroup | undefined,
): void {
  referent.terms.push(
    ...(hasOnlyQualifiers(group) ? group.terms : group.terms.filter(isNotQualifier)),
  );
  if (mainGroup !== referent) mainGroup?.terms.push(...group.terms.filter(isPreparation));
}

/** Merges each group without a noun, and each exclusion, into the group that it refers to. */
export function attachGroups(groups: readonly Group[]): NounGroup[] {
  const nounGroups: NounGroup[] = [];
  // The latest noun group of the sentence.
  const referentsByDepth: (NounGroup | undefined)[] = [];
  // The first noun group of the clause.
  let mainGroup: NounGroup | undefined;
  // The groups that wait for the next noun.
  let leadingGroups: Group[] = [];

  for (const [index, group] of groups.entries()) {
    const depth = group.bracketDepth;
    if (group.link === 'sentence') referentsByDepth[depth] = undefined;
    if (group.link === 'openBracket') referentsByDepth[depth] = referentsByDepth[depth - 1];
    const referent = leadingGroups.length === 0 ? referentsByDepth[depth] : undefined;
    const previousGroup = groups[index - 1];

    if (group.presence === 'excluded') {
      if (excludesFromPreviousFood(group, previousGroup)) referent?.exclusions.push(...group.terms);
    } else if (hasNoun(group)) {
      const nounGroup = createNounGroup(group, leadingGroups);
      nounGroups.push(nounGroup);
      referentsByDepth[depth] = nounGroup;
      if (CLAUSE_LINKS.includes(nounGroup.link)) mainGroup = nounGroup;
      leadingGroups = [];
    } else if (referent && refersBack(group, previousGroup)) {
      attachDescription(group, referent, mainGroup);
    } else if (group.terms.length > 0) {
      leadingGroups.push(group);
    }
  }

  const terms = leadingGroups.flatMap((group) => group.terms.filter(isPreparation));
  if (nounGroups.length === 0) {
    return [{ link: 'sentence', terms, bracketDepth: 0, presence: 'present', exclusions: [] }];
  }
  for (const nounGroup of new Set([mainGroup, nounGroups.at(-1)])) nounGroup?.terms.push(...terms);
  return nounGroups;
}
