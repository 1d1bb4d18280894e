import type { FoodCatalog } from '../foods/food-catalog.ts';
import { isFoodOfKind } from './food-kinds.ts';
import { type Group, hasNoun } from './group-terms.ts';
import { hasTermOfKind } from './read-terms.ts';
import type { Meaning } from './vocabulary/meaning.ts';
import { ABSENCE_QUALIFIERS_BY_WORD } from './vocabulary/qualifier-words.ts';

function namesAnimal(group: Group | undefined, catalog: FoodCatalog): boolean {
  return !!group?.terms.some(({ meaning }) => {
    if (meaning.kind !== 'food') return false;

    const contents = catalog.getContents(meaning.food.id);
    return (
      isFoodOfKind(meaning.food, contents, 'meat') || isFoodOfKind(meaning.food, contents, 'fish')
    );
  });
}

interface Neighbours {
  previousGroup: Group | undefined;
  nextGroup: Group | undefined;
}

/** Lists the kinds of word that stand for an unnamed food in `group`, as in "Reis mit Filet". */
function listUnresolvedKinds(
  group: Group,
  { previousGroup, nextGroup }: Neighbours,
  catalog: FoodCatalog,
): Meaning['kind'][] {
  const kinds: Meaning['kind'][] = ['unknown'];
  if (group.presence === 'excluded' || !hasTermOfKind(group.terms, 'cut', 'form', 'descriptor')) {
    return kinds;
  }

  const isExplainedNext =
    !!nextGroup && ['colon', 'openBracket', 'of'].includes(nextGroup.link) && hasNoun(nextGroup);
  const isAfterComma = group.link === 'comma' || group.link === 'openBracket';
  const hasAnimal =
    namesAnimal(group, catalog) ||
    (isExplainedNext && namesAnimal(nextGroup, catalog)) ||
    (isAfterComma && namesAnimal(previousGroup, catalog));
  if (!hasAnimal) kinds.push('cut');
  if (hasNoun(group) || isExplainedNext) return kinds;

  const continuesNext = hasTermOfKind(nextGroup?.terms ?? [], 'descriptor', 'food');
  return isAfterComma || continuesNext ? [...kinds, 'form'] : [...kinds, 'form', 'descriptor'];
}

export function listUnrecognizedWords(groups: readonly Group[], catalog: FoodCatalog): string[] {
  const words = new Set<string>();
  for (const [index, group] of groups.entries()) {
    const neighbours = { previousGroup: groups[index - 1], nextGroup: groups[index + 1] };
    const kinds = listUnresolvedKinds(group, neighbours, catalog);
    for (const { meaning, key, text } of group.terms) {
      const isExcludedTrigger =
        group.presence === 'excluded' && ABSENCE_QUALIFIERS_BY_WORD.has(key);
      if (kinds.includes(meaning.kind) && !isExcludedTrigger) words.add(text);
    }
  }
  return [...words];
}
