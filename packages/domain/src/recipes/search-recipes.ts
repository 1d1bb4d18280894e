import type { FoodCatalog } from '../foods/food-catalog.ts';
import type { Food } from '../foods/food.ts';
import { splitWords, toNameKey } from '../matching/normalize-text.ts';
import type { RecipeIndex } from './recipe-index.ts';
import { type RecipeKeywords, toFoodKeyword, toSearchWord } from './recipe-keywords.ts';
import type { Recipe } from './recipe.ts';

const STOP_WORDS = new Set(['mit', 'und', 'with', 'and']);
const PLURAL_ENDING = /(?<=.{3}[elr])n$|(?<=.{3}o)es$|(?<=.{2}[^isu])s$/;
// A shorter word inside a compound is mostly a coincidence, as "reis" is in "Preiselbeeren".
const MIN_INFIX_LENGTH = 5;
const MIN_SUFFIX_LENGTH = 4;

/** From the best to the weakest match. */
const RANKED_FIELDS = ['title', 'titleFoods', 'ingredients', 'parentFoods'] as const;

interface SearchTerm {
  word: string;
  singularWord: string;
  /** The food that has the word as one of its names. */
  food: Food | undefined;
}

function createTerm(word: string, { foodsByName }: FoodCatalog): SearchTerm {
  const singularWord = word.replace(PLURAL_ENDING, '');
  return {
    word: toSearchWord(word),
    singularWord: toSearchWord(singularWord),
    food: foodsByName.get(toNameKey(word)) ?? foodsByName.get(toNameKey(singularWord)),
  };
}

function hasWholeTerm(keywords: string, { word, singularWord, food }: SearchTerm): boolean {
  const forms = food ? [word, singularWord, toFoodKeyword(food)] : [word, singularWord];
  return forms.some((form) => keywords.includes(` ${form} `));
}

function hasWordPart(keywords: string, { word }: SearchTerm): boolean {
  if (word.length >= MIN_INFIX_LENGTH) return keywords.includes(word);
  if (word.length >= MIN_SUFFIX_LENGTH && keywords.includes(`${word} `)) return true;
  return keywords.includes(` ${word}`);
}

function getTermRank(keywords: RecipeKeywords, term: SearchTerm): number {
  // "Ei" finds the recipes with eggs before an "Eintopf".
  const partPenalty = term.word.length < MIN_SUFFIX_LENGTH ? RANKED_FIELDS.length : 0;
  const ranks = RANKED_FIELDS.map((field, rank) => {
    if (hasWholeTerm(keywords[field], term)) return rank;
    return hasWordPart(keywords[field], term) ? rank + partPenalty : Infinity;
  });
  return Math.min(...ranks);
}

/** Lists the recipes that match every word of `query`, the best first; all for an empty query. */
export function searchRecipes(
  query: string,
  index: RecipeIndex,
  catalog: FoodCatalog,
): readonly Recipe[] {
  let matches = index.recipes.map((recipe) => ({ recipe, rank: 0 }));
  for (const word of new Set(splitWords(query))) {
    if (STOP_WORDS.has(word)) continue;

    const term = createTerm(word, catalog);
    for (const match of matches) match.rank += getTermRank(index.getKeywords(match.recipe), term);
    matches = matches.filter(({ rank }) => Number.isFinite(rank));
  }
  return matches.sort((left, right) => left.rank - right.rank).map(({ recipe }) => recipe);
}
