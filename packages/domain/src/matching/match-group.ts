import type { FoodCatalog } from '../foods/food-catalog.ts';
import { applyAddition } from './apply-addition.ts';
import { applyAllergenExclusion } from './apply-allergen-exclusion.ts';
import { createMatchWithout } from './create-match-without.ts';
import { applyQualifier, isChangedByQualifier } from './apply-qualifier.ts';
import type { NounGroup } from './attach-groups.ts';
import { createMatch, type FoodMatch, toUncertainMatch } from './food-match.ts';
import { hasDishName } from './has-dish-name.ts';
import { listNamedFoods, type NamedFood } from './list-named-foods.ts';
import { listPreparations, type Term } from './read-terms.ts';
import type { Preparation, Qualifier } from './vocabulary/meaning.ts';

/** A preparation or a qualifier, and the words that it applies to. */
interface Modifier {
  meaning: Preparation | Qualifier;
  minWordIndex: number;
  maxWordIndex: number;
}

const WHOLE_GROUP = { minWordIndex: 0, maxWordIndex: Infinity };

/**
 * Lists the modifiers in the order in which they apply, which is outwards from the noun. A qualifier
 * before several foods reaches the first one that it changes ("gluten-free banana cake"), one after
 * them reaches the last, and one between them is ambiguous and reaches none.
 */
function listModifiers(
  terms: readonly Term[],
  namedFoods: readonly NamedFood[],
  catalog: FoodCatalog,
): Modifier[] {
  const kinds = terms.map(({ meaning }) => meaning.kind);
  const listMeanings = (startIndex: number, endIndex: number): Set<Term['meaning']> =>
    new Set(terms.slice(startIndex, endIndex).map(({ meaning }) => meaning));

  const modifiers: Modifier[] = listPreparations(terms.slice(0, kinds.lastIndexOf('food'))).map(
    (meaning) => ({ meaning, ...WHOLE_GROUP }),
  );
  for (const meaning of listMeanings(0, kinds.indexOf('food'))) {
    if (meaning.kind !== 'qualifier') continue;

    const target = namedFoods.find(({ food }) =>
      isChangedByQualifier(createMatch(food, catalog), meaning),
    );
    modifiers.push({ meaning, ...WHOLE_GROUP, maxWordIndex: target?.wordIndex ?? Infinity });
  }
  for (const meaning of listMeanings(kinds.lastIndexOf('food'), terms.length)) {
    if (meaning.kind === 'preparation') modifiers.push({ meaning, ...WHOLE_GROUP });
    if (meaning.kind === 'qualifier') {
      modifiers.push({ meaning, ...WHOLE_GROUP, minWordIndex: namedFoods.at(-1)?.wordIndex ?? 0 });
    }
  }
  return modifiers;
}

function applyModifier(match: FoodMatch, { meaning }: Modifier, catalog: FoodCatalog): FoodMatch {
  if (meaning.kind === 'qualifier') return applyQualifier(match, meaning, catalog);
  return meaning.additions.reduce(
    (result, addition) => applyAddition(result, addition, catalog),
    match,
  );
}

/** "Paniert" warns of the breading even if the food inside it is unknown. */
function matchPreparations(terms: readonly Term[], catalog: FoodCatalog): FoodMatch[] {
  const createIngredientMatch = (foodId: string): FoodMatch => ({
    ...createMatch(catalog.getFood(foodId), catalog),
    hasVariableRecipe: true,
  });
  return listPreparations(terms)
    .flatMap(({ additions }) => additions)
    .flatMap(({ ingredientIds = [] }) => ingredientIds.map(createIngredientMatch))
    .filter(({ triggerSources }) => triggerSources.size > 0);
}

/** Matches each food of `group`, changed by the group's exclusions, preparations and qualifiers. */
export function matchGroup(group: NounGroup, catalog: FoodCatalog): FoodMatch[] {
  const namedFoods = listNamedFoods(group);
  if (namedFoods.length === 0) return matchPreparations(group.terms, catalog);

  const modifiers =
    group.terms.length > namedFoods.length ? listModifiers(group.terms, namedFoods, catalog) : [];
  const exclusions = [...new Map(group.exclusions.map((term) => [term.key, term])).values()];
  // A combination that the catalog lacks, "Zitronenreis" or "Pilze in Sahne", has an unknown recipe.
  const isDish = namedFoods.length > 1 || group.link === 'in' || hasDishName(group.terms);
  return namedFoods.map(({ food, isCertain, wordIndex }) => {
    let match = createMatchWithout(food, exclusions, catalog);
    for (const modifier of modifiers) {
      if (wordIndex >= modifier.minWordIndex && wordIndex <= modifier.maxWordIndex) {
        match = applyModifier(match, modifier, catalog);
      }
    }
    if (wordIndex === namedFoods.at(-1)?.wordIndex) {
      for (const exclusion of exclusions) match = applyAllergenExclusion(match, exclusion, catalog);
    }
    if (isDish) match = { ...match, hasVariableRecipe: true };
    return isCertain && group.presence === 'present' ? match : toUncertainMatch(match);
  });
}
