import { convertSaltToSodiumMg, type NutrientKey, type Nutrients } from '../nutrients/nutrients.ts';
import { parseDecimal } from '../text/parse-decimal.ts';

const HEADER =
  '(?:durchschnittliche )?nährwert\\p{L}*|nutrition(?:al)?(?: facts| information| values)?';
const REFERENCE_AMOUNT = '(?:pro|je|per) 100 ?(?:g|ml)';

const NUTRIENT_NAMES = [
  'energie|brennwert|fett|gesättigte fettsäuren|kohlenhydrate|zucker|ballaststoffe|eiwei(?:ß|ss)|salz',
  'energy|fat|saturates|carbohydrates?|sugars?|fib(?:re|er)|protein|salt',
].join('|');

const VALUE = '[<\\d][\\d.,]{0,6} ?(?:kj|kcal|g)(?!\\p{L})';
const ROW = `(?:davon |of which )?(?:${NUTRIENT_NAMES}):? ${VALUE}(?:[ /(]{1,3}\\d{1,4} ?kcal\\)?)?`;
const TABLE = new RegExp(`(?:${HEADER})(?:[\\s:,;-]{1,4}(?:${REFERENCE_AMOUNT}|${ROW}))+`, 'giu');

const MAX_GRAMS_PER_100G = 100;

/** The rows that a check reads, and the total of which saturated fat is a part. */
const READ_ROWS: [NutrientKey, RegExp][] = [
  ['fat', /\b(?:fett|fat):? <?([\d.,]+) ?g/i],
  ['satFat', /(?:fettsäuren|saturates):? <?([\d.,]+) ?g/i],
  ['carbs', /(?:kohlenhydrate|carbohydrates?):? <?([\d.,]+) ?g/i],
  ['sugar', /(?:zucker|sugars?):? <?([\d.,]+) ?g/i],
  ['sodiumMg', /(?:salz|salt):? <?([\d.,]+) ?g/i],
];

/** Removes the nutrition table of a pasted label, whose "Eiweiß 7 g" is no egg white. */
export function removeNutritionTable(text: string): string {
  return text.replace(TABLE, '');
}

/**
 * Returns the nutrients per 100 g that the table in `text` states. One that it states for another
 * amount, or for only some of the meal's foods, is null: an estimate could contradict it.
 */
export function readStatedNutrients(text: string, describesWholeMeal: boolean): Partial<Nutrients> {
  const tables = text.match(TABLE) ?? [];
  const tableText = tables.join('\n');
  const isApplicable =
    describesWholeMeal && tables.length === 1 && new RegExp(REFERENCE_AMOUNT, 'i').test(tableText);

  const nutrients: Partial<Nutrients> = {};
  for (const [key, pattern] of READ_ROWS) {
    const gramsText = pattern.exec(tableText)?.[1];
    if (gramsText === undefined) continue;

    const grams = parseDecimal(gramsText);
    if (!isApplicable || grams === null || grams > MAX_GRAMS_PER_100G) nutrients[key] = null;
    else nutrients[key] = key === 'sodiumMg' ? convertSaltToSodiumMg(grams) : grams;
  }
  return nutrients;
}
