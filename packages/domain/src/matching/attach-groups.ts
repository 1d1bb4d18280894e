import { type Group, hasNoun } from './group-terms.ts';
import { hasTermOfKind, type Term } from './read-terms.ts';

/** A group that names a food, with the words from other groups that refer to it. */
export interface NounGroup extends Group {
  /** The terms after its "ohne". */
  exclusions: Term[];
}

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
  if (group.link === 'and' || group.link === 'or')
    return previousGroup?.terms.at(-1)?.meaning.kind !== 'food';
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

/** Merges each group without a noun, and each exclusion, into the group that it refers to. */
export function attachGroups(groups: readonly Group[]): NounGroup[] {
  const nounGroups: NounGroup[] = [];
  // The latest noun group of the sentence, by bracket depth.
  const referents: (NounGroup | undefined)[] = [];
  let mainGroup: NounGroup | undefined;
  let leadingGroups: Group[] = [];

  for (const [index, group] of groups.entries()) {
    if (group.link === 'sentence') referents[group.bracketDepth] = undefined;
    if (group.link === 'openBracket')
      referents[group.bracketDepth] = referents[group.bracketDepth - 1];
    const referent = referents[group.bracketDepth];
    const previousGroup = groups[index - 1];

    if (group.presence === 'excluded') {
      const followsReferent =
        !!previousGroup &&
        leadingGroups.length === 0 &&
        (hasNoun(previousGroup) || hasOnlyQualifiers(previousGroup));
      // A compound such as "ohne Nussstreusel" says nothing about the nuts in the rest.
      if (followsReferent && group.terms.length === 1) referent?.exclusions.push(...group.terms);
    } else if (hasNoun(group)) {
      const nounGroup = createNounGroup(group, leadingGroups);
      nounGroups.push(nounGroup);
      referents[group.bracketDepth] = nounGroup;
      if (['sentence', 'comma', 'colon'].includes(nounGroup.link)) mainGroup = nounGroup;
      leadingGroups = [];
    } else if (referent && leadingGroups.length === 0 && refersBack(group, previousGroup)) {
      referent.terms.push(
        ...(hasOnlyQualifiers(group) ? group.terms : group.terms.filter(isNotQualifier)),
      );
      // In "Steak mit Pommes, blutig", the preparation may belong to either food.
      if (mainGroup !== referent) mainGroup?.terms.push(...group.terms.filter(isPreparation));
    } else if (group.terms.length > 0) {
      leadingGroups.push(group);
    }
  }

  const remainingTerms = leadingGroups.flatMap(({ terms }) => terms.filter(isPreparation));
  for (const nounGroup of new Set([mainGroup, nounGroups.at(-1)]))
    nounGroup?.terms.push(...remainingTerms);
  if (nounGroups.length > 0) return nounGroups;
  return [
    {
      link: 'sentence',
      terms: remainingTerms,
      bracketDepth: 0,
      presence: 'present',
      exclusions: [],
    },
  ];
}
