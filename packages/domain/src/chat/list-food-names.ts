import type { FoodCatalog } from '../foods/food-catalog.ts';
import { hasTermOfKind, readTerms, type Term } from '../matching/read-terms.ts';
import { tokenizeText } from '../matching/tokenize-text.ts';
import { canNameFood } from './can-name-food.ts';

export interface FoodName {
  /** The food without qualifiers: "bread". */
  name: string;
  /** As the text spells it, with the qualifier before it: "gluten-free bread". */
  qualifiedName: string;
}

const WHOLE_GRAIN_STEM = /^(?:vollkorn|mehrkorn|wholegrain|wholemeal|multigrain)/;

/** "Vollkornprodukte" and "wholegrain options" recommend grains without naming a food. */
function impliesGrains(terms: readonly Term[]): boolean {
  return !hasTermOfKind(terms, 'food') && terms.some(({ key }) => WHOLE_GRAIN_STEM.test(key));
}

/** Groups the parts of each compound, hyphenated word or catalog phrase. */
function groupTermsByWord(terms: readonly Term[]): Term[][] {
  const termsByWordIndex = new Map<number, Term[]>();
  for (const term of terms) {
    termsByWordIndex.set(term.wordIndex, [...(termsByWordIndex.get(term.wordIndex) ?? []), term]);
  }
  return [...termsByWordIndex.values()];
}

function formatWord(terms: readonly Term[]): string {
  return [...new Set(terms.map(({ text }) => text))].join('-');
}

/** Lists each food of `prose` apart from its sentence, so that no "without" can remove it. */
export function listFoodNames(prose: string, catalog: FoodCatalog): FoodName[] {
  const words = groupTermsByWord(readTerms(tokenizeText(prose), catalog, false));
  return words.flatMap((terms, index) => {
    if (impliesGrains(terms)) return { name: 'grains', qualifiedName: formatWord(terms) };
    if (!canNameFood(terms)) return [];

    const name = formatWord(terms);
    const previousTerms = words[index - 1] ?? [];
    const isQualified = hasTermOfKind(previousTerms, 'qualifier');
    return { name, qualifiedName: isQualified ? `${formatWord(previousTerms)} ${name}` : name };
  });
}
