import type { FoodCatalog } from '../foods/food-catalog.ts';
import { matchFoods } from '../matching/match-foods.ts';
import { toNameKey } from '../matching/normalize-text.ts';
import { addImpliedPickling } from './add-implied-pickling.ts';
import { extractAmount } from './extract-amount.ts';
import type { Ingredient } from './ingredient.ts';
import { parseIngredientLine } from './parse-ingredient-line.ts';
import { collapseWhitespace, removeBullet } from './punctuation.ts';

interface ParsedItem {
  ingredient: Ingredient;
  /** The text that the checks read. */
  itemName: string;
}

/** True if a food with further triggers starts inside the amount, as in "cup noodles". */
function losesTrigger(text: string, description: string, catalog: FoodCatalog): boolean {
  // Behind an amount, the matcher would split a name that has a comma.
  if (description.includes(',') && catalog.foodsByName.has(toNameKey(description))) return false;

  const [firstWord = ''] = description.split(' ', 1);
  const amountText = text.slice(0, text.indexOf(` ${firstWord}`) + 1);
  // A number or a single letter starts no name.
  if (!/\p{L}{2}\.? $/u.test(amountText)) return false;

  const amountMatches = matchFoods(amountText, catalog).matches;
  const keptTriggers = matchFoods(description, catalog).matches.flatMap((match) => [
    ...match.triggerSources.keys(),
  ]);
  return matchFoods(text, catalog)
    .matches.filter(({ food }) => !amountMatches.some((match) => match.food === food))
    .flatMap((match) => [...match.triggerSources.keys()])
    .some((trigger) => !keptTriggers.includes(trigger));
}

/** Parses `line`, and keeps it whole if what looks like an amount belongs to a food's name. */
export function parseItem(line: string, catalog: FoodCatalog): ParsedItem {
  const text = addImpliedPickling(removeBullet(collapseWhitespace(line)), catalog);
  const ingredient = parseIngredientLine(text);
  const { description } = extractAmount(text);
  if (description === '') return { ingredient, itemName: text };
  if (!losesTrigger(text, description, catalog)) return { ingredient, itemName: description };

  const amount = /\d/.test(text) ? ingredient : { quantity: null, unit: null, size: null };
  return { ingredient: { ...amount, name: text, note: null }, itemName: text };
}
