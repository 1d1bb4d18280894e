import type { FoodCatalog } from '../foods/food-catalog.ts';
import { hasTermOfKind, readTerms, type Term } from '../matching/read-terms.ts';
import { tokenizeText } from '../matching/tokenize-text.ts';
import { canNameFood } from './can-name-food.ts';

export interface FoodName {
  /** As the text spells it, without qualifiers: "bread". */
  name: string;
  /** With the qualifier before it: "gluten-free bread". */
  qualifiedName: string;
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
    if (!canNameFood(terms)) return [];

    const name = formatWord(terms);
    const previousTerms = words[index - 1] ?? [];
    const isQualified = hasTermOfKind(previousTerms, 'qualifier');
    return { name, qualifiedName: isQualified ? `${formatWord(previousTerms)} ${name}` : name };
  });
}
