import type { FoodCatalog } from '../foods/food-catalog.ts';
import type { Food } from '../foods/food.ts';
import { attachGroups } from './attach-groups.ts';
import { createMatch, type FoodMatch, toUncertainMatch } from './food-match.ts';
import { groupTerms } from './group-terms.ts';
import { hasCondition, isOrdinaryAlternative } from './has-condition.ts';
import { listAbbreviatedFoods } from './list-abbreviated-foods.ts';
import { type Component, listComponents } from './list-components.ts';
import { listUnrecognizedWords } from './list-unrecognized-words.ts';
import { matchGroup } from './match-group.ts';
import { toNameKey } from './normalize-text.ts';
import { readTerms } from './read-terms.ts';
import { reorderInvertedName } from './reorder-inverted-name.ts';
import { type Token, tokenizeText } from './tokenize-text.ts';

export type { FoodMatch };

export interface TextMatch {
  matches: FoodMatch[];
  /** In the user's own spelling. */
  unrecognizedWords: string[];
  /** The parts of the dish that have weight, the main one first. */
  components?: Component[];
}

function addPossibleFoods(
  textMatch: TextMatch,
  foods: readonly Food[],
  catalog: FoodCatalog,
): TextMatch {
  if (foods.length === 0) return textMatch;

  const addedMatches = foods
    .filter((food) => !textMatch.matches.some((match) => match.food === food))
    .map((food) => toUncertainMatch(createMatch(food, catalog)));
  return { ...textMatch, matches: [...textMatch.matches, ...addedMatches] };
}

function matchTokens(tokens: readonly Token[], catalog: FoodCatalog): TextMatch {
  const terms = readTerms(tokens, catalog);
  const trustsQualifiers = !hasCondition(terms);
  const groups = groupTerms(
    trustsQualifiers ? terms : readTerms(tokens, catalog, trustsQualifiers),
  );
  const nounGroups = attachGroups(groups);
  const textMatch = {
    matches: nounGroups.flatMap((group) => matchGroup(group, catalog)),
    unrecognizedWords: listUnrecognizedWords(groups, catalog),
    components: listComponents(nounGroups, catalog),
  };
  if (trustsQualifiers || !terms.some(isOrdinaryAlternative)) return textMatch;

  const ordinaryFoodIds = textMatch.matches.flatMap(({ food }) => food.lookalikeId ?? []);
  return addPossibleFoods(textMatch, ordinaryFoodIds.map(catalog.getFood), catalog);
}

function matchBothWordOrders(tokens: readonly Token[], catalog: FoodCatalog): TextMatch {
  const invertedName = reorderInvertedName(tokens, catalog);
  const textMatch = matchTokens(invertedName?.tokens ?? tokens, catalog);
  if (!invertedName?.hidesWarning) return textMatch;

  // The name supplies the nutrients, and both readings supply warnings.
  const listMatches = matchTokens(tokens, catalog).matches;
  const nameMatches = textMatch.matches
    .filter(({ food }) => !listMatches.some((match) => match.food === food))
    .map(toUncertainMatch);
  return { ...textMatch, matches: [...listMatches, ...nameMatches] };
}

/**
 * Finds the catalog's foods in German or English `text`. For "Lachs, paniert, mit Zitronenreis":
 *
 * 1. `tokenizeText` splits it into words, numbers and punctuation.
 * 2. `readTerms` gives each phrase, word or part of a compound a meaning: food, preparation, link.
 * 3. `groupTerms` splits the terms at the links: [Lachs] [paniert] [Zitronen, reis].
 * 4. `attachGroups` merges the groups without a noun: [Lachs, paniert] [Zitronen, reis].
 * 5. `matchGroup` applies each group's words to its foods: salmon with breading, lemon, rice.
 */
export function matchFoods(text: string, catalog: FoodCatalog): TextMatch {
  // A name picked from the search means its food even if it has punctuation: "Gelierzucker 2:1".
  const food = catalog.foodsByName.get(toNameKey(text));
  if (food && (food.names.de.includes(text) || food.names.en.includes(text))) {
    const components = [{ headFood: food, minorFoods: [], state: undefined }];
    return { matches: [createMatch(food, catalog)], unrecognizedWords: [], components };
  }

  const textMatch = matchBothWordOrders(tokenizeText(text), catalog);
  return addPossibleFoods(textMatch, listAbbreviatedFoods(text, catalog), catalog);
}
