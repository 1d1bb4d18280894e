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

/** Removes the nutrition table of a pasted label, whose "Eiweiß 7 g" is no egg white. */
export function removeNutritionTable(text: string): string {
  return text.replace(TABLE, '');
}
