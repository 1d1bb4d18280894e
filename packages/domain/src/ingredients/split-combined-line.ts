import type { FoodCatalog } from '../foods/food-catalog.ts';
import { extractAmount } from './extract-amount.ts';
import { matchIngredient } from './match-ingredient.ts';
import { parseIngredientLine } from './parse-ingredient-line.ts';
import { splitOutsideBrackets } from './punctuation.ts';

const NEXT_AMOUNT_CONNECTOR = /(?<!\d) (?:\+|und|and|plus) (?=[\d¼-¾⅐-⅞])/gi;

/** Splits a line with several amounts: "1 Ei + 1 Eigelb", "1 cup plus 2 tbsp flour". */
export function splitCombinedLine(line: string, catalog: FoodCatalog): string[] {
  const [firstPart = '', ...otherParts] = splitOutsideBrackets(line, NEXT_AMOUNT_CONNECTOR).parts;
  const [secondPart] = otherParts;
  const areFoods = otherParts.every(
    (part) => matchIngredient(parseIngredientLine(part), catalog).matches.length > 0,
  );
  if (secondPart === undefined || !areFoods) return [line];

  if (extractAmount(firstPart).description !== '') return [firstPart, ...otherParts];
  return [`${firstPart} ${extractAmount(secondPart).description}`, ...otherParts];
}
