import type { FoodCatalog } from '../foods/food-catalog.ts';
import type { Food } from '../foods/food.ts';
import { EU_ALLERGENS, type Trigger } from '../foods/triggers.ts';
import { findExactMeaning } from './find-meaning.ts';
import { findLongestPhrase, hasQualifierInName } from './find-phrase.ts';
import { isVarietyOf } from './food-kinds.ts';
import { readTerms } from './read-terms.ts';
import type { Token } from './tokenize-text.ts';

const ALLERGY_TRIGGERS: ReadonlySet<Trigger> = new Set([...EU_ALLERGENS, 'wheat'] as const);
const LOWER_CASE_WORD = /^\p{Ll}{3,}$/u;

function listFoods(tokens: readonly Token[], catalog: FoodCatalog): Food[] {
  return readTerms(tokens, catalog).flatMap(({ meaning }) =>
    meaning.kind === 'food' ? meaning.food : [],
  );
}

function coversWarnings(specificFood: Food, food: Food, catalog: FoodCatalog): boolean {
  const specificContents = catalog.getContents(specificFood.id);
  const { triggerSources, hasVariableRecipe } = catalog.getContents(food.id);
  if (
    hasVariableRecipe &&
    !specificContents.hasVariableRecipe &&
    !isVarietyOf(specificFood, food)
  ) {
    return false;
  }

  return [...triggerSources].every(([trigger, { isCertain }]) => {
    const specificSource = specificContents.triggerSources.get(trigger);
    return isCertain
      ? specificSource?.isCertain
      : !!specificSource || !ALLERGY_TRIGGERS.has(trigger);
  });
}

export interface InvertedName {
  tokens: Token[];
  /** Whether this reading lacks a warning that the text has as a plain list: "Milk, almond". */
  hidesWarning: boolean;
}

function endsPhrase({ kind, key }: Token, catalog: FoodCatalog): boolean {
  return kind === 'punctuation' || findExactMeaning(key, catalog)?.kind === 'link';
}

/** A German adjective has no ending after its noun: "Birne, getrocknet" is "getrocknete Birne". */
function createNameTokens(
  attributeTokens: readonly Token[],
  nounTokens: readonly Token[],
  catalog: FoodCatalog,
): Token[] {
  const [adjective, ...otherTokens] = attributeTokens;
  // The words after a qualifier decide whether it holds: "Nudeln, glutenfrei oder vegan".
  if (adjective && otherTokens.length === 0 && !hasQualifierInName(adjective.key)) {
    const tokens = [{ ...adjective, key: `${adjective.key}e` }, ...nounTokens];
    if (findLongestPhrase(tokens, catalog, true)?.tokens.length === tokens.length) return tokens;
  }
  return [...attributeTokens, ...nounTokens];
}

/** Reads "Tomaten (getrocknet)" like "Tomaten, getrocknet". A bracketed food is an ingredient. */
function unbracketAdjective(tokens: readonly Token[], catalog: FoodCatalog): readonly Token[] {
  const [openBracket, word, closeBracket] = tokens.slice(-3);
  if (openBracket?.key !== '(' || closeBracket?.key !== ')' || word?.kind !== 'word') return tokens;
  if (!LOWER_CASE_WORD.test(word.text) || listFoods([word], catalog).length > 0) return tokens;
  return [...tokens.slice(0, -3), { ...openBracket, text: ',', key: ',' }, word];
}

/** Turns a food table's "Rice, brown" into "brown Rice", if that is the name of another food. */
export function reorderInvertedName(
  textTokens: readonly Token[],
  catalog: FoodCatalog,
): InvertedName | undefined {
  const tokens = unbracketAdjective(textTokens, catalog);
  const commaIndex = tokens.findIndex((token) => endsPhrase(token, catalog));
  if (tokens[commaIndex]?.key !== ',' || !/^[A-Z]/.test(tokens[0]?.text ?? '')) return undefined;

  const nounTokens = tokens.slice(0, commaIndex);
  const laterTokens = tokens.slice(commaIndex + 1);
  const endIndex = laterTokens.findIndex((token) => endsPhrase(token, catalog));
  const attributeTokens = endIndex < 0 ? laterTokens : laterTokens.slice(0, endIndex);
  const nameTokens = createNameTokens(attributeTokens, nounTokens, catalog);
  const [specificFood, ...otherFoods] = listFoods(nameTokens, catalog);
  if (!specificFood || otherFoods.some((food) => !isVarietyOf(specificFood, food))) {
    return undefined;
  }

  const nounFoods = listFoods(nounTokens, catalog);
  if (nounFoods.includes(specificFood)) return undefined;

  const attributeFoods = listFoods(attributeTokens, catalog);
  const isNounList = attributeFoods.length > 0 && !/^[a-z]/.test(attributeTokens[0]?.text ?? '');
  const isOneName = otherFoods.length + 1 === readTerms(nameTokens, catalog).length;
  if (isNounList || !isOneName) return undefined;

  const { ingredientSources } = catalog.getContents(specificFood.id);
  const keepsWarnings =
    attributeFoods.every(({ id }) => ingredientSources.has(id)) &&
    [...nounFoods, ...attributeFoods].every((food) => coversWarnings(specificFood, food, catalog));
  return {
    tokens: [...nameTokens, ...laterTokens.slice(attributeTokens.length)],
    hidesWarning: !keepsWarnings,
  };
}
