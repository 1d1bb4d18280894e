import type { Amount } from './ingredient.ts';
import {
  collapseWhitespace,
  removeBullet,
  removeInvisibleCharacters,
  tidyPunctuation,
} from './punctuation.ts';
import { readAmount } from './read-amount.ts';
import { isMetricUnit } from './read-unit.ts';
import { getLeadingVagueAmount } from './vague-amounts.ts';

const PLURAL_MARKER = new RegExp(
  String.raw`(?<=\p{L})(?:\((?:e?[nrs]|s?e)\)|\/(?:e?[nr]|e)(?!\p{L}))`,
  'gu',
);
const EGG_GRADE = /\b(?:[Gg]rö(?:ß|ss)e|Gr\.|Kl\.|Klasse|size) ?(?:S|M|X?L)(?![\p{L}&])/gu;
const FRUIT_PART =
  /^((?:(?:finely|grated|abgeriebene|saft|schale|abrieb|mark|juice|zest|und|and) ){1,5})(?:von |of |from )?/i;
const TRAILING_COUNT =
  /(?:(?<!allergen[es]?|enthält|contains): ?| [x×] ?)(\d{1,2})$|,? (\d{1,2}) ?[x×]$/i;
// A menu's "Reis 2 G" or "Reis 1c" has allergen codes, not grams or cups.
const MENU_CODE = /^\d\d? ?[CGc]$/;

const NUMBER = '(?:(?:\\d )?(?:\\d/\\d|[¼-¾⅐-⅞])|\\d[\\d.,¼-¾⅐-⅞]{0,8})';
const EACH_WORDS = 'à|á|a|je|jeweils|each';
const DRAINED_WORDS = 'abtropfgewicht|abtropfgew\\.|atg|drained weight';
const AMOUNT_WORDS = `${EACH_WORDS}|${DRAINED_WORDS}|ca\\.?|etwa|about|approx\\.?|approximately|around|roughly|insgesamt|total`;
const EACH = new RegExp(`(?:^| )(?:${EACH_WORDS})(?: |$)`, 'i');
const DRAINED = new RegExp(DRAINED_WORDS, 'i');

/** A number with a unit that ends a phrase: "(à 150 g)", ", ca. 400 g", "Mehl 200 g", but not "E 160c". */
const EMBEDDED_AMOUNT = new RegExp(
  `(?<=^|[ (/~])(?<!(?:^|[ (])E )(?:(?:${AMOUNT_WORDS}):? ){0,3}` +
    `((?:\\d{1,2} ?[x×] ?)?${NUMBER}(?: ?[–-] ?${NUMBER})?[ -]?(?:fl\\.? )?\\p{L}{1,12}\\.?)` +
    `(?: (?:${AMOUNT_WORDS}))?(?: ?/|(?= ?(?:[,;()]|$)))`,
  'giu',
);

export interface DescribedAmount {
  amount: Amount | null;
  /** All other words of the line in their order, which decides the food that a qualifier covers. */
  description: string;
}

function cleanLine(line: string): string {
  const text = collapseWhitespace(removeInvisibleCharacters(line));
  return removeBullet(text).replace(PLURAL_MARKER, '').replace(EGG_GRADE, '');
}

/** Skips the conversion in "200 g / 7 oz flour" and the "of" in "a cup of milk". */
function skipAmountSuffix(text: string): string {
  const conversion = text.startsWith('/') ? readAmount(text.slice(1).trimStart()) : null;
  return (conversion?.rest ?? text).replace(/^of /i, '');
}

/** Turns "Saft einer Zitrone" into one "Zitrone, Saft". */
function extractFruitAmount(text: string): DescribedAmount | null {
  const [prefix, part = ''] = FRUIT_PART.exec(text) ?? [];
  const amount = prefix === undefined ? null : readAmount(text.slice(prefix.length));
  return amount && { amount: amount.value, description: `${amount.rest}, ${part}` };
}

function extractLeadingAmount(text: string): DescribedAmount | null {
  const vagueAmount = getLeadingVagueAmount(text);
  const amount = readAmount(text.slice(vagueAmount.length).replace(/^ ?(?:je )?/i, ''));
  if (!amount) return null;
  return { amount: amount.value, description: `${vagueAmount} ${skipAmountSuffix(amount.rest)}` };
}

/** A bare number after a name needs a colon or an "x": "Mehl 405" and "E 322" state no count. */
function extractTrailingCount(text: string): DescribedAmount | null {
  const match = TRAILING_COUNT.exec(text);
  if (!match) return null;
  return {
    amount: { quantity: Number(match[1] ?? match[2]), unit: 'piece', size: null },
    description: text.slice(0, match.index),
  };
}

/** A weight overrides a count, and a drained weight overrides a gross weight. */
function combineAmounts(amount: Amount | null, laterAmount: Amount, phrase: string): Amount {
  if (!amount) return laterAmount;
  if (!isMetricUnit(laterAmount.unit)) return amount;
  if (isMetricUnit(amount.unit)) return DRAINED.test(phrase) ? laterAmount : amount;

  // American recipes give the size of one can: "2 cans (14 oz) tomatoes".
  const isCanSize = amount.unit === 'can' && /oz|ounce/i.test(phrase);
  const count = isCanSize || EACH.test(phrase) ? amount.quantity : 1;
  return { ...laterAmount, quantity: count * laterAmount.quantity };
}

function extractEmbeddedAmounts({ amount, description }: DescribedAmount): DescribedAmount {
  // The weight in "1 Ei (oder Apfelmus, 60 g)" is that of another food.
  const otherFoodIndex = description.search(/[(,] ?(?:oder|or|plus|alternativ|ersatzweise) /i);

  let combinedAmount = amount;
  const remainingText = description.replace(
    EMBEDDED_AMOUNT,
    (phrase: string, amountText: string, index: number) => {
      const embeddedAmount = readAmount(amountText);
      const isOfOtherFood = otherFoodIndex >= 0 && index > otherFoodIndex;
      if (embeddedAmount?.rest !== '' || isOfOtherFood || MENU_CODE.test(amountText)) return phrase;

      combinedAmount = combineAmounts(combinedAmount, embeddedAmount.value, phrase);
      return '';
    },
  );
  return { amount: combinedAmount, description: tidyPunctuation(remainingText) };
}

/** Separates the amount of an ingredient line, wherever it stands, from the other words. */
export function extractAmount(line: string): DescribedAmount {
  const text = cleanLine(line);
  const describedAmount =
    extractFruitAmount(text) ?? extractLeadingAmount(text) ?? extractTrailingCount(text);
  return extractEmbeddedAmounts(describedAmount ?? { amount: null, description: text });
}
