import type { Food } from '../foods/food.ts';
import { toNameKey } from '../matching/normalize-text.ts';
import type { Term } from '../matching/read-terms.ts';

/** The matcher reads these as food, as it must on a menu. In prose they are ordinary words. */
const PROSE_WORDS = new Set(
  `topf pfanne grillpfanne braeter wok auflaufform fett fette fetten fetts daten rolle rollen
  oberflaeche abraet startet wuerze wuerzen duensten fuellen schmelzen stampfen stocken staerken
  bowl bowls fat fats most code same chain branch rose print supplies nutshell`.split(/\s+/),
);
const PROSE_WORD_PATTERN =
  /^eiweiss(?:reich|arm|haltig|quelle|bedarf|ziel|zufuhr|gehalt|menge|lieferant)|fettsaeure|maessig|^(?:an|mit|vor|durch)brat/;

/** These warn anywhere in a word that the matcher does not know. "Genuss" is no nut. */
const ALLERGEN_STEM =
  /^(?:nuss|nudel|senf|eier|nutty)|soja|tofu|(?:erd|hasel|wal)nue?ss|peanut|sesam|brot$/;

const MIN_EMBEDDED_NAME_LENGTH = 5;
const COMMON_NAME_COUNT = 2;

/** "Lieblingsquark" names a food. "Cholesterol" contains "chole", a rare name, by chance. */
function containsCommonName(key: string, { names }: Food): boolean {
  return [names.de, names.en]
    .flatMap((languageNames) => languageNames.slice(0, COMMON_NAME_COUNT).map(toNameKey))
    .some((name) => name.length >= MIN_EMBEDDED_NAME_LENGTH && key.includes(name));
}

function isFoodTerm({ meaning, key }: Term, isGuess: boolean): boolean {
  if (PROSE_WORDS.has(key) || PROSE_WORD_PATTERN.test(key)) return false;
  if (meaning.kind !== 'food') return meaning.kind === 'preparation';
  return !isGuess || ALLERGEN_STEM.test(key) || containsCommonName(key, meaning.food);
}

/** Whether the word of `terms` names a food. A model rarely misspells, so "better" is no butter. */
export function canNameFood(terms: readonly Term[]): boolean {
  const unknownKeys = terms
    .filter(({ meaning }) => meaning.kind === 'unknown')
    .map(({ key }) => key);
  return terms.some((term) => isFoodTerm(term, unknownKeys.includes(term.key)));
}
