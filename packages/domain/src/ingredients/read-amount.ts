import { roundToDigits } from '../nutrients/nutrients.ts';
import type { Amount, IngredientSize, IngredientUnit, Prefix } from './ingredient.ts';
import { readQuantity } from './read-quantity.ts';
import { isMetricUnit, readUnit } from './read-unit.ts';

const CONVERTED_FRACTION_DIGITS = 6;
const KILO_FACTOR = 1000;
const APPROXIMATION =
  /^(?:(?:ca|approx)(?:\. ?| )|(?:circa|etwa|ungefähr|knapp|gut|about|around|roughly|approximately) |[~≈] ?)/i;
const UNIT_SEPARATOR = /^ ?[-–]? ?/;

const SIZE_PATTERNS: [IngredientSize, RegExp][] = [
  ['medium', /^(?:(?:mittel|m\.-?)gro(?:ß|ss)(?:e[mnrs]?)?|mittlere[mnrs]?|mittelgr\.),? /i],
  ['medium', /^(?:medium(?:[ -]sized?)?|med\.?),? (?!rare)/i],
  ['small', /^(?:(?:klein|dünn)(?:e[mnrs]?)?|kl\.?|small|thin(?= slice)),? /i],
  [
    'large',
    /^(?:gro(?:ß|ss)(?:e[mnrs]?)?|dicke(?= scheibe)|(?:extra[ -])?large|lr?g\.?|big(?! mac| king)),? /i,
  ],
  ['level', /^(?:, )?(?:gestr\.?|gestrichen(?:e[mnrs]?)?|level|scant) /i],
  ['heaped', /^(?:, )?(?:gehäuft(?:e[mnrs]?)?|geh\.?(?= [ET]L\b)|heaped|heaping|rounded) /i],
];

const CONTAINER_UNITS: IngredientUnit[] = ['can', 'jar', 'tub', 'package', 'bottle', 'piece'];

// "gr." stands for "Gramm" in "200 gr. Mehl", and for "große" in "1 gr. Zwiebel".
const ABBREVIATED_LARGE = /^([1-3]) gr\. /i;
const NAME_WITH_NUMBER =
  /^(?:half (?:and|&) half|quarter pounder|\S+ (?:spice|gewürze?|jahreszeiten|islands?|up|minute)\b)/i;
// In "half vegan pizza", unlike "half a vegan pizza", the word limits an adjective.
const HALF_AS_ADVERB =
  /^hal[bf] (?:vegan|vegetari|\p{L}+[ -]?fre[ei]|decaf|cooked|raw|roh|gar |durch|gekocht|gegart)/iu;
const WHOLE = /^(?:(?:ganz|voll)e[mnrs]?|whole|entire|full) /i;

function readSize(text: string): Prefix<IngredientSize | null> {
  for (const [size, pattern] of SIZE_PATTERNS) {
    if (pattern.test(text)) return { value: size, rest: text.replace(pattern, '') };
  }
  return { value: null, rest: text };
}

/** Reads a note that is nothing but a size, as in "2 Bananen (klein)". */
export function readSizeNote(note: string | null): IngredientSize | null {
  const { value, rest } = readSize(`${note ?? ''} `);
  return rest === '' ? value : null;
}

/** Skips "can" in "400 g can tomatoes". */
function skipContainer(text: string): string {
  const container = readUnit(text);
  return container && CONTAINER_UNITS.includes(container.value.unit) ? container.rest : text;
}

function convertQuantity(quantity: number, factor: number): number {
  // The comma in "1,250 kg" is a decimal comma, although three digits follow it.
  if (factor === KILO_FACTOR && quantity >= KILO_FACTOR) return quantity;
  return roundToDigits(quantity * factor, CONVERTED_FRACTION_DIGITS);
}

/** Reads a unit with a size before or after it. */
function readMeasure(quantity: number, text: string): Prefix<Amount> | null {
  const leadingSize = readSize(text.replace(WHOLE, ''));
  const conversion = readUnit(leadingSize.rest);
  if (!conversion) return null;

  const { unit, factor, isMeasuringSpoon } = conversion.value;
  if (isMetricUnit(unit) || unit === 'centimeter') {
    return {
      value: { quantity: convertQuantity(quantity, factor), unit, size: null },
      rest: skipContainer(conversion.rest),
    };
  }

  // In "1 Dose kleine Erbsen", the size describes the food and not the unit.
  const trailingSize = readSize(conversion.rest);
  const isSpoonSize = trailingSize.value === 'level' || trailingSize.value === 'heaped';
  const size = isSpoonSize ? trailingSize : { value: leadingSize.value, rest: conversion.rest };
  const amount = { quantity: quantity * factor, unit, size: size.value };
  return { value: isMeasuringSpoon ? { ...amount, isMeasuringSpoon } : amount, rest: size.rest };
}

/** Reads what follows the count in "2 x 125 g", "2 (14 oz) cans" and "one 15-ounce can". */
function readWeightPerPiece({ value: count, rest }: Prefix<number>): Prefix<Amount> | null {
  const [opening, bracketText] = /^ ?\(([^()]{1,30})\) ?|^ ?[x×*] ?|^ /i.exec(rest) ?? [];
  if (opening === undefined) return null;

  const textAfterOpening = rest.slice(opening.length);
  const quantity = readQuantity(bracketText ?? textAfterOpening);
  const weight =
    quantity && readMeasure(count * quantity.value, quantity.rest.replace(UNIT_SEPARATOR, ''));
  if (!weight || !isMetricUnit(weight.value.unit)) return null;

  if (bracketText === undefined) return weight;
  return weight.rest === '' ? { ...weight, rest: skipContainer(textAfterOpening) } : null;
}

function readPieces({ value: quantity, rest }: Prefix<number>): Prefix<Amount> | null {
  // The number in "7up", "5-Korn-Brot" and "70 % Schokolade" belongs to the name.
  if (!/^ (?!%)|^\p{Lu}\p{Ll}{3}/u.test(rest)) return null;

  const size = readSize(rest.trimStart());
  return { value: { quantity, unit: 'piece', size: size.value }, rest: size.rest };
}

/** Reads "Prise Salz" or "small bunch parsley" as one of that unit. */
function readUncountedUnit(text: string): Prefix<Amount> | null {
  const measure = readMeasure(1, text);
  const isAbbreviation = /^\p{L}{1,2}[. ]/u.test(text) && !/^[ET]L /.test(text);
  return measure && !isMetricUnit(measure.value.unit) && !isAbbreviation ? measure : null;
}

/** Reads quantity, unit and size from the start of `text`, whose words have single spaces. */
export function readAmount(text: string): Prefix<Amount> | null {
  const exactText = text.replace(APPROXIMATION, '').replace(ABBREVIATED_LARGE, '$1 große ');
  if (NAME_WITH_NUMBER.test(exactText) || HALF_AS_ADVERB.test(exactText)) return null;

  const quantity = readQuantity(exactText);
  if (!quantity) return readUncountedUnit(exactText);

  const rest = quantity.rest.replace(/^ ?(?:[x×]|mal)(?= )/i, '');
  return (
    readWeightPerPiece(quantity) ??
    readMeasure(quantity.value, rest.replace(UNIT_SEPARATOR, '')) ??
    readPieces({ value: quantity.value, rest })
  );
}
