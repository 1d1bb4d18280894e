import type { Aisle, Food } from '../foods/food.ts';
import { isFruit } from './food-kinds.ts';
import type { Term } from './read-terms.ts';

const AISLES_OF_CUT_FOODS: Aisle[] = ['produce', 'meat', 'fish', 'chilled', 'canned'];

/** Bakeries name a pastry by its filling and one of these shapes: "Kirschstreifen", "almond slice". */
const PASTRY_SHAPE = /(?:^slice|streifen|stueck|stueckchen)$/;

const SERVING_CONTAINER = /^(?:becher|teller|cup|plate|box)$/;
const MAX_FLAVOURING_PORTION_GRAMS = 10;
const PROTEIN = /(?:protein|eiweiss)$/;

function canBeCut({ aisle, gramsPerUnit }: Food): boolean {
  if (aisle === 'dairy') return 'slice' in gramsPerUnit || 'piece' in gramsPerUnit;
  return AISLES_OF_CUT_FOODS.includes(aisle);
}

function canNameDish({ meaning, text, wordIndex }: Term, nextTerm: Term): boolean {
  const isCompound = nextTerm.wordIndex === wordIndex;
  // A hyphen keeps the adjective literal: "Alaska-Lachs".
  if (meaning.kind === 'descriptor') return isCompound && nextTerm.text === text;
  if (meaning.kind !== 'food') return false;

  const nextKind = nextTerm.meaning.kind;
  if (nextKind === 'filler' && SERVING_CONTAINER.test(nextTerm.key)) return true;
  // "Vanille Protein" is a flavoured shake, whereas "Erbsen Protein" is made from peas.
  if (nextKind === 'form' && PROTEIN.test(nextTerm.key)) {
    return (
      isFruit(meaning.food) || meaning.food.defaultPortionGrams <= MAX_FLAVOURING_PORTION_GRAMS
    );
  }
  if (nextKind !== 'shape') return isCompound && ['filler', 'descriptor'].includes(nextKind);
  if (PASTRY_SHAPE.test(nextTerm.key)) return isFruit(meaning.food) || !canBeCut(meaning.food);
  return isCompound && !canBeCut(meaning.food);
}

/** Whether a container, a shape or an adjective can make a food's name that of a dish: "Kiwibecher", "Mohnstück", "sweetmeat". */
export function hasDishName(terms: readonly Term[]): boolean {
  return terms.some((term, index) => {
    const nextTerm = terms[index + 1];
    return nextTerm !== undefined && canNameDish(term, nextTerm);
  });
}
